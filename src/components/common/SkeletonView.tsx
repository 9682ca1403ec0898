import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, spacing, useAppTheme } from '../../theme';
import { ListGroup } from './ListGroup';

const PULSE_DURATION_MS = 800;

interface SkeletonViewProps {
  /** The accessible name. */
  label?: string;
  rowCount?: number;
}

/** A skeleton of list rows. */
export function SkeletonView({ label = 'Loading', rowCount = 3 }: SkeletonViewProps): ReactElement {
  const { colors } = useAppTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const fillStyle = { backgroundColor: colors.border };

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <ListGroup accessible role="progressbar" aria-label={label} aria-busy>
      {Array.from({ length: rowCount }, (_, index) => (
        <Animated.View key={index} style={[styles.row, pulseStyle]}>
          <View style={[styles.tile, fillStyle]} />
          <View style={styles.text}>
            <View style={[styles.title, fillStyle]} />
            <View style={[styles.subtitle, fillStyle]} />
          </View>
        </Animated.View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  tile: { width: 40, height: 40, borderRadius: radii.control },
  text: { flex: 1, gap: spacing.sm },
  title: { width: '50%', height: 14, borderRadius: radii.pill },
  subtitle: { width: '80%', height: 10, borderRadius: radii.pill },
});
