import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useStoreSelector } from '../../store/hooks';
import { selectPhoto } from '../../store/photo/photoSlice';
import { selectDisplayName, selectUser } from '../../store/session/sessionSlice';
import { selectIsPhotoIncluded } from '../../store/settings/alertSettingsSlice';
import { radii, spacing, useAppTheme } from '../../theme';
import { formatPhone } from '../../utils/forms/phoneNumbers';
import { getShortName } from '../../utils/text';
import { AppText, Card, Chip, ChipRow, Icon } from '../common';

/** Returns, for example, `21:41 GMT`. Messages name the zone, since a reader may be in another. */
function formatZonedTime(timeMs: number): string {
  return new Date(timeMs).toLocaleTimeString('en-GB', {
    hour: '2-digit',
    minute: '2-digit',
    timeZoneName: 'short',
  });
}

/** The SOS email of `server/src/alerts/messages`, with chips in place of its links. */
export function MessagePreview({ message }: { message: string }): ReactElement {
  const { colors } = useAppTheme();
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
          <AppText variant="bodyStrong">{`${name} needs help`}</AppText>
          <AppText color="textSecondary">
            {`Pressed the SOS button at ${formatZonedTime(nowMs)}.`}
          </AppText>
        </View>
        {message !== '' && (
          <View style={[styles.quote, { backgroundColor: colors.neutral.fill }]}>
            <AppText variant="caption" color="neutral">{`${getShortName(name)}’s message`}</AppText>
            <AppText>{`“${message}”`}</AppText>
          </View>
        )}
        <ChipRow>
          <Chip label="See alert and respond" tone="info" />
          <Chip icon="place" label="Open in Maps" tone="info" />
          {phone ? <Chip icon="call" label={formatPhone(phone)} tone="info" /> : null}
          {hasPhoto && <Chip icon="photo-camera" label="See the photo" tone="info" />}
        </ChipRow>
      </Card>
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.sm, padding: spacing.md },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginLeft: spacing.xs },
  captionText: { flex: 1 },
  quote: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  bubble: { gap: spacing.sm, padding: spacing.md, borderBottomLeftRadius: spacing.xs },
});
