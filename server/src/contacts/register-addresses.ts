import { millisecondsInDay } from 'date-fns/constants';
import type { Database } from '../db/database.js';
import { createRandomToken } from '../db/random-token.js';
import { RateLimitError } from '../http/api-error.js';
import { getRetryAfterMs } from '../http/rolling-limit.js';

const MAX_NEW_ADDRESSES_PER_DAY = 60;

/** Runs after the insert, so a count equal to the limit is still allowed. */
async function assertWithinDailyLimit(db: Database, userId: string): Promise<void> {
  const addresses = db
    .selectFrom('contactAddresses')
    .select('createdAt')
    .where('userId', '=', userId);
  const limit = { maxCount: MAX_NEW_ADDRESSES_PER_DAY + 1, windowMs: millisecondsInDay };
  const retryAfterMs = await getRetryAfterMs(db, addresses, limit);
  if (retryAfterMs > 0) {
    throw new RateLimitError(
      `You can add ${MAX_NEW_ADDRESSES_PER_DAY} new phone numbers and email addresses a day.`,
      retryAfterMs,
    );
  }
}

/**
 * Stores those of a contact's addresses that the user has not entered before. Beyond the daily
 * limit it throws a 429, which rolls back `transaction`. The caller holds the user's lock.
 */
export async function registerAddresses(
  transaction: Database,
  userId: string,
  { phone, email }: { phone: string | null; email: string | null },
): Promise<void> {
  const now = new Date();
  const rows = [phone, email]
    .filter(address => address !== null)
    .map(address => ({ userId, address, optOutToken: createRandomToken(), createdAt: now }));
  const insertedRows = await transaction
    .insertInto('contactAddresses')
    .values(rows)
    .onConflict(conflict => conflict.columns(['userId', 'address']).doNothing())
    .returning('address')
    .execute();
  if (insertedRows.length > 0) {
    await assertWithinDailyLimit(transaction, userId);
  }
}
