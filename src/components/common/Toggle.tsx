import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radii, useAppTheme } from '../../theme';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 2;
const THUMB_SIZE = 24;
const THUMB_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;
const TIMING_CONFIG = { duration: 160 };

interface ToggleProps {
  value: boolean;
}

/** Draws a switch. `SwitchRow` supplies the role, the name and the touch target. */
export function Toggle({ value }: ToggleProps): ReactElement {
  const { colors } = useAppTheme();
  const trackColor = value ? colors.primary : colors.controlBorder;
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(trackColor, TIMING_CONFIG),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_OFFSET : 0, TIMING_CONFIG) }],
  }));

  return (
    <Animated.View aria-hidden style={[styles.track, trackStyle]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.onSolid }, thumbStyle]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: radii.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
});
