import { addSeconds } from 'date-fns/addSeconds';
import { assertWithinAlertLimit } from '../alerts/plan-limits.js';
import { assertHasContact } from '../contacts/assert-has-contact.js';
import type { Database } from '../db/database.js';
import { isNewerFix } from '../db/stored-location.js';
import { ApiError } from '../http/api-error.js';
import { createStoredLocation } from '../http/location-schemas.js';
import { runWithUserLock } from '../users/lock-user.js';
import { fireTimerIfDue, scheduleFiring } from './fire-timer.js';
import type { TimerInput } from './schemas.js';
import { findTimer, insertTimer, updateTimer, type TimerKey, type TimerRow } from './timer-rows.js';

async function assertNoTimerRunning(transaction: Database, userId: string): Promise<void> {
  const previous = await transaction
    .selectFrom('timers')
    .selectAll()
    .where('userId', '=', userId)
    .where('state', '=', 'running')
    .executeTakeFirst();
  // A timer that only waits for its job to run must not block the next one.
  if (previous !== undefined && (await fireTimerIfDue(transaction, previous)).state === 'running') {
    throw new ApiError(409, 'timer_running', 'You already have a timer running. Cancel it first.');
  }
}

async function startTimer(
  transaction: Database,
  key: TimerKey,
  { durationSec, ageMs, location, note = '' }: TimerInput,
): Promise<TimerRow> {
  await assertHasContact(transaction, key.userId);
  // The limit applies to the start, so that a timer that was accepted always fires.
  await assertWithinAlertLimit(transaction, key.userId, 'timer');
  await assertNoTimerRunning(transaction, key.userId);
  return insertTimer(transaction, {
    ...key,
    state: 'running',
    durationSec,
    ageMs,
    note,
    location: location && createStoredLocation(location, new Date()),
  });
}

/** Keeps the first start time, the longest duration and the newest fix, in any order of arrival. */
function mergeTimer(transaction: Database, timer: TimerRow, input: TimerInput): Promise<TimerRow> {
  const durationSec = Math.max(timer.durationSec, input.durationSec);
  const fix = input.location && createStoredLocation(input.location, new Date());
  return updateTimer(transaction, timer.id, {
    durationSec,
    endsAt: addSeconds(timer.endsAt, durationSec - timer.durationSec),
    note: input.note,
    location: fix !== null && isNewerFix(fix, timer.location) ? fix : timer.location,
  });
}

/** Starts the timer, or merges `input` into it. A timer that has ended stays as it is. */
export function runTimer(db: Database, key: TimerKey, input: TimerInput): Promise<TimerRow> {
  return runWithUserLock(db, key.userId, async transaction => {
    const stored = await findTimer(transaction, key);
    if (stored !== undefined && stored.state !== 'running') {
      return stored;
    }
    const saved =
      stored === undefined
        ? await startTimer(transaction, key, input)
        : await mergeTimer(transaction, stored, input);
    const timer = await fireTimerIfDue(transaction, saved);
    if (timer.state === 'running' && timer.durationSec !== stored?.durationSec) {
      await scheduleFiring(transaction, timer);
    }
    return timer;
  });
}
