import { object, string, type InferType } from 'yup';
import { textSchema } from '../forms/fieldSchemas';
import { normalizeTypedNumber } from '../forms/typedText';
import { MAX_TIMER_DURATION_SEC, MIN_TIMER_DURATION_SEC } from './timerDuration';

interface DurationFields {
  hours: string;
  minutes: string;
}

/** Returns 0 for blank `text`, and NaN unless it is a whole number. */
function parseWholeNumber(text: string): number {
  // Normalising removes separators, which would turn 1.5 into 15.
  const hasSeparator = /[\p{P}\p{Dash}]|\p{Nd}\s+\p{Nd}/u.test(text);
  const digits = normalizeTypedNumber(text);
  return !hasSeparator && /^\d*$/.test(digits) ? Number(digits) : NaN;
}

export function parseDurationSec({ hours, minutes }: DurationFields): number {
  return parseWholeNumber(hours) * 3600 + parseWholeNumber(minutes) * 60;
}

export function createDurationFields(durationSec: number): DurationFields {
  return {
    hours: String(Math.floor(durationSec / 3600)),
    minutes: String(Math.floor(durationSec / 60) % 60),
  };
}

export function getDurationError(durationSec: number): string | undefined {
  if (Number.isNaN(durationSec)) {
    return 'Use whole numbers, like 1 hour and 30 minutes.';
  }
  const isInRange = durationSec >= MIN_TIMER_DURATION_SEC && durationSec <= MAX_TIMER_DURATION_SEC;
  return isInRange ? undefined : 'Choose a time between 1 minute and 24 hours.';
}

export const timerFormSchema = object({
  duration: object({ hours: string().defined(), minutes: string().defined() }).test(
    'range',
    (fields, context) => {
      const message = getDurationError(parseDurationSec(fields));
      return message === undefined || context.createError({ message });
    },
  ),
  note: textSchema,
});

export type TimerFormValues = InferType<typeof timerFormSchema>;
