import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

const FADE_DURATION_MS = 240;

interface FadeInViewProps extends ViewProps {
  delayMs?: number;
}

/** Fades in on mount. Reanimated skips the animation when the system reduces motion. */
export function FadeInView({ delayMs = 0, ...viewProps }: FadeInViewProps): ReactElement {
  return (
    <Animated.View entering={FadeInDown.duration(FADE_DURATION_MS).delay(delayMs)} {...viewProps} />
  );
}
