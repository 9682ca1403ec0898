import { assertHasContact } from '../contacts/assert-has-contact.js';
import type { Database } from '../db/database.js';
import { createNotFoundError } from '../http/api-error.js';
import { createStoredLocation } from '../http/location-schemas.js';
import { runWithUserLock } from '../users/lock-user.js';
import { applyFix } from './apply-fix.js';
import { keepEarliestTriggerTime, mergeDuplicateTrigger } from './duplicate-triggers.js';
import { applyUserEnding, type UserEnding } from './end-alert.js';
import { findAlert, getOwnAlert } from './find-alert.js';
import { assertWithinAlertLimit } from './plan-limits.js';
import { raiseAlert, storeEndedAlert, type NewAlert } from './raise-alert.js';
import type { AlertRow } from './rows.js';
import type { AlertInput } from './schemas.js';

/** A timer's alert has the timer's id, and its request can be overtaken by the cancel. */
async function isTimerCancelled(db: Database, { id, userId }: NewAlert): Promise<boolean> {
  const timer = await db
    .selectFrom('timers')
    .select('state')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return timer?.state === 'cancelled';
}

async function handleFirstRequest(
  transaction: Database,
  trigger: NewAlert,
  ending: UserEnding | null,
): Promise<void> {
  if (ending !== null) {
    await storeEndedAlert(transaction, trigger, ending);
    return;
  }
  if (trigger.reason === 'timer' && (await isTimerCancelled(transaction, trigger))) {
    await storeEndedAlert(transaction, trigger, {
      triggerId: trigger.id,
      resolution: 'cancelled',
      pressedAt: new Date(),
    });
    return;
  }
  const activeAlert = await mergeDuplicateTrigger(transaction, trigger);
  if (activeAlert !== undefined) {
    await applyFix(transaction, activeAlert, trigger.location);
    return;
  }
  await assertHasContact(transaction, trigger.userId);
  await assertWithinAlertLimit(transaction, trigger.userId, trigger.reason);
  await raiseAlert(transaction, trigger);
}

async function handleRepeatedRequest(
  transaction: Database,
  alert: AlertRow,
  trigger: NewAlert,
  ending: UserEnding | null,
): Promise<void> {
  await keepEarliestTriggerTime(transaction, trigger);
  if (ending !== null) {
    await applyUserEnding(transaction, alert, ending);
  } else if (alert.resolvedAt === null) {
    await applyFix(transaction, alert, trigger.location);
  }
}

/** Handles a trigger that the phone reports, for the first time or again, and returns its alert. */
export function receiveAlert(db: Database, userId: string, input: AlertInput): Promise<AlertRow> {
  const now = new Date();
  const trigger: NewAlert = {
    ...input,
    userId,
    triggeredAt: new Date(now.getTime() - input.ageMs),
    location: input.location && createStoredLocation(input.location, now),
  };
  const ending = input.resolution && {
    triggerId: input.id,
    resolution: input.resolution,
    pressedAt: new Date(now.getTime() - input.resolutionAgeMs),
  };
  return runWithUserLock(db, userId, async transaction => {
    const alert = await findAlert(transaction, input.id);
    if (alert === undefined) {
      await handleFirstRequest(transaction, trigger, ending);
    } else if (alert.userId !== userId) {
      throw createNotFoundError('alert');
    } else if (alert.deletedAt !== null) {
      // A refusal would make the app report an alert that has ended as unsent.
      return alert;
    } else {
      await handleRepeatedRequest(transaction, alert, trigger, ending);
    }
    return getOwnAlert(transaction, userId, input.id);
  });
}
