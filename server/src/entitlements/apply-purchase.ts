import type { Database } from '../db/database.js';
import { getUser } from '../users/get-user.js';
import { runWithUserLock } from '../users/lock-user.js';
import { getEffectivePlan } from './effective-plan.js';
import { computePlanExpiry } from './plan-expiry.js';
import type { VerifiedPurchase } from './purchase-verifier.js';
import { getStoredEntitlement, storeEntitlement } from './stored-entitlement.js';

/** Grants the purchased period, unless it is the stored one or the stored plan outlasts it. */
export function applyPurchase(
  db: Database,
  userId: string,
  { plan, purchasedAt, source }: VerifiedPurchase,
): Promise<void> {
  return runWithUserLock(db, userId, async transaction => {
    const { timeZone } = await getUser(transaction, userId);
    const stored = await getStoredEntitlement(transaction, userId);
    const expiresAt = computePlanExpiry(plan, purchasedAt, timeZone);

    const isReplay = stored.plan === plan && stored.startedAt?.getTime() === purchasedAt.getTime();
    const isOutlasted = getEffectivePlan(stored, expiresAt) !== 'free';
    if (!isReplay && !isOutlasted) {
      await storeEntitlement(transaction, userId, {
        plan,
        startedAt: purchasedAt,
        expiresAt,
        source,
      });
    }
  });
}
