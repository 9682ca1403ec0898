import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useNow } from '../../hooks/useNow';
import { CANCEL_WINDOW_MS } from '../../store/alerts/TrackedAlert';
import { createDisplaySizeStyle, overlayColors, useAppTheme } from '../../theme';
import { formatCount } from '../../utils/text';
import { AppText, ProgressRing } from '../common';

const TICK_INTERVAL_MS = 250;
const WINDOW_HEIGHT_FRACTION = 0.3;
const LARGE_TEXT_WINDOW_HEIGHT_FRACTION = 0.22;
const FONT_SIZE_PER_RING_SIZE = 0.44;
const DISCREET_SIZE = 72;

/** Holds the ticking state, so that a tick re-renders nothing around it. */
export function CountdownDial({ deadlineMs }: { deadlineMs: number }): ReactElement {
  const { colors, isDiscreet } = useAppTheme();
  const { height } = useWindowDimensions();
  const remainingMs = deadlineMs - useNow(TICK_INTERVAL_MS);
  const remainingSec = Math.max(1, Math.ceil(remainingMs / 1000));
  const heightFraction = useHasLargeText()
    ? LARGE_TEXT_WINDOW_HEIGHT_FRACTION
    : WINDOW_HEIGHT_FRACTION;
  const size = isDiscreet ? DISCREET_SIZE : Math.round(height * heightFraction);

  return (
    <ProgressRing
      progress={Math.max(0, remainingMs - TICK_INTERVAL_MS) / CANCEL_WINDOW_MS}
      transitionMs={TICK_INTERVAL_MS}
      size={size}
      strokeWidth={isDiscreet ? 2 : 12}
      tintColor={colors.onSolid}
      trackColor={isDiscreet ? colors.border : overlayColors.light}
    >
      <AppText
        variant={isDiscreet ? 'rowTitle' : 'display'}
        color="onSolid"
        role="timer"
        aria-label={`${formatCount(remainingSec, 'second')} left to cancel`}
        style={!isDiscreet && createDisplaySizeStyle(size * FONT_SIZE_PER_RING_SIZE)}
      >
        {remainingSec}
      </AppText>
    </ProgressRing>
  );
}
