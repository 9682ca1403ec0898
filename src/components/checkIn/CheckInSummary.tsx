import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { selectCheckInContacts, selectLastCheckIn } from '../../store/checkIns/checkInSelectors';
import { selectPermissions } from '../../store/device/deviceSlice';
import { useStoreSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import { formatNames } from '../../utils/text';
import { formatDayAndTime } from '../../utils/time';
import { AppText, Chip } from '../common';
import { CHECK_IN_STATE_LABELS } from './checkInStateLabels';

const TICK_INTERVAL_MS = 10_000;

/** The last check-in with its state, and who gets the next one. */
export function CheckInSummary(): ReactElement {
  const nowMs = useNow(TICK_INTERVAL_MS);
  const lastCheckIn = useStoreSelector(selectLastCheckIn);
  const contacts = useStoreSelector(selectCheckInContacts);
  const { location = 'granted' } = useStoreSelector(selectPermissions);

  return (
    <View style={styles.summary}>
      <View accessible style={styles.lastCheckIn}>
        <AppText variant="heading" align="center" style={styles.time}>
          {lastCheckIn
            ? `Last check-in ${formatDayAndTime(lastCheckIn.checkedInAtMs, nowMs)}`
            : 'No check-ins yet'}
        </AppText>
        {lastCheckIn && <Chip {...CHECK_IN_STATE_LABELS[lastCheckIn.state]} />}
      </View>
      {contacts.length > 0 && (
        <AppText color="textSecondary" align="center">
          {`Emails ${formatNames(contacts)} ${location === 'granted' ? 'with' : 'without'} your location`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignSelf: 'stretch', gap: spacing.xs, paddingBottom: spacing.sm },
  lastCheckIn: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  time: { flexShrink: 1 },
});
