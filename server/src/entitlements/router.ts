import { Router } from 'express';
import type { Context } from '../context.js';
import { ApiError } from '../http/api-error.js';
import { requireSession } from '../http/sessions.js';
import { applyPurchase } from './apply-purchase.js';
import type { PurchaseVerifier } from './purchase-verifier.js';
import { purchaseInputSchema } from './schemas.js';
import { getEntitlementResponse } from './stored-entitlement.js';

export function createEntitlementRouter(
  { db }: Context,
  verifier: PurchaseVerifier | null,
): Router {
  const router = Router();

  router.get('/entitlement', async (request, response) => {
    const { userId } = await requireSession(db, request);
    response.json(await getEntitlementResponse(db, userId));
  });

  router.post('/entitlement', async (request, response) => {
    const { userId } = await requireSession(db, request);
    const { receipt } = purchaseInputSchema.parse(request.body);
    if (verifier === null) {
      throw new ApiError(409, 'purchases_unavailable', 'Plans can’t be bought in the app yet.');
    }
    const purchase = await verifier.verifyReceipt(receipt, userId);
    if (purchase === null) {
      throw new ApiError(400, 'invalid_receipt', 'The store couldn’t confirm that purchase.');
    }
    await applyPurchase(db, userId, purchase);
    response.json(await getEntitlementResponse(db, userId));
  });

  return router;
}
