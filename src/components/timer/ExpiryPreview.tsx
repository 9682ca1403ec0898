import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsTallWindow } from '../../hooks/useIsTallWindow';
import { useNow } from '../../hooks/useNow';
import { radii, spacing } from '../../theme';
import { formatClockTime } from '../../utils/time';
import { getDurationError } from '../../utils/timer/timerForm';
import { AppText, Gradient } from '../common';

const TICK_INTERVAL_MS = 1_000;

/** Shows the clock time at which a timer that starts now would run out. */
export function ExpiryPreview({ durationSec }: { durationSec: number }): ReactElement {
  const nowMs = useNow(TICK_INTERVAL_MS);
  const isTallWindow = useIsTallWindow();
  const endsAtMs = getDurationError(durationSec) ? null : nowMs + durationSec * 1000;
  const isTomorrow = endsAtMs !== null && !isSameDay(endsAtMs, nowMs);

  return (
    <Gradient
      accessible
      name="brand"
      direction="diagonal"
      style={[styles.card, isTallWindow && styles.tallCard]}
    >
      <AppText variant="overline" color="onSolid" align="center">
        {isTomorrow ? 'SOS would go out tomorrow at' : 'SOS would go out at'}
      </AppText>
      <AppText variant="display" color="onSolid" align="center">
        {endsAtMs === null ? '--:--' : formatClockTime(endsAtMs)}
      </AppText>
      <AppText color="onSolid" align="center">
        if you start now and don’t cancel
      </AppText>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card },
  tallCard: { paddingVertical: spacing.xxl },
});
