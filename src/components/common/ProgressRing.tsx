import type { ReactElement, ReactNode } from 'react';
import { Easing, StyleSheet, View } from 'react-native';
import {
  AnimatedCircularProgress,
  CircularProgress,
  type CircularProgressProps,
} from 'react-native-circular-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing, useAppTheme } from '../../theme';

interface ProgressRingProps {
  /** From 0 to 1, clockwise from the top. */
  progress: number;
  size: number;
  strokeWidth?: number;
  tintColor?: string;
  trackColor?: string;
  /** Duration of the linear animation to each new `progress`. With 0 there is no animation. */
  transitionMs?: number;
  /** Centred in the ring. It states the value for screen readers, which skip the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  size,
  strokeWidth = 12,
  tintColor,
  trackColor,
  transitionMs = 0,
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useAppTheme();
  const isMotionReduced = useReducedMotion();
  const ringProps: CircularProgressProps = {
    size,
    width: strokeWidth,
    fill: progress * 100,
    rotation: 0,
    lineCap: 'round',
    tintColor: tintColor ?? colors.primary,
    backgroundColor: trackColor ?? colors.border,
  };

  return (
    <View
      style={[styles.container, { width: size, height: size, padding: strokeWidth + spacing.sm }]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {transitionMs > 0 && !isMotionReduced ? (
          <AnimatedCircularProgress
            {...ringProps}
            prefill={ringProps.fill}
            duration={transitionMs}
            easing={Easing.linear}
          />
        ) : (
          <CircularProgress {...ringProps} />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
