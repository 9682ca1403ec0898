import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { WEEKDAYS } from '../../utils/checkIns/scheduleText';
import { ChoiceChip } from '../common';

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
        <ChoiceChip
          key={weekday}
          role="checkbox"
          label={shortName}
          aria-label={name}
          isSelected={weekdays.includes(weekday)}
          onPress={() => toggleWeekday(weekday)}
          style={styles.day}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', columnGap: '2%', rowGap: spacing.sm },
  day: { minWidth: '23.4%' },
});
