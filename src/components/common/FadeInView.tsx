import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

const FADE_DURATION_MS = 240;

/** Fades in on mount. Reanimated skips the animation when the system reduces motion. */
export function FadeInView(props: ViewProps): ReactElement {
  return <Animated.View entering={FadeInDown.duration(FADE_DURATION_MS)} {...props} />;
}
