import type { Database } from '../db/database.js';
import { createNotFoundError } from '../http/api-error.js';
import type { AlertRow } from './rows.js';

/** `triggerId` is the id of an alert, or of a duplicate trigger that was merged into it. */
export function findAlert(db: Database, triggerId: string): Promise<AlertRow | undefined> {
  const mergedAlertId = db
    .selectFrom('duplicateTriggers')
    .select('alertId')
    .where('id', '=', triggerId);
  return db
    .selectFrom('alerts')
    .selectAll()
    .where('id', '=', builder => builder.fn.coalesce(mergedAlertId, builder.val(triggerId)))
    .executeTakeFirst();
}

/** Also returns an alert that has been deleted from the history. */
export async function findOwnAlert(
  db: Database,
  userId: string,
  triggerId: string,
): Promise<AlertRow | undefined> {
  const alert = await findAlert(db, triggerId);
  return alert?.userId === userId ? alert : undefined;
}

/** Throws a 404 for an alert that is unknown, deleted or another user's. */
export async function getOwnAlert(
  db: Database,
  userId: string,
  triggerId: string,
): Promise<AlertRow> {
  const alert = await findOwnAlert(db, userId, triggerId);
  if (alert === undefined || alert.deletedAt !== null) {
    throw createNotFoundError('alert');
  }
  return alert;
}
