import * as settingsApi from '../../api/settingsApi';
import type { AlertSettingsUpdate } from '../../api/types';
import { requirePinWhileActive } from '../pin/requirePin';
import type { AppThunk } from '../types';
import { settingsReceived } from './settingsSlice';

export function refreshSettings(): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    dispatch(settingsReceived(await settingsApi.getSettings(apiClient)));
  };
}

export function updateSettings(update: AlertSettingsUpdate): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    await dispatch(requirePinWhileActive());
    dispatch(settingsReceived(await settingsApi.updateSettings(apiClient, update)));
  };
}
