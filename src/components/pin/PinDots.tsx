import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { PIN_LENGTH } from '../../store/pin/pinRecord';
import { radii, spacing, useAppTheme } from '../../theme';
import { useAnnouncement } from '../common';

const DOT_SIZE = 16;
const SHAKE_OFFSETS_PT = [-12, 12, -8, 8, 0];
const SHAKE_TIMING_CONFIG = { duration: 60 };

interface PinDotsProps {
  digitCount: number;
  /** The dots shake when this becomes true. */
  isRefused: boolean;
}

export function PinDots({ digitCount, isRefused }: PinDotsProps): ReactElement {
  const { colors } = useAppTheme();
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const emptyStyle = { borderColor: isRefused ? colors.danger.text : colors.controlBorder };
  const filledStyle = { borderColor: colors.text, backgroundColor: colors.text };
  const label = `${digitCount} of ${PIN_LENGTH} digits entered`;
  // The last digit is followed by the result.
  useAnnouncement(digitCount > 0 && digitCount < PIN_LENGTH ? label : null);

  useEffect(() => {
    if (isRefused) {
      offset.set(
        withSequence(
          ...SHAKE_OFFSETS_PT.map(offsetPt => withTiming(offsetPt, SHAKE_TIMING_CONFIG)),
        ),
      );
    }
  }, [isRefused, offset]);

  return (
    <Animated.View accessible role="img" aria-label={label} style={[styles.dots, shakeStyle]}>
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View key={index} style={[styles.dot, index < digitCount ? filledStyle : emptyStyle]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: spacing.lg },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderWidth: 2, borderRadius: radii.pill },
});
