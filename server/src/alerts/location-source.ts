/**
 * A user can be signed in on several devices, and each one that is open posts its own position.
 * An alert or a timer therefore stores its source: the session that raised or started it.
 */
import type { Database } from '../db/database.js';
import type { AuthenticatedSession } from '../http/sessions.js';
import { listActiveAlerts } from './active-alerts.js';

/** Returns true if `session` is the source of one of `rows`, or none has a signed-in source. */
export async function isLocationSource(
  db: Database,
  session: AuthenticatedSession,
  rows: { sourceTokenHash: string | null }[],
): Promise<boolean> {
  const tokenHashes = rows.flatMap(row => row.sourceTokenHash ?? []);
  if (tokenHashes.length === 0 || tokenHashes.includes(session.tokenHash)) {
    return true;
  }
  const signedInSource = await db
    .selectFrom('sessions')
    .select('tokenHash')
    .where('tokenHash', 'in', tokenHashes)
    .executeTakeFirst();
  return signedInSource === undefined;
}

/** The source of any real alert locates all of them, so a replacement phone can take over. */
export async function canLocateAlerts(
  db: Database,
  session: AuthenticatedSession,
): Promise<boolean> {
  const alerts = await listActiveAlerts(db, session.userId);
  return isLocationSource(
    db,
    session,
    alerts.filter(alert => alert.reason !== 'test'),
  );
}
