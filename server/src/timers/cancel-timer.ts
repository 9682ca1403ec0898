import { endAlert } from '../alerts/end-alert.js';
import { findOwnAlert } from '../alerts/find-alert.js';
import type { Database } from '../db/database.js';
import { runWithUserLock } from '../users/lock-user.js';
import type { TimerCancellation } from './schemas.js';
import { endTimer, findTimer, insertTimer, type TimerKey, type TimerRow } from './timer-rows.js';

/** Cancels the timer, even past its deadline. If it has already fired, stops its alert. */
export function cancelTimer(
  db: Database,
  key: TimerKey,
  { durationSec, ageMs }: TimerCancellation,
): Promise<TimerRow> {
  return runWithUserLock(db, key.userId, async transaction => {
    const alert = await findOwnAlert(transaction, key.userId, key.id);
    if (alert !== undefined) {
      await endAlert(transaction, { userId: key.userId, alertId: alert.id, resolution: 'stopped' });
    }
    const state = alert === undefined ? 'cancelled' : 'fired';
    const timer = await findTimer(transaction, key);
    if (timer === undefined) {
      // The start may still be in transit. This row keeps it from reviving the timer.
      return insertTimer(transaction, {
        ...key,
        state,
        durationSec,
        ageMs,
        note: '',
        location: null,
        sourceTokenHash: null,
      });
    }
    return timer.state === 'running' ? endTimer(transaction, timer.id, state) : timer;
  });
}
