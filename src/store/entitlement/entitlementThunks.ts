import { ApiError } from '../../api/ApiError';
import * as entitlementApi from '../../api/entitlementApi';
import type { AppThunk } from '../types';
import {
  entitlementReceived,
  planExpired,
  receiptRemoved,
  selectEntitlement,
  selectIsPlanOutdated,
  selectUnsentReceipt,
} from './entitlementSlice';

/** Leaves `receipt` queued if a later attempt can succeed. */
export function sendReceipt(receipt: string): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    try {
      dispatch(entitlementReceived(await entitlementApi.submitReceipt(apiClient, receipt)));
      dispatch(receiptRemoved(receipt));
    } catch (error) {
      if (error instanceof ApiError && !error.isRetryable) {
        dispatch(receiptRemoved(receipt));
      }
      throw error;
    }
  };
}

function fetchEntitlement(): AppThunk {
  return async (dispatch, getState, { apiClient }) => {
    const previous = selectEntitlement(getState());
    const entitlement = await entitlementApi.getEntitlement(apiClient);
    // A purchase that was confirmed meanwhile can be newer than this response.
    if (selectEntitlement(getState()) === previous) {
      dispatch(entitlementReceived(entitlement));
    }
  };
}

/** Sends the queued receipt, if there is one. Offline, the phone's clock decides the expiry. */
export function refreshEntitlement(): AppThunk {
  return async (dispatch, getState) => {
    const receipt = selectUnsentReceipt(getState());
    try {
      await dispatch(receipt === null ? fetchEntitlement() : sendReceipt(receipt));
    } catch (error) {
      if (selectIsPlanOutdated(getState(), Date.now())) {
        dispatch(planExpired());
      }
      throw error;
    }
  };
}
