import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radii, spacing, useAppTheme } from '../../theme';
import { WEEKDAYS } from '../../utils/checkIns/scheduleText';
import { AppText, Icon, Touchable } from '../common';

const ICON_SIZE = 16;

/** The window's width at the default text size. */
const MIN_FOUR_COLUMN_WIDTH_PT = 320;

interface WeekdayCheckboxProps {
  name: string;
  shortName: string;
  isChecked: boolean;
  onPress: () => void;
}

function WeekdayCheckbox({
  name,
  shortName,
  isChecked,
  onPress,
}: WeekdayCheckboxProps): ReactElement {
  const { colors } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale < MIN_FOUR_COLUMN_WIDTH_PT;
  const color = isChecked ? 'info' : 'textSecondary';
  const colorStyle = isChecked
    ? { backgroundColor: colors.info.fill, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <Touchable
      role="checkbox"
      aria-label={name}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.checkbox, colorStyle, hasTwoColumns ? styles.half : styles.quarter]}
    >
      <Icon
        name={isChecked ? 'check-box' : 'check-box-outline-blank'}
        size={ICON_SIZE * fontScale}
        color={color}
      />
      <AppText variant="bodyStrong" color={color}>
        {shortName}
      </AppText>
    </Touchable>
  );
}

interface WeekdayPickerProps {
  /** ISO weekdays. */
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps): ReactElement {
  function toggleWeekday(weekday: number): void {
    onChange(
      weekdays.includes(weekday)
        ? weekdays.filter(other => other !== weekday)
        : [...weekdays, weekday].sort(),
    );
  }

  return (
    <View role="group" aria-label="Days" style={styles.days}>
      {WEEKDAYS.map(({ weekday, name, shortName }) => (
        <WeekdayCheckbox
          key={weekday}
          name={name}
          shortName={shortName}
          isChecked={weekdays.includes(weekday)}
          onPress={() => toggleWeekday(weekday)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', columnGap: '2%', rowGap: spacing.sm },
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  half: { width: '48.9%' },
  quarter: { width: '23.4%' },
});
