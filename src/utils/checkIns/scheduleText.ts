import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { CheckInSchedule } from '../../api/types';
import { formatList } from '../text';

/** In ISO order: weekday 1 is Monday. */
export const WEEKDAYS = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
].map((name, index) => ({ weekday: index + 1, name, shortName: name.slice(0, 3) }));

const NAME_BY_WEEKDAY_SET: Record<string, string> = {
  '1,2,3,4,5,6,7': 'Every day',
  '1,2,3,4,5': 'Monday to Friday',
};

function formatWeekdays(weekdays: number[]): string {
  const days = WEEKDAYS.filter(({ weekday }) => weekdays.includes(weekday));
  return (
    NAME_BY_WEEKDAY_SET[days.map(({ weekday }) => weekday).join()] ??
    formatList(days.map(({ name, shortName }) => (days.length > 2 ? shortName : name)))
  );
}

/** Returns, for example, `Every day at 10:00 and 18:00`. */
export function formatSchedule({
  weekdays,
  times,
}: Pick<CheckInSchedule, 'weekdays' | 'times'>): string {
  return `${formatWeekdays(weekdays)} at ${formatList(times)}`;
}

/** Returns, for example, `Monday 18 January` for `2027-01-18`. */
export function formatResumeDate(pausedUntil: string): string {
  return format(parseISO(pausedUntil), 'EEEE d MMMM');
}

/** Returns, for example, `New York` for `America/New_York`. */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replace(/^.*\//, '').replaceAll('_', ' ');
}
