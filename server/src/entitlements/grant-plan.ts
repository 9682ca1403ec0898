import type { Database } from '../db/database.js';
import type { Plan } from '../db/schema.generated.js';
import { getUser } from '../users/get-user.js';
import { runWithUserLock } from '../users/lock-user.js';
import { computePlanExpiry } from './plan-expiry.js';
import { storeEntitlement, type StoredEntitlement } from './stored-entitlement.js';

/** Replaces the user's plan with one period of `plan` that starts now. `free` revokes a plan. */
export function grantPlan(db: Database, userId: string, plan: Plan): Promise<StoredEntitlement> {
  return runWithUserLock(db, userId, async transaction => {
    const { timeZone } = await getUser(transaction, userId);
    const startedAt = new Date();
    const expiresAt = plan === 'free' ? null : computePlanExpiry(plan, startedAt, timeZone);
    const entitlement = { plan, startedAt, expiresAt, source: 'operator' };
    await storeEntitlement(transaction, userId, entitlement);
    return entitlement;
  });
}
