import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { formatCount } from './text';

/** A `Date`, an ISO 8601 string or milliseconds since the epoch. */
export type Time = Date | string | number;

const DAY_NAME_BY_OFFSET: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

/** Returns, for example, `22:05`. */
export function formatClockTime(time: Time): string {
  return format(time, 'HH:mm');
}

/** Returns, for example, `3 Jan`, with the year unless it is that of `nowMs`. */
export function formatCalendarDate(time: Time, nowMs: number): string {
  return format(time, isSameYear(time, nowMs) ? 'd MMM' : 'd MMM yyyy');
}

/** Returns, for example, `today, 18:05` or `3 Jan, 23:14`. */
export function formatDayAndTime(time: Time, nowMs: number): string {
  const day =
    DAY_NAME_BY_OFFSET[differenceInCalendarDays(time, nowMs)] ?? formatCalendarDate(time, nowMs);
  return `${day}, ${formatClockTime(time)}`;
}

/** Returns, for example, `0:48` or `1:05:00`. A negative `durationSec` counts as zero. */
export function formatStopwatch(durationSec: number): string {
  const totalSec = Math.max(0, Math.floor(durationSec));
  const hours = Math.floor(totalSec / 3600);
  const minutes = String(Math.floor(totalSec / 60) % 60);
  const seconds = String(totalSec % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** Returns, for example, `6 s`, `23 min` or `1 h 30 min`. */
export function formatShortDuration(durationSec: number): string {
  if (durationSec < 60) {
    return `${Math.max(0, Math.floor(durationSec))} s`;
  }
  const hours = Math.floor(durationSec / 3600);
  const minutes = Math.floor(durationSec / 60) % 60;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}

/** Returns, for example, `30 minutes`, `2 hours` or `1 hour 30 minutes`. */
export function formatLongDuration(durationMin: number): string {
  const hours = formatCount(Math.floor(durationMin / 60), 'hour');
  const minutes = formatCount(durationMin % 60, 'minute');
  if (durationMin < 60) {
    return minutes;
  }
  return durationMin % 60 === 0 ? hours : `${hours} ${minutes}`;
}
