import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import {
  createDurationFields,
  parseDurationSec,
  type TimerFormValues,
} from '../../utils/timer/timerForm';
import { ChoiceChipGroup, FadeInView, FieldMessage, TextField, type ChoiceOption } from '../common';

/** A duration in seconds, or the choice to type one. */
type DurationChoice = number | 'custom';

const OPTIONS: ChoiceOption<DurationChoice>[] = [
  { value: 15 * 60, label: '15 min' },
  { value: 30 * 60, label: '30 min' },
  { value: 3600, label: '1 hour' },
  { value: 2 * 3600, label: '2 hours' },
  { value: 4 * 3600, label: '4 hours' },
  { value: 'custom', label: 'Custom' },
];

export function DurationPicker({ control }: { control: Control<TimerFormValues> }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'duration' });
  const [choice, setChoice] = useState(
    () => OPTIONS.find(({ value }) => value === parseDurationSec(field.value))?.value ?? 'custom',
  );

  function selectChoice(nextChoice: DurationChoice): void {
    setChoice(nextChoice);
    if (nextChoice !== 'custom') {
      field.onChange(createDurationFields(nextChoice));
    }
  }

  return (
    <>
      <ChoiceChipGroup label="Duration" options={OPTIONS} value={choice} onChange={selectChoice} />
      {choice === 'custom' && (
        <FadeInView style={styles.custom}>
          <View style={styles.fields}>
            <TextField
              ref={field.ref}
              label="Hours"
              inputMode="numeric"
              selectTextOnFocus
              value={field.value.hours}
              onChangeText={hours => field.onChange({ ...field.value, hours })}
              containerStyle={styles.field}
            />
            <TextField
              label="Minutes"
              inputMode="numeric"
              selectTextOnFocus
              value={field.value.minutes}
              onChangeText={minutes => field.onChange({ ...field.value, minutes })}
              containerStyle={styles.field}
            />
          </View>
          <FieldMessage hint="From 1 minute to 24 hours." error={fieldState.error?.message} />
        </FadeInView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  custom: { gap: spacing.xs },
  fields: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
});
