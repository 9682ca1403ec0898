import { millisecondsInDay } from 'date-fns/constants';
import type { Database } from '../db/database.js';
import { createRandomToken } from '../db/random-token.js';
import { RateLimitError } from '../http/api-error.js';

const MAX_NEW_ADDRESSES_PER_DAY = 60;

async function enforceDailyLimit(transaction: Database, userId: string, now: Date): Promise<void> {
  const windowStart = new Date(now.getTime() - millisecondsInDay);
  const firstExcessAddress = await transaction
    .selectFrom('contactAddresses')
    .select('createdAt')
    .where('userId', '=', userId)
    .where('createdAt', '>', windowStart)
    .orderBy('createdAt', 'desc')
    .offset(MAX_NEW_ADDRESSES_PER_DAY)
    .executeTakeFirst();
  if (firstExcessAddress !== undefined) {
    throw new RateLimitError(
      `You can add ${MAX_NEW_ADDRESSES_PER_DAY} new phone numbers and email addresses a day.`,
      firstExcessAddress.createdAt.getTime() - windowStart.getTime(),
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
    await enforceDailyLimit(transaction, userId, now);
  }
}
