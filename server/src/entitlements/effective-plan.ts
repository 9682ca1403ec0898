import type { Plan } from '../db/schema.generated.js';

/** A paid plan stays stored after `expiresAt`, and counts as `free` from then on. */
export function getEffectivePlan(stored: { plan: Plan; expiresAt: Date | null }, now: Date): Plan {
  return stored.expiresAt === null || now < stored.expiresAt ? stored.plan : 'free';
}
