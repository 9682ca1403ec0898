import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useStoreSelector } from '../../store/hooks';
import { selectPhoto } from '../../store/photo/photoSlice';
import { selectDisplayName, selectUser } from '../../store/session/sessionSlice';
import { selectIsPhotoIncluded } from '../../store/settings/alertSettingsSlice';
import { spacing } from '../../theme';
import { formatPhone } from '../../utils/forms/phoneNumbers';
import { getShortName } from '../../utils/text';
import { formatClockTime } from '../../utils/time';
import { AppText, Card, Chip, ChipRow, Icon } from '../common';

/** The opening that the server gives every SOS, with chips in place of its links. */
export function MessagePreview({ message }: { message: string }): ReactElement {
  const name = useStoreSelector(selectDisplayName);
  const phone = useStoreSelector(selectUser)?.phone;
  const hasPhoto = useStoreSelector(
    state => selectPhoto(state) !== null && selectIsPhotoIncluded(state),
  );
  const nowMs = useNow(60_000);

  return (
    <Card tone="info" style={styles.preview}>
      <View style={styles.caption}>
        <Icon name="visibility" size={18} color="info" />
        <AppText variant="label" color="info" style={styles.captionText}>
          What your contacts will read
        </AppText>
      </View>
      <Card accessible style={styles.bubble}>
        <View>
          <AppText variant="bodyStrong">{`${name} needs help (SOS)`}</AppText>
          <AppText color="textSecondary">
            {`Pressed the SOS button at ${formatClockTime(nowMs)}.`}
          </AppText>
        </View>
        {message !== '' && <AppText>{`${getShortName(name)}’s message: ${message}`}</AppText>}
        <ChipRow>
          <Chip icon="place" label="Map" tone="info" />
          {hasPhoto && <Chip icon="photo-camera" label="Photo" tone="info" />}
          {phone ? <Chip icon="call" label={formatPhone(phone)} tone="info" /> : null}
        </ChipRow>
      </Card>
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.sm, padding: spacing.md },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginLeft: spacing.xs },
  captionText: { flex: 1 },
  bubble: { gap: spacing.sm, padding: spacing.md, borderBottomLeftRadius: spacing.xs },
});
