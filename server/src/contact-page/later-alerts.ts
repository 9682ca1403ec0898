/** What a user's other alerts mean for the page of this one. */
import type { AlertRow } from '../alerts/rows.js';
import type { Database } from '../db/database.js';

export type LaterAlert = Pick<AlertRow, 'reason' | 'resolution' | 'resolvedAt'>;

/**
 * Returns the user's other real alerts that are active, then those that went out and ended after
 * `alert` did, latest first. The first one therefore says how the user is now.
 */
export function listLaterAlerts(db: Database, alert: AlertRow, now: Date): Promise<LaterAlert[]> {
  return db
    .selectFrom('alerts')
    .select(['reason', 'resolution', 'resolvedAt'])
    .where('userId', '=', alert.userId)
    .where('id', '!=', alert.id)
    .where('reason', '!=', 'test')
    .where(builder =>
      builder.or([
        builder('resolvedAt', 'is', null),
        builder('dispatchedAt', 'is not', null).and('resolvedAt', '>', alert.resolvedAt ?? now),
      ]),
    )
    .orderBy('resolvedAt', order => order.desc().nullsFirst())
    .execute();
}

export function isEndedByUser({ resolution }: LaterAlert): boolean {
  return resolution !== null && resolution !== 'contact' && resolution !== 'expired';
}

/** Returns true if the user may still need help, however the page's own alert ended. */
export function hasOpenLaterAlert([latestAlert]: LaterAlert[]): boolean {
  return latestAlert !== undefined && !isEndedByUser(latestAlert);
}

/** Returns the alert whose all-clear also covers the page's own alert, if there is one. */
export function findLaterConfirmation([latestAlert]: LaterAlert[]): LaterAlert | undefined {
  return latestAlert !== undefined && isEndedByUser(latestAlert) ? latestAlert : undefined;
}

export function hasActiveDuressAlert(laterAlerts: LaterAlert[]): boolean {
  return laterAlerts.some(({ reason, resolution }) => reason === 'duress' && resolution === null);
}
