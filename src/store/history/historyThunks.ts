import * as alertsApi from '../../api/alertsApi';
import { ignoreNotFoundError } from '../../api/ApiError';
import { alertRemoved, endedAlertsRemoved } from '../alerts/trackedAlertsSlice';
import { requirePinWhileActive } from '../pin/requirePin';
import type { AppThunk } from '../types';
import {
  firstPageReceived,
  laterPageReceived,
  selectHistoryRevision,
  selectNextCursor,
} from './historySlice';

export function refreshHistory(): AppThunk {
  return async (dispatch, getState, { apiClient }) => {
    const requestedAtMs = Date.now();
    const revision = selectHistoryRevision(getState());
    const page = await alertsApi.listAlerts(apiClient);
    if (selectHistoryRevision(getState()) === revision) {
      dispatch(firstPageReceived({ page, requestedAtMs }));
    } else {
      await dispatch(refreshHistory());
    }
  };
}

export function loadNextHistoryPage(): AppThunk {
  return async (dispatch, getState, { apiClient }) => {
    const cursor = selectNextCursor(getState());
    if (cursor !== null) {
      dispatch(laterPageReceived({ page: await alertsApi.listAlerts(apiClient, cursor), cursor }));
    }
  };
}

export function deleteAlert(id: string): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    await dispatch(requirePinWhileActive());
    await alertsApi.deleteAlert(apiClient, id).catch(ignoreNotFoundError);
    dispatch(alertRemoved(id));
  };
}

export function deleteEndedAlerts(): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    await dispatch(requirePinWhileActive());
    await alertsApi.deleteEndedAlerts(apiClient);
    dispatch(endedAlertsRemoved());
  };
}
