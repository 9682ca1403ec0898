import { z } from 'zod';
import type { PurchaseVerifier } from '../src/entitlements/purchase-verifier.js';
import { planSchema } from '../src/entitlements/schemas.js';

const receiptSchema = z.object({
  plan: planSchema.exclude(['free']),
  purchasedAt: z.coerce.date(),
});

/** Accepts the receipts of the app's fake billing service. */
export const devPurchaseVerifier: PurchaseVerifier = {
  verifyReceipt: receipt => {
    try {
      return Promise.resolve({ ...receiptSchema.parse(JSON.parse(receipt)), source: 'dev-store' });
    } catch {
      return Promise.resolve(null);
    }
  },
};
