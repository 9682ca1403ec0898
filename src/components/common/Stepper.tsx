import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';

interface StepperProps {
  label: string;
  subtitle?: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

/** A list row that changes `value` by `step`, between `min` and `max`. */
export function Stepper({
  label,
  subtitle,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
}: StepperProps): ReactElement {
  function changeValue(delta: number): void {
    const nextValue = Math.min(max, Math.max(min, value + delta));
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
  }

  return (
    <ListRow
      title={label}
      subtitle={subtitle}
      trailing={
        <View style={styles.controls}>
          <IconButton
            icon="remove"
            label={`Decrease ${label}`}
            variant="tinted"
            isDisabled={value <= min}
            onPress={() => changeValue(-step)}
          />
          <AppText variant="rowTitle" align="center" style={styles.value}>
            {formatValue(value)}
          </AppText>
          <IconButton
            icon="add"
            label={`Increase ${label}`}
            variant="tinted"
            isDisabled={value >= max}
            onPress={() => changeValue(step)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  value: { flexShrink: 1, minWidth: 64, fontVariant: ['tabular-nums'] },
});
