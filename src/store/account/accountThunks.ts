import * as accountApi from '../../api/accountApi';
import type { PasswordChange } from '../../api/types';
import { flushOutbox } from '../outbox/outboxThunks';
import { requirePinWhileActive } from '../pin/requirePin';
import { selectUser, userReceived } from '../session/sessionSlice';
import { clearSession } from '../session/sessionThunks';
import type { AppThunk } from '../types';
import { selectHasAlertToEnd } from './accountSelectors';

export function changePassword(change: PasswordChange): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    await dispatch(requirePinWhileActive());
    await accountApi.changePassword(apiClient, change);
  };
}

export function signOutOtherDevices(): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    await dispatch(requirePinWhileActive());
    await accountApi.signOutOtherDevices(apiClient);
  };
}

/** After `pending`, `watchAccountDeletion` clears the phone once the account is gone. */
export function deleteAccount(password: string): AppThunk<Promise<'deleted' | 'pending'>> {
  return async (dispatch, getState, { apiClient }) => {
    await dispatch(requirePinWhileActive());
    // A queued alert could not be sent afterwards.
    await dispatch(flushOutbox());
    await accountApi.deleteAccount(apiClient, password);

    const user = selectUser(getState());
    if (user && selectHasAlertToEnd(getState())) {
      dispatch(userReceived({ ...user, isDeletionPending: true }));
      return 'pending';
    }
    await dispatch(clearSession());
    return 'deleted';
  };
}
