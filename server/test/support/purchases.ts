import type { Entitlement } from '../../src/entitlements/schemas.js';
import type { TestUser } from './users.js';

/** Posts a receipt in the format that the dev purchase verifier accepts. */
export function postReceipt(user: TestUser, plan: string, purchasedAt = new Date().toISOString()) {
  return user.api.post<Entitlement>('/entitlement', {
    receipt: JSON.stringify({ plan, purchasedAt }),
  });
}
