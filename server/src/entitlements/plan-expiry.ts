import { tz } from '@date-fns/tz';
import { addMonths } from 'date-fns/addMonths';
import type { Plan } from '../db/schema.generated.js';

const MONTH_COUNT_BY_PLAN = { monthly: 1, annual: 12, pass: 1 };

/** Counts calendar months in `timeZone`, so 31 January leads to the last day of February. */
export function computePlanExpiry(
  plan: Exclude<Plan, 'free'>,
  startedAt: Date,
  timeZone: string,
): Date {
  return new Date(addMonths(startedAt, MONTH_COUNT_BY_PLAN[plan], { in: tz(timeZone) }));
}
