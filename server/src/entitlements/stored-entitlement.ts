import type { Selectable } from 'kysely';
import type { Database } from '../db/database.js';
import type { Entitlements } from '../db/schema.generated.js';
import { getEffectivePlan } from './effective-plan.js';
import { schedulePassReminder } from './pass-reminder.js';
import type { Entitlement } from './schemas.js';

export type StoredEntitlement = Pick<
  Selectable<Entitlements>,
  'plan' | 'startedAt' | 'expiresAt' | 'source'
>;

export function getStoredEntitlement(db: Database, userId: string): Promise<StoredEntitlement> {
  return db
    .selectFrom('entitlements')
    .select(['plan', 'startedAt', 'expiresAt', 'source'])
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
}

export async function storeEntitlement(
  transaction: Database,
  userId: string,
  entitlement: StoredEntitlement,
): Promise<void> {
  await transaction
    .updateTable('entitlements')
    .set({ ...entitlement, isReminderSent: false })
    .where('userId', '=', userId)
    .execute();
  if (entitlement.plan === 'pass' && entitlement.expiresAt !== null) {
    await schedulePassReminder(transaction, userId, entitlement.expiresAt);
  }
}

export async function getEntitlementResponse(db: Database, userId: string): Promise<Entitlement> {
  const stored = await getStoredEntitlement(db, userId);
  const plan = getEffectivePlan(stored, new Date());
  return {
    plan,
    active: plan !== 'free',
    expiresAt: stored.expiresAt?.toISOString() ?? null,
    source: stored.source,
  };
}
