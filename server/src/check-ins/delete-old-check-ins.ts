import { subDays } from 'date-fns/subDays';
import type { Database } from '../db/database.js';

/** Check-ins record where the user has been, so they are not kept indefinitely. */
const RETENTION_DAYS = 30;

export async function deleteOldCheckIns(db: Database, now: Date): Promise<void> {
  await db.deleteFrom('checkIns').where('createdAt', '<', subDays(now, RETENTION_DAYS)).execute();
}
