import { assertHasContact } from '../contacts/assert-has-contact.js';
import type { Database } from '../db/database.js';
import { markOldLocation } from '../db/stored-location.js';
import { createNotFoundError } from '../http/api-error.js';
import { createStoredLocation } from '../http/location-schemas.js';
import type { AuthenticatedSession } from '../http/sessions.js';
import { runWithUserLock } from '../users/lock-user.js';
import { applyFix } from './apply-fix.js';
import { keepEarliestTriggerTime, mergeDuplicateTrigger } from './duplicate-triggers.js';
import { applyUserEnding, type UserEnding } from './end-alert.js';
import { findAlert, getOwnAlert } from './find-alert.js';
import { canLocateAlerts, isLocationSource } from './location-source.js';
import { assertWithinAlertLimit } from './plan-limits.js';
import { raiseAlert, storeEndedAlert, type NewAlert } from './raise-alert.js';
import type { AlertRow } from './rows.js';
import type { AlertInput } from './schemas.js';

async function raiseAlertIfAllowed(transaction: Database, trigger: NewAlert): Promise<void> {
  await assertHasContact(transaction, trigger.userId);
  await assertWithinAlertLimit(transaction, trigger.userId, trigger.reason);
  await raiseAlert(transaction, trigger);
}

/** A timer's alert has the timer's id. Any of the user's devices can fire it, even after a cancel. */
async function handleTimerTrigger(
  transaction: Database,
  session: AuthenticatedSession,
  trigger: NewAlert,
): Promise<void> {
  const timer = await transaction
    .selectFrom('timers')
    .select(['state', 'location', 'sourceTokenHash'])
    .where('id', '=', trigger.id)
    .where('userId', '=', trigger.userId)
    .executeTakeFirst();
  if (timer?.state === 'cancelled') {
    await storeEndedAlert(transaction, trigger, {
      triggerId: trigger.id,
      resolution: 'cancelled',
      pressedAt: new Date(),
    });
  } else if (timer === undefined || (await isLocationSource(transaction, session, [timer]))) {
    await raiseAlertIfAllowed(transaction, trigger);
  } else {
    await raiseAlertIfAllowed(transaction, {
      ...trigger,
      location: timer.location && markOldLocation(timer.location, new Date()),
      sourceTokenHash: timer.sourceTokenHash,
    });
  }
}

async function handleFirstRequest(
  transaction: Database,
  session: AuthenticatedSession,
  trigger: NewAlert,
  ending: UserEnding | null,
): Promise<void> {
  if (ending !== null) {
    await storeEndedAlert(transaction, trigger, ending);
    return;
  }
  if (trigger.reason === 'timer') {
    await handleTimerTrigger(transaction, session, trigger);
    return;
  }
  const activeAlert = await mergeDuplicateTrigger(transaction, trigger);
  if (activeAlert !== undefined) {
    await applyFix(transaction, activeAlert, trigger.location);
    return;
  }
  await raiseAlertIfAllowed(transaction, trigger);
}

async function handleRepeatedRequest(
  transaction: Database,
  session: AuthenticatedSession,
  alert: AlertRow,
  trigger: NewAlert,
  ending: UserEnding | null,
): Promise<void> {
  await keepEarliestTriggerTime(transaction, trigger);
  if (ending !== null) {
    await applyUserEnding(transaction, alert, ending);
  } else if (alert.resolvedAt === null && (await canLocateAlerts(transaction, session))) {
    await applyFix(transaction, alert, trigger.location);
  }
}

/** Handles a trigger that the phone reports, for the first time or again, and returns its alert. */
export function receiveAlert(
  db: Database,
  session: AuthenticatedSession,
  input: AlertInput,
): Promise<AlertRow> {
  const { userId, tokenHash } = session;
  const now = new Date();
  const trigger: NewAlert = {
    ...input,
    userId,
    sourceTokenHash: tokenHash,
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
      await handleFirstRequest(transaction, session, trigger, ending);
    } else if (alert.userId !== userId) {
      throw createNotFoundError('alert');
    } else if (alert.deletedAt !== null) {
      // A refusal would make the app report an alert that has ended as unsent.
      return alert;
    } else {
      await handleRepeatedRequest(transaction, session, alert, trigger, ending);
    }
    return getOwnAlert(transaction, userId, input.id);
  });
}
