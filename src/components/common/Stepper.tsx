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
  /** In ascending order. `value` may lie between two of them. */
  options: number[];
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
}

/** A list row that moves `value` to the previous or next of `options`. */
export function Stepper({
  label,
  subtitle,
  value,
  options,
  formatValue,
  onChange,
}: StepperProps): ReactElement {
  const lowerValue = options.filter(option => option < value).at(-1) ?? value;
  const higherValue = options.find(option => option > value) ?? value;

  function changeValue(nextValue: number): void {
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
            isDisabled={lowerValue === value}
            onPress={() => changeValue(lowerValue)}
          />
          <AppText variant="rowTitle" align="center" style={styles.value}>
            {formatValue(value)}
          </AppText>
          <IconButton
            icon="add"
            label={`Increase ${label}`}
            variant="tinted"
            isDisabled={higherValue === value}
            onPress={() => changeValue(higherValue)}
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
