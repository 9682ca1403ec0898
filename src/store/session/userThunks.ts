import type { UserUpdate } from '../../api/types';
import * as userApi from '../../api/userApi';
import { requirePinWhileActive } from '../pin/requirePin';
import type { AppThunk } from '../types';
import { userReceived } from './sessionSlice';

export function refreshUser(): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    dispatch(userReceived(await userApi.getUser(apiClient)));
  };
}

export function updateUser(update: UserUpdate): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    await dispatch(requirePinWhileActive());
    dispatch(userReceived(await userApi.updateUser(apiClient, update)));
  };
}
