import { addSeconds } from 'date-fns/addSeconds';
import { isLocationSource } from '../alerts/location-source.js';
import { assertWithinAlertLimit } from '../alerts/plan-limits.js';
import { assertHasContact } from '../contacts/assert-has-contact.js';
import type { Database } from '../db/database.js';
import { isNewerFix } from '../db/stored-location.js';
import { ApiError } from '../http/api-error.js';
import { createStoredLocation } from '../http/location-schemas.js';
import type { AuthenticatedSession } from '../http/sessions.js';
import { runWithUserLock } from '../users/lock-user.js';
import { fireTimerIfDue, scheduleFiring } from './fire-timer.js';
import type { TimerInput } from './schemas.js';
import { findTimer, insertTimer, updateTimer, type TimerRow } from './timer-rows.js';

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
  { userId, tokenHash }: AuthenticatedSession,
  id: string,
  { durationSec, ageMs, location, note = '' }: TimerInput,
): Promise<TimerRow> {
  await assertHasContact(transaction, userId);
  // The limit applies to the start, so that a timer that was accepted always fires.
  await assertWithinAlertLimit(transaction, userId, 'timer');
  await assertNoTimerRunning(transaction, userId);
  return insertTimer(transaction, {
    id,
    userId,
    sourceTokenHash: tokenHash,
    state: 'running',
    durationSec,
    ageMs,
    note,
    location: location && createStoredLocation(location, new Date()),
  });
}

/** Keeps the first start time, the longest duration and the newest fix, in any order of arrival. */
async function mergeTimer(
  transaction: Database,
  session: AuthenticatedSession,
  timer: TimerRow,
  input: TimerInput,
): Promise<TimerRow> {
  const extensionSec = Math.max(input.durationSec - timer.durationSec, 0);
  // The user is with the device that extends the timer.
  const isSource = extensionSec > 0 || (await isLocationSource(transaction, session, [timer]));
  const fix = isSource && input.location ? createStoredLocation(input.location, new Date()) : null;
  return updateTimer(transaction, timer.id, {
    durationSec: timer.durationSec + extensionSec,
    endsAt: addSeconds(timer.endsAt, extensionSec),
    note: input.note,
    location: fix !== null && isNewerFix(fix, timer.location) ? fix : timer.location,
    sourceTokenHash: extensionSec > 0 ? session.tokenHash : timer.sourceTokenHash,
  });
}

/** Starts the timer, or merges `input` into it. A timer that has ended stays as it is. */
export function runTimer(
  db: Database,
  session: AuthenticatedSession,
  id: string,
  input: TimerInput,
): Promise<TimerRow> {
  const { userId } = session;
  return runWithUserLock(db, userId, async transaction => {
    const stored = await findTimer(transaction, { id, userId });
    if (stored !== undefined && stored.state !== 'running') {
      return stored;
    }
    const saved =
      stored === undefined
        ? await startTimer(transaction, session, id, input)
        : await mergeTimer(transaction, session, stored, input);
    const timer = await fireTimerIfDue(transaction, saved);
    if (timer.state === 'running' && timer.durationSec !== stored?.durationSec) {
      await scheduleFiring(transaction, timer);
    }
    return timer;
  });
}
