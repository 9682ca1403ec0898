import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useNow } from '../../hooks/useNow';
import type { PairedButton } from '../../store/triggers/PairedButton';
import { spacing, useAppTheme } from '../../theme';
import { formatLastSeen, getButtonStatus } from '../../utils/triggers/buttonStatus';
import { AppText, Card, Chip, HaloIcon, useAnnouncement } from '../common';

function Reading({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible>
      <AppText variant="caption" color="textSecondary" align="center">
        {label}
      </AppText>
      <AppText variant="rowTitle" align="center">
        {value}
      </AppText>
    </View>
  );
}

export function ButtonOverview({ button }: { button: PairedButton }): ReactElement {
  const { colors } = useAppTheme();
  const isNarrowWindow = useIsNarrowWindow();
  const nowMs = useNow(30_000);
  const { name, batteryPercent, isDisconnected } = button;
  const lastSeen = formatLastSeen(button, nowMs);
  const status = getButtonStatus(button);

  useAnnouncement(status.label);

  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        {!isNarrowWindow && (
          <HaloIcon
            icon={isDisconnected ? 'bluetooth-disabled' : 'bluetooth'}
            tone={isDisconnected ? 'neutral' : 'info'}
            size={64}
          />
        )}
        <AppText variant="titleSmall" align="center" style={styles.name}>
          {name}
        </AppText>
        <Chip {...status} />
      </View>
      <View
        style={[
          styles.readings,
          !isNarrowWindow && styles.readingRow,
          { borderColor: colors.border },
        ]}
      >
        <Reading
          label="Battery"
          value={batteryPercent === null ? 'Unknown' : `${batteryPercent}%`}
        />
        <Reading label="Last seen" value={lastSeen.charAt(0).toUpperCase() + lastSeen.slice(1)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  identity: { alignItems: 'center', gap: spacing.sm },
  name: { alignSelf: 'stretch' },
  readings: { gap: spacing.sm, paddingTop: spacing.md, borderTopWidth: 1 },
  readingRow: { flexDirection: 'row', justifyContent: 'space-around' },
});
