import { subDays } from 'date-fns/subDays';
import { deleteOldCheckIns } from './check-ins/delete-old-check-ins.js';
import type { Context } from './context.js';
import type { Database } from './db/database.js';

/** A link works for at most 30 days. Until it is removed, its page says that it has expired. */
const LINK_RETENTION_DAYS = 60;

async function deleteExpiredResetCodes(db: Database, now: Date): Promise<void> {
  await db.deleteFrom('passwordResets').where('expiresAt', '<', now).execute();
}

async function deleteExpiredRateLimits(db: Database, now: Date): Promise<void> {
  await db.deleteFrom('rateLimits').where('expire', '<', String(now.getTime())).execute();
}

async function removeExpiredLinks(db: Database, now: Date): Promise<void> {
  await db
    .updateTable('recipients')
    .from('alerts')
    .set({ linkToken: null })
    .whereRef('alerts.id', '=', 'recipients.alertId')
    .where('alerts.createdAt', '<', subDays(now, LINK_RETENTION_DAYS))
    .where('linkToken', 'is not', null)
    .execute();
}

/** The emails of a check-in stay, because its state is derived from theirs. */
async function deleteFinishedRoutineEmails(db: Database): Promise<void> {
  await db
    .deleteFrom('routineEmails')
    .where('state', '!=', 'queued')
    .where(builder =>
      builder.not(
        builder.exists(
          builder.selectFrom('checkInEmails').whereRef('routineEmailId', '=', 'routineEmails.id'),
        ),
      ),
    )
    .execute();
}

/** A pending photo stays, because it goes with the user's next alert. */
async function deleteUnusedPhotos(db: Database): Promise<void> {
  await db
    .deleteFrom('photos')
    .where('isPending', '=', false)
    .where(builder =>
      builder.not(
        builder.exists(builder.selectFrom('alerts').whereRef('photoId', '=', 'photos.id')),
      ),
    )
    .execute();
}

async function deleteOldHeartbeats(db: Database, now: Date): Promise<void> {
  await db.deleteFrom('instanceHeartbeats').where('seenAt', '<', subDays(now, 1)).execute();
}

export async function cleanUpDatabase({ db, logger }: Context): Promise<void> {
  const now = new Date();
  await deleteExpiredResetCodes(db, now);
  await deleteExpiredRateLimits(db, now);
  await removeExpiredLinks(db, now);
  await deleteOldCheckIns(db, now);
  await deleteFinishedRoutineEmails(db);
  await deleteUnusedPhotos(db);
  await deleteOldHeartbeats(db, now);
  logger.info('Clean-up finished');
}
