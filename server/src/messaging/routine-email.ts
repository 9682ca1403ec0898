import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { SqlBool } from 'kysely';
import type { Context } from '../context.js';
import type { Database } from '../db/database.js';
import { enqueueJobs } from '../queue/jobs.js';
import { renderEmail, type EmailContent } from './email.js';
import type { Email, Mailer } from './mailer.js';
import { SendError } from './send-error.js';

export const SEND_ROUTINE_EMAIL_TASK = 'send_routine_email';

const DEFAULT_LIFETIME_MS = millisecondsInDay;
const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 5 * millisecondsInMinute;

/** Any email that is not part of an alert. */
interface RoutineEmail {
  userId: string;
  to: string;
  content: EmailContent;
  /** No attempt starts after this time. Defaults to 24 hours from now. */
  expiresAt?: Date;
}

interface QueuedEmail extends Email {
  id: string;
  userId: string;
  attemptCount: number;
  expiresAt: Date;
  optedOutAt: Date | null;
  isContactAddress: SqlBool;
  /** True for a check-in that an active alert has followed. It would read as an all-clear. */
  isOutdatedCheckIn: SqlBool;
}

/** Stores the email with its job, and returns the id of its row in `routine_emails`. */
export async function enqueueRoutineEmail(
  transaction: Database,
  { userId, to, content, expiresAt = new Date(Date.now() + DEFAULT_LIFETIME_MS) }: RoutineEmail,
): Promise<string> {
  const { id } = await transaction
    .insertInto('routineEmails')
    .values({ userId, expiresAt, createdAt: new Date() })
    .returning('id')
    .executeTakeFirstOrThrow();
  await transaction
    .insertInto('routineEmailContents')
    .values({ emailId: id, address: to, ...renderEmail(content) })
    .execute();
  await enqueueJobs(transaction, [{ task: SEND_ROUTINE_EMAIL_TASK, rowId: id, userId }]);
  return id;
}

function findQueuedEmail(db: Database, emailId: string): Promise<QueuedEmail | undefined> {
  return db
    .selectFrom('routineEmails as email')
    .innerJoin('routineEmailContents as content', 'content.emailId', 'email.id')
    .leftJoin('contactAddresses', join =>
      join
        .onRef('contactAddresses.userId', '=', 'email.userId')
        .onRef('contactAddresses.address', '=', 'content.address'),
    )
    .select(['email.id', 'email.userId', 'attemptCount', 'expiresAt', 'optedOutAt'])
    .select(['content.address as to', 'subject', 'text', 'html', 'optOutUrl'])
    .select(builder =>
      builder
        .exists(
          builder
            .selectFrom('contacts')
            .select('contacts.id')
            .whereRef('contacts.userId', '=', 'email.userId')
            .whereRef('contacts.email', '=', 'content.address'),
        )
        .as('isContactAddress'),
    )
    .select(builder =>
      builder
        .exists(
          builder
            .selectFrom(['checkInEmails', 'alerts'])
            .select('alerts.id')
            .whereRef('routineEmailId', '=', 'email.id')
            .whereRef('alerts.userId', '=', 'email.userId')
            .whereRef('alerts.createdAt', '>', 'email.createdAt')
            .where('reason', '!=', 'test')
            .where('resolvedAt', 'is', null),
        )
        .as('isOutdatedCheckIn'),
    )
    .where('email.id', '=', emailId)
    .executeTakeFirst();
}

/** Only an email to a contact has `optOutUrl`. The user may also be their own contact. */
function isRecipientAllowed({ optOutUrl, optedOutAt, isContactAddress }: QueuedEmail): boolean {
  return optOutUrl === null || (Boolean(isContactAddress) && optedOutAt === null);
}

async function finishEmail(db: Database, emailId: string, state: 'sent' | 'failed'): Promise<void> {
  await db.transaction().execute(async transaction => {
    await transaction
      .updateTable('routineEmails')
      .set({ state, sentAt: state === 'sent' ? new Date() : null })
      .where('id', '=', emailId)
      .execute();
    await transaction.deleteFrom('routineEmailContents').where('emailId', '=', emailId).execute();
  });
}

async function scheduleRetry(db: Database, email: QueuedEmail): Promise<void> {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** email.attemptCount, MAX_RETRY_DELAY_MS);
  const runAt = new Date(Math.min(Date.now() + delayMs, email.expiresAt.getTime()));
  await db.transaction().execute(async transaction => {
    const { numUpdatedRows } = await transaction
      .updateTable('routineEmails')
      .set({ attemptCount: email.attemptCount + 1 })
      .where('id', '=', email.id)
      .executeTakeFirstOrThrow();
    // The row is gone if the account was deleted during the attempt.
    if (numUpdatedRows > 0) {
      await enqueueJobs(transaction, [
        { task: SEND_ROUTINE_EMAIL_TASK, rowId: email.id, userId: email.userId, runAt },
      ]);
    }
  });
}

export async function sendRoutineEmail(
  { db, logger }: Context,
  mailer: Mailer,
  emailId: string,
): Promise<void> {
  const email = await findQueuedEmail(db, emailId);
  if (email === undefined) {
    return;
  }
  if (!isRecipientAllowed(email) || email.isOutdatedCheckIn || email.expiresAt <= new Date()) {
    await finishEmail(db, emailId, 'failed');
    return;
  }
  try {
    await mailer.sendEmail(email);
  } catch (error) {
    if (!(error instanceof SendError)) {
      throw error;
    }
    logger.warn({ emailId, reason: error.message }, 'Routine email attempt failed');
    await (error.isTemporary ? scheduleRetry(db, email) : finishEmail(db, emailId, 'failed'));
    return;
  }
  await finishEmail(db, emailId, 'sent');
}
