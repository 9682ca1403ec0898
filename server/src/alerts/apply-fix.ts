import type { Database } from '../db/database.js';
import { isLocationApproximate, isNewerFix, type StoredLocation } from '../db/stored-location.js';
import type { AuthenticatedSession } from '../http/sessions.js';
import { runWithUserLock } from '../users/lock-user.js';
import { listActiveAlerts } from './active-alerts.js';
import { getOwnAlert } from './find-alert.js';
import { sendFirstFreshFix } from './live-updates.js';
import { canLocateAlerts } from './location-source.js';
import type { AlertRow } from './rows.js';

function hasFreshFix({ initialLocation, createdAt }: AlertRow): boolean {
  return initialLocation !== null && !isLocationApproximate(initialLocation, createdAt);
}

/** Stores `fix` on an active alert, unless the alert has a newer one. */
export async function applyFix(
  transaction: Database,
  alert: AlertRow,
  fix: StoredLocation | null,
): Promise<void> {
  if (fix === null) {
    return;
  }
  // A slow request makes the last known fix that it carried look newer than the first fresh one.
  const isFirstFreshFix = !fix.isApproximate && !hasFreshFix(alert);
  if (!isFirstFreshFix && !isNewerFix(fix, alert.location)) {
    return;
  }
  const isDispatched = alert.dispatchedAt !== null;
  await transaction
    .updateTable('alerts')
    .set({
      location: fix,
      initialLocation: hasFreshFix(alert) ? alert.initialLocation : fix,
      hasUnreportedFix: isDispatched && !isFirstFreshFix,
    })
    .where('id', '=', alert.id)
    .execute();
  if (isDispatched && isFirstFreshFix && alert.reason !== 'test') {
    await sendFirstFreshFix(transaction, alert);
  }
}

/**
 * Applies `fix` to all of the user's active alerts and returns the named one, which may have
 * ended: the app does not name a duress alert that it is hiding.
 */
export async function receiveFix(
  db: Database,
  session: AuthenticatedSession,
  alertId: string,
  fix: StoredLocation,
): Promise<AlertRow> {
  const { userId } = session;
  await runWithUserLock(db, userId, async transaction => {
    if (!(await canLocateAlerts(transaction, session))) {
      return;
    }
    for (const alert of await listActiveAlerts(transaction, userId)) {
      await applyFix(transaction, alert, fix);
    }
  });
  // After the commit, so that the 404 for a deleted alert does not roll back the fix.
  return getOwnAlert(db, userId, alertId);
}
