import type { Database } from '../db/database.js';
import type { AlertSettings } from './schemas.js';

export function getAlertSettings(db: Database, userId: string): Promise<AlertSettings> {
  return db
    .selectFrom('alertSettings')
    .select([
      'message',
      'mode',
      'sequentialWaitSec',
      'autodial',
      'includePhoto',
      'liveUpdates',
      'updateIntervalMin',
    ])
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
}

export async function updateAlertSettings(
  db: Database,
  userId: string,
  update: Partial<AlertSettings>,
): Promise<void> {
  if (Object.keys(update).length > 0) {
    await db.updateTable('alertSettings').set(update).where('userId', '=', userId).execute();
  }
}
