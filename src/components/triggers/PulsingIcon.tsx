import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useIsTallWindow } from '../../hooks/useIsTallWindow';
import { radii, useAppTheme } from '../../theme';
import { HaloIcon, type IconName } from '../common';

const PULSE_DURATION_MS = 1_600;

interface PulsingIconProps {
  icon: IconName;
  size?: number;
}

/** Shows that the app is waiting for a signal. Reanimated skips the pulse with reduced motion. */
export function PulsingIcon({ icon, size }: PulsingIconProps): ReactElement {
  const { colors } = useAppTheme();
  const defaultSize = useIsTallWindow() ? 96 : 64;
  const progress = useSharedValue(0);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 0.35 * (1 - progress.get()),
    transform: [{ scale: 0.75 + 0.5 * progress.get() }],
  }));

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1));
  }, [progress]);

  return (
    <View style={styles.container}>
      <Animated.View style={[styles.pulse, { backgroundColor: colors.primary }, pulseStyle]} />
      <HaloIcon icon={icon} variant="tinted" size={size ?? defaultSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center' },
  pulse: { position: 'absolute', inset: 0, borderRadius: radii.pill },
});
