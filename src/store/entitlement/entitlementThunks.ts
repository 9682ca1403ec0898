import * as entitlementApi from '../../api/entitlementApi';
import type { AppThunk } from '../types';
import { entitlementReceived } from './entitlementSlice';

export function refreshEntitlement(): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    dispatch(entitlementReceived(await entitlementApi.getEntitlement(apiClient)));
  };
}
