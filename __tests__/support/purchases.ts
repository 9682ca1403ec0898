import { addMonths } from 'date-fns/addMonths';
import type { ProductId } from '../../src/services/billing/BillingService';
import { createEntitlement } from './fixtures';
import { parseBody } from './mockRequests';
import type { TestApplication } from './startApplication';

export function createPaidEntitlement(plan: ProductId, expiresAt: string) {
  return createEntitlement({ plan, active: true, expiresAt, source: 'store' });
}

/** Accepts the receipts of the fake store. */
export function mockPurchaseRoute({ api, server }: TestApplication) {
  api.onPost('/entitlement').reply(config => {
    const { receipt } = parseBody<{ receipt: string }>(config);
    const { plan, purchasedAt } = JSON.parse(receipt) as { plan: ProductId; purchasedAt: string };
    const expiry = addMonths(purchasedAt, plan === 'annual' ? 12 : 1);
    server.entitlement =
      expiry > new Date()
        ? createPaidEntitlement(plan, expiry.toISOString())
        : createEntitlement({ expiresAt: expiry.toISOString() });
    return [200, server.entitlement];
  });
}
