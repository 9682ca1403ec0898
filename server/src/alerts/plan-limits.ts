import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { Database } from '../db/database.js';
import type { AlertReason } from '../db/schema.generated.js';
import { getEffectivePlan } from '../entitlements/effective-plan.js';
import { getStoredEntitlement } from '../entitlements/stored-entitlement.js';
import { RateLimitError } from '../http/api-error.js';
import { getRetryAfterMs, type RollingLimit } from '../http/rolling-limit.js';

interface AlertLimit extends RollingLimit {
  message: string;
}

const FREE_PLAN_LIMIT: AlertLimit = {
  maxCount: 30,
  windowMs: millisecondsInHour,
  message: 'The free plan sends up to 30 alerts an hour.',
};

const TEST_ALERT_LIMIT: AlertLimit = {
  maxCount: 5,
  windowMs: millisecondsInDay,
  message: 'You can send up to 5 test alerts a day.',
};

export async function isOnFreePlan(db: Database, userId: string): Promise<boolean> {
  return getEffectivePlan(await getStoredEntitlement(db, userId), new Date()) === 'free';
}

/** Throws a `RateLimitError` if the user may not raise another alert. Deleted alerts count too. */
export async function assertWithinAlertLimit(
  db: Database,
  userId: string,
  reason: AlertReason,
): Promise<void> {
  const isTest = reason === 'test';
  const limit = isTest ? TEST_ALERT_LIMIT : FREE_PLAN_LIMIT;
  const countedAlerts = db
    .selectFrom('alerts')
    .select('createdAt')
    .where('userId', '=', userId)
    .where('reason', isTest ? '=' : '!=', 'test')
    .where(builder => builder('dispatchedAt', 'is not', null).or('resolvedAt', 'is', null));
  const retryAfterMs = await getRetryAfterMs(db, countedAlerts, limit);
  if (retryAfterMs > 0 && (isTest || (await isOnFreePlan(db, userId)))) {
    throw new RateLimitError(limit.message, retryAfterMs);
  }
}
