import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTallWindow } from '../../hooks/useIsTallWindow';
import { useNow } from '../../hooks/useNow';
import type { TrackedTimer } from '../../store/timer/timerSelectors';
import { createDisplaySizeStyle, PINNED_TEXT_MAX_FONT_SCALE, useAppTheme } from '../../theme';
import { formatCount } from '../../utils/text';
import { formatClockTime, formatStopwatch } from '../../utils/time';
import { getWarningTimeMs } from '../../utils/timer/timerDuration';
import { AppText, ProgressRing } from '../common';

const TICK_INTERVAL_MS = 1_000;
const RING_SIZE = 272;
const COMPACT_RING_SIZE = 200;
/** The longest reading, `24:00:00`, then fits inside the ring. */
const FONT_SIZE_PER_RING_SIZE = { minutes: 0.21, hours: 0.16 };

/** The only part of the screen that re-renders each second. */
export function TimerRing({ timer }: { timer: TrackedTimer }): ReactElement {
  const { colors } = useAppTheme();
  const nowMs = useNow(TICK_INTERVAL_MS);
  const isTallWindow = useIsTallWindow();

  const { startedAtMs, alertsAtMs } = timer;
  const remainingMs = Math.max(0, alertsAtMs - Math.max(nowMs, startedAtMs));
  const remainingSec = Math.round(remainingMs / 1000);
  const size = isTallWindow ? RING_SIZE : COMPACT_RING_SIZE;
  const fontSize = size * FONT_SIZE_PER_RING_SIZE[remainingSec < 3600 ? 'minutes' : 'hours'];
  const time = formatClockTime(alertsAtMs);
  const day = isSameDay(alertsAtMs, nowMs) ? '' : ' tomorrow';
  const caption = remainingSec > 0 ? `SOS goes out at ${time}${day}` : `Ran out at ${time}`;

  return (
    <ProgressRing
      size={size}
      strokeWidth={isTallWindow ? 14 : 10}
      progress={remainingMs / (alertsAtMs - startedAtMs)}
      tintColor={nowMs >= getWarningTimeMs(timer) ? colors.warning.text : colors.primary}
    >
      <View
        accessible
        role="timer"
        aria-label={`${formatCount(Math.ceil(remainingSec / 60), 'minute')} left. ${caption}`}
        style={styles.reading}
      >
        <AppText variant="display" style={createDisplaySizeStyle(fontSize)}>
          {formatStopwatch(remainingSec)}
        </AppText>
        <AppText
          variant={isTallWindow ? 'body' : 'caption'}
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={PINNED_TEXT_MAX_FONT_SCALE}
          style={{ maxWidth: size * 0.74 }}
        >
          {caption}
        </AppText>
      </View>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  reading: { alignItems: 'center' },
});
