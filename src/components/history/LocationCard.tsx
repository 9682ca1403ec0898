import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Toast from 'react-native-toast-message';
import type { Location } from '../../api/types';
import { useServices } from '../../services/ServicesContext';
import { useAppTheme } from '../../theme';
import { formatAccuracy } from '../../utils/alerts/alertLocation';
import { createMapUrl, formatCoordinates } from '../../utils/location';
import { formatDayAndTime } from '../../utils/time';
import { Card, Icon, ListGroup, ListRow } from '../common';

export function LocationCard({ location }: { location: Location | null }): ReactElement {
  const { links, views } = useServices();
  const { isDark } = useAppTheme();

  async function openMap(url: string): Promise<void> {
    if (!(await links.openUrl(url))) {
      Toast.show({ type: 'error', text1: 'This phone couldn’t open the map' });
    }
  }

  if (location === null) {
    return (
      <ListGroup>
        <ListRow
          icon="location-off"
          iconTone="neutral"
          title="No location"
          subtitle="Recorded as “location unavailable”"
        />
      </ListGroup>
    );
  }
  const { lat, lng, accuracyM, isApproximate, capturedAt } = location;
  const coordinates = formatCoordinates(location);
  const precision = isApproximate
    ? 'Last known, approximate'
    : `Within ${formatAccuracy(accuracyM)}`;
  const subtitle = `${precision} · ${formatDayAndTime(capturedAt, Date.now())}`;

  return (
    <Card style={styles.card}>
      {views.MapView && (
        <views.MapView
          lat={lat}
          lng={lng}
          accuracyM={accuracyM}
          isDark={isDark}
          accessibilityLabel="Map of the alert’s location"
          style={styles.map}
        />
      )}
      <ListRow
        role="link"
        aria-label={`Open in Maps: ${coordinates}. ${subtitle}`}
        icon="location-on"
        title={coordinates}
        subtitle={subtitle}
        accessory={<Icon name="open-in-new" size={20} color="primary" />}
        onPress={() => openMap(createMapUrl(location))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  map: { height: 180 },
});
