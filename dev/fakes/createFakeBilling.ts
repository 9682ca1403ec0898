import { subDays } from 'date-fns/subDays';
import type { BillingService, Product, ProductId } from '../../src/services/billing/BillingService';

const FAKE_PRODUCTS: Product[] = [
  { id: 'annual', price: 29.99, displayPrice: '£29.99' },
  { id: 'monthly', price: 3.99, displayPrice: '£3.99' },
  { id: 'pass', price: 4.99, displayPrice: '£4.99' },
];

const EXPIRED_PASS_AGE_DAYS = 40;

/**
 * `cancelled` affects purchases. `failed` and `expiredPass` affect purchases and restores.
 * `unavailable` fails like `failed`, and fails `listProducts` too.
 */
export type BillingOutcome = 'purchased' | 'cancelled' | 'failed' | 'expiredPass' | 'unavailable';

export interface FakeBilling extends BillingService {
  setOutcome: (outcome: BillingOutcome) => void;
  getManageSubscriptionCount: () => number;
}

/** The dev server's purchase verifier parses this format. */
function createReceipt(plan: ProductId, purchasedAt: Date): string {
  return JSON.stringify({ plan, purchasedAt: purchasedAt.toISOString() });
}

function createExpiredPassReceipt(): string {
  return createReceipt('pass', subDays(new Date(), EXPIRED_PASS_AGE_DAYS));
}

export function createFakeBilling(): FakeBilling {
  let outcome: BillingOutcome = 'purchased';
  let latestReceipt: string | null = null;
  let manageSubscriptionCount = 0;

  function rejectRequest(): Promise<never> {
    return Promise.reject(new Error(`The fake store's outcome is "${outcome}"`));
  }

  return {
    listProducts: () =>
      outcome === 'unavailable' ? rejectRequest() : Promise.resolve(FAKE_PRODUCTS),
    purchaseProduct: productId => {
      if (outcome === 'failed' || outcome === 'unavailable') {
        return rejectRequest();
      }
      if (outcome === 'cancelled') {
        return Promise.resolve({ status: 'cancelled' });
      }
      latestReceipt =
        outcome === 'expiredPass'
          ? createExpiredPassReceipt()
          : createReceipt(productId, new Date());
      return Promise.resolve({ status: 'purchased', receipt: latestReceipt });
    },
    restorePurchases: () => {
      if (outcome === 'failed' || outcome === 'unavailable') {
        return rejectRequest();
      }
      return Promise.resolve(
        outcome === 'expiredPass' ? createExpiredPassReceipt() : latestReceipt,
      );
    },
    manageSubscription: () => {
      manageSubscriptionCount += 1;
      return Promise.resolve();
    },
    setOutcome: nextOutcome => {
      outcome = nextOutcome;
    },
    getManageSubscriptionCount: () => manageSubscriptionCount,
  };
}
