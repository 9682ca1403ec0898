import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { gradients, useAppTheme } from '../../theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Lengths are in units of the 100 by 100 view box. */
const VIEW_BOX = '-50 -50 100 100';
const RING_RADIUS = 44;
const RING_WIDTH = 4;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
/** The halo gives way to the ring over this fraction of the hold. */
const CROSS_FADE_PROGRESS = 0.06;

/** Fills its square parent with a halo at rest, and with a progress ring during a hold. */
export function HoldRing({ progress }: { progress: SharedValue<number> }): ReactElement {
  const { colors, isDark } = useAppTheme();
  const [sosColor] = gradients.sos;
  const haloStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - progress.get() / CROSS_FADE_PROGRESS),
  }));
  const ringStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() / CROSS_FADE_PROGRESS),
  }));
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: RING_LENGTH * (1 - progress.get()),
  }));

  return (
    <>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, haloStyle]}>
        <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
          <Circle r={50} fill={sosColor} opacity={isDark ? 0.1 : 0.06} />
          <Circle r={RING_RADIUS} fill={sosColor} opacity={isDark ? 0.14 : 0.1} />
        </Svg>
      </Animated.View>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.ring, ringStyle]}>
        <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
          <Circle
            r={RING_RADIUS}
            fill="none"
            stroke={sosColor}
            strokeWidth={RING_WIDTH}
            opacity={0.2}
          />
          <AnimatedCircle
            r={RING_RADIUS}
            fill="none"
            stroke={isDark ? colors.danger.text : sosColor}
            strokeWidth={RING_WIDTH}
            strokeLinecap="round"
            strokeDasharray={[RING_LENGTH, RING_LENGTH]}
            animatedProps={arcProps}
          />
        </Svg>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  ring: { transform: [{ rotate: '-90deg' }] },
});
