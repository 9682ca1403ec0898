import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, spacing, useAppTheme } from '../../theme';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

/** At the default text size. */
const MIN_CHIP_WIDTH_PT = 70;

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
}

interface ChoiceChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  isSelected: boolean;
}

function ChoiceChip({
  label,
  isSelected,
  style,
  ...touchableProps
}: ChoiceChipProps): ReactElement {
  const { colors } = useAppTheme();
  const colorStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.chip, colorStyle, style]}
      {...touchableProps}
    >
      <AppText variant="bodyStrong" color={isSelected ? 'onPrimary' : 'text'} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

interface ChoiceChipGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single choice among chips that wrap and fill each line. */
export function ChoiceChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceChipGroupProps<Value>): ReactElement {
  const { fontScale } = useWindowDimensions();

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => (
        <ChoiceChip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.groupItem, { flexBasis: MIN_CHIP_WIDTH_PT * fontScale }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    maxWidth: '100%',
    padding: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  groupItem: { flexGrow: 1, minWidth: '30%' },
});
