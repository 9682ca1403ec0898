import { array, boolean, number, object, string, type InferType } from 'yup';

export const MAX_TIMES_PER_DAY = 6;

export const scheduleFormSchema = object({
  times: array(string().required()).required().min(1, 'Add at least one time.'),
  weekdays: array(number().required()).required().min(1, 'Choose at least one day.'),
  remindersEnabled: boolean().required(),
  graceMin: number().required(),
});

export type ScheduleFormValues = InferType<typeof scheduleFormSchema>;

/** Returns `times`, sorted and without duplicates, with `time` in place of `replacedTime`. */
export function insertTime(times: string[], time: string, replacedTime: string | null): string[] {
  return [...new Set([...times.filter(other => other !== replacedTime), time])].sort();
}
