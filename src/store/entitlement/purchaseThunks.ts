import { ApiError } from '../../api/ApiError';
import type { BillingService, ProductId } from '../../services/billing/BillingService';
import type { AppThunk } from '../types';
import { receiptQueued, selectPlan } from './entitlementSlice';
import { sendReceipt } from './entitlementThunks';

/** `queued`: the store has charged the user, and the server can't be reached yet. */
export type PurchaseOutcome =
  | 'activated'
  | 'queued'
  | 'expired'
  | 'cancelled'
  | 'purchaseFailed'
  | 'restoreFailed'
  | 'nothingToRestore';

/** Rejects if the server refuses `receipt`. */
function redeemReceipt(receipt: string): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, getState, { flushState }) => {
    dispatch(receiptQueued(receipt));
    await flushState();
    try {
      await dispatch(sendReceipt(receipt));
    } catch (error) {
      if (error instanceof ApiError && error.isRetryable) {
        return 'queued';
      }
      throw error;
    }
    return selectPlan(getState()) === 'free' ? 'expired' : 'activated';
  };
}

export function purchasePlan(
  billing: BillingService,
  productId: ProductId,
): AppThunk<Promise<PurchaseOutcome>> {
  return dispatch =>
    billing.purchaseProduct(productId).then(
      result =>
        result.status === 'purchased' ? dispatch(redeemReceipt(result.receipt)) : 'cancelled',
      () => 'purchaseFailed',
    );
}

export function restorePlan(billing: BillingService): AppThunk<Promise<PurchaseOutcome>> {
  return dispatch =>
    billing.restorePurchases().then(
      receipt => (receipt === null ? 'nothingToRestore' : dispatch(redeemReceipt(receipt))),
      () => 'restoreFailed',
    );
}
