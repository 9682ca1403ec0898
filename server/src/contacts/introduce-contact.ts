import { secondsInDay } from 'date-fns/constants';
import type { Context } from '../context.js';
import { RateLimitError } from '../http/api-error.js';
import { consumeRateLimit, type RateLimit } from '../http/rate-limits.js';
import { computeSha256 } from '../http/sha256.js';
import { formatOptOutUrl } from '../messaging/format.js';
import { enqueueRoutineEmail } from '../messaging/routine-email.js';
import { getUser } from '../users/get-user.js';
import { composeIntroductionEmail } from './introduction-email.js';
import type { Contact } from './schemas.js';

/** Shared by all users, so that opening more accounts does not raise it. */
const MAILBOX_LIMIT: RateLimit = {
  name: 'introduction',
  maxCount: 5,
  durationSec: secondsInDay,
  message: 'That address has had too many introductions today.',
};

/** Mail providers deliver `s.am+tag@` and `sam@` to the same mailbox. */
function getMailboxHash(address: string): string {
  const [localPart = '', domain] = address.split('@');
  return computeSha256(`${localPart.replace(/\+.*|\./g, '')}@${domain}`);
}

async function tryConsumeMailboxLimit({ pool }: Context, address: string): Promise<boolean> {
  try {
    await consumeRateLimit(pool, MAILBOX_LIMIT, getMailboxHash(address));
    return true;
  } catch (error) {
    if (error instanceof RateLimitError) {
      return false;
    }
    throw error;
  }
}

/** Emails the contact what to expect, unless the address opted out or has had this user's email. */
export async function introduceContact(
  context: Context,
  userId: string,
  contact: Contact,
): Promise<void> {
  const { db, publicUrl } = context;
  if (contact.email === null) {
    return;
  }
  const filter = { userId, address: contact.email, introducedAt: null, optedOutAt: null };
  const recipient = await db
    .selectFrom('contactAddresses')
    .select(['address', 'optOutToken'])
    .where(builder => builder.and(filter))
    .executeTakeFirst();
  if (recipient === undefined || !(await tryConsumeMailboxLimit(context, recipient.address))) {
    return;
  }

  const optOutUrl = formatOptOutUrl(publicUrl, recipient.optOutToken);
  const content = composeIntroductionEmail(await getUser(db, userId), optOutUrl);
  await db.transaction().execute(async transaction => {
    // Of concurrent requests, only one still matches `filter`.
    const { numUpdatedRows } = await transaction
      .updateTable('contactAddresses')
      .set({ introducedAt: new Date() })
      .where(builder => builder.and(filter))
      .executeTakeFirst();
    if (numUpdatedRows > 0) {
      await enqueueRoutineEmail(transaction, { userId, to: recipient.address, content });
    }
  });
}
