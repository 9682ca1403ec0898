import type { Plan } from '../db/schema.generated.js';

export interface VerifiedPurchase {
  plan: Exclude<Plan, 'free'>;
  /** The start of the paid period: the purchase, or the latest renewal. */
  purchasedAt: Date;
  /** The store's name. */
  source: string;
}

export interface PurchaseVerifier {
  /** Resolves with null if the store does not confirm `receipt` as a purchase by `userId`. */
  verifyReceipt: (receipt: string, userId: string) => Promise<VerifiedPurchase | null>;
}
