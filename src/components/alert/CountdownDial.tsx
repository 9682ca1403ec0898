import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { CANCEL_WINDOW_MS } from '../../store/alerts/TrackedAlert';
import { overlayColors, useTheme } from '../../theme';
import { formatCount } from '../../utils/text';
import { AppText, ProgressRing } from '../common';

const TICK_INTERVAL_MS = 250;
const WINDOW_HEIGHT_FRACTION = 0.3;
const DISCREET_SIZE = 72;

/** Holds the ticking state, so that a tick re-renders nothing around it. */
export function CountdownDial({ deadlineMs }: { deadlineMs: number }): ReactElement {
  const { colors, isDiscreet } = useTheme();
  const { height } = useWindowDimensions();
  const remainingMs = deadlineMs - useNow(TICK_INTERVAL_MS);
  const remainingSec = Math.max(1, Math.ceil(remainingMs / 1000));

  return (
    <ProgressRing
      progress={Math.max(0, remainingMs - TICK_INTERVAL_MS) / CANCEL_WINDOW_MS}
      transitionMs={TICK_INTERVAL_MS}
      size={isDiscreet ? DISCREET_SIZE : Math.round(height * WINDOW_HEIGHT_FRACTION)}
      strokeWidth={isDiscreet ? 2 : 12}
      tintColor={colors.onSolid}
      trackColor={isDiscreet ? colors.border : overlayColors.light}
    >
      <AppText
        variant={isDiscreet ? 'rowTitle' : 'countdown'}
        color="onSolid"
        role="timer"
        aria-label={`${formatCount(remainingSec, 'second')} left to cancel`}
      >
        {remainingSec}
      </AppText>
    </ProgressRing>
  );
}
