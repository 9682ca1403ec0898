import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../db/database.js';
import { RateLimitError } from './api-error.js';

export interface RateLimit {
  name: string;
  maxCount: number;
  durationSec: number;
  /** Names the limit to the user. The error adds how long to wait. */
  message: string;
}

/** The stored key is `subject:name`, so that one prefix finds all of a user's counters. */
function createLimiter(pool: Pool, limit: RateLimit, subject: string): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: subject,
    points: limit.maxCount,
    duration: limit.durationSec,
  });
}

/**
 * Counts one use of `limit`, and throws a `RateLimitError` beyond it. `subject` starts with the
 * user's id, or is a hash where there is no user. Call it outside a transaction.
 */
export async function consumeRateLimit(
  pool: Pool,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  try {
    await createLimiter(pool, limit, subject).consume(limit.name);
  } catch (error) {
    throw error instanceof RateLimiterRes
      ? new RateLimitError(limit.message, error.msBeforeNext)
      : error;
  }
}

export async function resetRateLimit(pool: Pool, limit: RateLimit, subject: string): Promise<void> {
  await createLimiter(pool, limit, subject).delete(limit.name);
}

export async function deleteUserRateLimits(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('rateLimits').where('key', 'like', `${userId}:%`).execute();
}
