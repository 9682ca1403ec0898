import type { AliasableExpression } from 'kysely';
import type { Database } from '../db/database.js';

export interface RollingLimit {
  maxCount: number;
  windowMs: number;
}

/**
 * Returns how long it is until fewer than `maxCount` of `rows` lie in the last `windowMs`, or 0 if
 * that is so already. It counts the rows themselves, so there is no counter that could fail.
 */
export async function getRetryAfterMs(
  db: Database,
  rows: AliasableExpression<{ createdAt: Date }>,
  { maxCount, windowMs }: RollingLimit,
): Promise<number> {
  const windowStartMs = Date.now() - windowMs;
  const oldestCounted = await db
    .selectFrom(rows.as('counted'))
    .select('createdAt')
    .where('createdAt', '>', new Date(windowStartMs))
    .orderBy('createdAt', 'desc')
    .offset(maxCount - 1)
    .limit(1)
    .executeTakeFirst();
  return oldestCounted === undefined ? 0 : oldestCounted.createdAt.getTime() - windowStartMs;
}
