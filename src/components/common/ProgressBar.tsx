import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getForegroundColor, radii, useAppTheme, type ColorRole } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
  color?: ColorRole;
}

export function ProgressBar({
  progress,
  label,
  color = 'primary',
}: ProgressBarProps): ReactElement {
  const { colors } = useAppTheme();
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: getForegroundColor(colors, color) },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radii.pill },
});
