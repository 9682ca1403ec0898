import type { Database } from '../db/database.js';
import type { AlertReason } from '../db/schema.generated.js';
import { getEffectivePlan } from '../entitlements/effective-plan.js';
import { getStoredEntitlement } from '../entitlements/stored-entitlement.js';
import { RateLimitError } from '../http/api-error.js';

interface AlertLimit {
  maxCount: number;
  windowMs: number;
  message: string;
}

const FREE_PLAN_LIMIT: AlertLimit = {
  maxCount: 30,
  windowMs: 60 * 60 * 1000,
  message: 'The free plan sends up to 30 alerts an hour.',
};

const TEST_ALERT_LIMIT: AlertLimit = {
  maxCount: 5,
  windowMs: 24 * 60 * 60 * 1000,
  message: 'You can send up to 5 test alerts a day.',
};

export async function isOnFreePlan(db: Database, userId: string): Promise<boolean> {
  return getEffectivePlan(await getStoredEntitlement(db, userId), new Date()) === 'free';
}

/**
 * Throws a `RateLimitError` if the user may not raise another alert for `reason`. It counts the
 * alerts themselves, deleted ones too, so there is no separate counter that could fail.
 */
export async function assertWithinAlertLimit(
  db: Database,
  userId: string,
  reason: AlertReason,
): Promise<void> {
  const isTest = reason === 'test';
  const limit = isTest ? TEST_ALERT_LIMIT : FREE_PLAN_LIMIT;
  const windowStartMs = Date.now() - limit.windowMs;
  const oldestCounted = await db
    .selectFrom('alerts')
    .select('createdAt')
    .where('userId', '=', userId)
    .where('createdAt', '>', new Date(windowStartMs))
    .where('reason', isTest ? '=' : '!=', 'test')
    .where(eb => eb('dispatchedAt', 'is not', null).or('resolvedAt', 'is', null))
    .orderBy('createdAt', 'desc')
    .offset(limit.maxCount - 1)
    .limit(1)
    .executeTakeFirst();
  if (oldestCounted !== undefined && (isTest || (await isOnFreePlan(db, userId)))) {
    throw new RateLimitError(limit.message, oldestCounted.createdAt.getTime() - windowStartMs);
  }
}
