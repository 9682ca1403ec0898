import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useNow } from '../../hooks/useNow';
import type { TrackedTimer } from '../../store/timer/timerSelectors';
import { createDisplaySizeStyle, getForegroundColor, spacing, useAppTheme } from '../../theme';
import { formatClockTime, formatLongDuration, formatStopwatch } from '../../utils/time';
import { getWarningTimeMs } from '../../utils/timer/timerDuration';
import { AppText, ProgressBar, ProgressRing, useAnnouncement } from '../common';

const TICK_INTERVAL_MS = 1_000;
const RING_SIZE = 272;
const COMPACT_RING_SIZE = 200;

/** The longest reading, `24:00:00`, then fits inside the ring, or on one line at 320 pt. */
const FONT_SIZE_PER_RING_SIZE = { minutes: 0.21, hours: 0.16 };
const BAR_FONT_SIZES = { minutes: 84, hours: 58 };

interface ReadingProps {
  remainingSec: number;
  /** From 1 at the start to 0 at the end. */
  progress: number;
  color: 'primary' | 'warning';
  caption: string;
}

function getLargestUnit(durationSec: number): 'minutes' | 'hours' {
  return durationSec < 3600 ? 'minutes' : 'hours';
}

function RingReading({ remainingSec, progress, color, caption }: ReadingProps): ReactElement {
  const { colors } = useAppTheme();
  const isShortWindow = useIsShortWindow();
  const size = isShortWindow ? COMPACT_RING_SIZE : RING_SIZE;
  const fontSize = size * FONT_SIZE_PER_RING_SIZE[getLargestUnit(remainingSec)];

  return (
    <ProgressRing
      size={size}
      strokeWidth={isShortWindow ? 10 : 14}
      progress={progress}
      tintColor={getForegroundColor(colors, color)}
    >
      <AppText variant="display" style={createDisplaySizeStyle(fontSize)}>
        {formatStopwatch(remainingSec)}
      </AppText>
      <AppText
        variant={isShortWindow ? 'caption' : 'body'}
        color="textSecondary"
        align="center"
        style={{ maxWidth: size * 0.74 }}
      >
        {caption}
      </AppText>
    </ProgressRing>
  );
}

/** For large text, which doesn't fit inside a ring. */
function BarReading({ remainingSec, progress, color, caption }: ReadingProps): ReactElement {
  const fontSize = BAR_FONT_SIZES[getLargestUnit(remainingSec)];

  return (
    <View style={styles.barReading}>
      <AppText variant="display" align="center" style={createDisplaySizeStyle(fontSize)}>
        {formatStopwatch(remainingSec)}
      </AppText>
      <View aria-hidden>
        <ProgressBar label="Time left" progress={progress} color={color} />
      </View>
      <AppText variant="label" color="textSecondary" align="center">
        {caption}
      </AppText>
    </View>
  );
}

/** The only part of the screen that re-renders each second. */
export function TimerCountdown({ timer }: { timer: TrackedTimer }): ReactElement {
  const nowMs = useNow(TICK_INTERVAL_MS);
  const Reading = useHasLargeText() ? BarReading : RingReading;

  const { startedAtMs, alertsAtMs } = timer;
  const remainingMs = Math.max(0, alertsAtMs - Math.max(nowMs, startedAtMs));
  const remainingSec = Math.round(remainingMs / 1000);
  const time = formatClockTime(alertsAtMs);
  const day = isSameDay(alertsAtMs, nowMs) ? '' : ' tomorrow';
  const caption = remainingSec > 0 ? `SOS goes out at ${time}${day}` : `Ran out at ${time}`;
  useAnnouncement(caption);

  return (
    <View
      accessible
      role="timer"
      aria-label={`${formatLongDuration(Math.ceil(remainingSec / 60))} left. ${caption}`}
    >
      <Reading
        remainingSec={remainingSec}
        progress={remainingMs / (alertsAtMs - startedAtMs)}
        color={nowMs >= getWarningTimeMs(timer) ? 'warning' : 'primary'}
        caption={caption}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  barReading: { gap: spacing.sm, paddingBottom: spacing.xs },
});
