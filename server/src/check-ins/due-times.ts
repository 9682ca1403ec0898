import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

const MAX_WINDOW_MS = 4 * millisecondsInHour;
const ISO_SUNDAY = 7;

export interface Recurrence {
  /** `HH:mm`, ascending and not empty. */
  times: string[];
  /** ISO weekdays, not empty. */
  weekdays: number[];
  /** The local date, as `YYYY-MM-DD`, before which nothing is due. */
  pausedUntil: string | null;
  timeZone: string;
}

export interface DueTime {
  dueAt: Date;
  /** A check-in counts for `dueAt` if it was made at this time or later. */
  windowOpensAt: Date;
}

function getOffsetMs(timeZone: string, timeMs: number): number {
  return tzOffset(timeZone, new Date(timeMs)) * millisecondsInMinute;
}

/**
 * Returns the epoch time of a local date and time. When daylight saving skips or repeats that
 * time, returns the later reading. `TZDate` would choose by the time zone of the process, so two
 * instances could disagree.
 */
function parseLocalTimeMs(date: string, time: string, timeZone: string): number {
  const wallClockMs = Date.parse(`${date}T${time}Z`);
  const laterOffsetMs = getOffsetMs(timeZone, wallClockMs + millisecondsInDay);
  const timeMs = wallClockMs - laterOffsetMs;
  return getOffsetMs(timeZone, timeMs) === laterOffsetMs
    ? timeMs
    : wallClockMs - getOffsetMs(timeZone, wallClockMs - millisecondsInDay);
}

/** Returns the epoch time at which the pause ends, or 0 without a pause. */
export function getResumeTimeMs({ pausedUntil, timeZone }: Recurrence): number {
  return pausedUntil === null ? 0 : parseLocalTimeMs(pausedUntil, '00:00', timeZone);
}

/** Returns the epoch times that are due on the local date that equals the UTC date of `day`. */
function listTimesOfDayMs({ times, weekdays, timeZone }: Recurrence, day: Date): number[] {
  const date = day.toISOString().slice(0, 'YYYY-MM-DD'.length);
  return weekdays.includes(day.getUTCDay() || ISO_SUNDAY)
    ? times.map(time => parseLocalTimeMs(date, time, timeZone))
    : [];
}

/** Yields the due times later than `after` in ascending order, without end. */
export function* generateDueTimes(recurrence: Recurrence, after: Date): Generator<DueTime, never> {
  const startMs = Math.max(after.getTime() + 1, getResumeTimeMs(recurrence));
  let previousMs = -Infinity;
  // Starting a day early covers any UTC offset, and the due time that limits the first window.
  for (let dayMs = startMs - millisecondsInDay; ; dayMs += millisecondsInDay) {
    for (const dueMs of listTimesOfDayMs(recurrence, new Date(dayMs))) {
      // A time that daylight saving skips moves forward, and merges with any time that it reaches.
      if (dueMs <= previousMs) {
        continue;
      }
      if (dueMs >= startMs) {
        const windowOpensMs = Math.max(dueMs - MAX_WINDOW_MS, (previousMs + dueMs) / 2);
        yield { dueAt: new Date(dueMs), windowOpensAt: new Date(windowOpensMs) };
      }
      previousMs = dueMs;
    }
  }
}

export function getNextDueTime(recurrence: Recurrence, after: Date): DueTime {
  return generateDueTimes(recurrence, after).next().value;
}

export function isDueAt(recurrence: Recurrence, time: Date): boolean {
  const { dueAt } = getNextDueTime(recurrence, new Date(time.getTime() - 1));
  return dueAt.getTime() === time.getTime();
}
