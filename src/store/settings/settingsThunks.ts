import type { AxiosInstance } from 'axios';
import { createUnreachableError } from '../../api/ApiError';
import * as settingsApi from '../../api/settingsApi';
import type { AlertSettingsUpdate } from '../../api/types';
import { createSerialQueue } from '../../services/createSerialQueue';
import { requirePinWhileActive } from '../pin/requirePin';
import { preferencesChanged } from '../preferences/preferencesSlice';
import type { AppThunk, StoreState } from '../types';
import {
  selectConfirmedSettings,
  selectPendingUpdates,
  settingsReceived,
  updateConfirmed,
  updateQueued,
  updatesRolledBack,
} from './alertSettingsSlice';

/** Concurrent updates could reach the server in the wrong order, so each client has a queue. */
const updateQueues = new WeakMap<AxiosInstance, ReturnType<typeof createSerialQueue>>();

export function refreshSettings(): AppThunk {
  return async (dispatch, getState, { apiClient }) => {
    const previous = selectConfirmedSettings(getState());
    const settings = await settingsApi.getSettings(apiClient);
    // An update that was confirmed meanwhile can be newer than this response.
    if (selectConfirmedSettings(getState()) === previous) {
      dispatch(settingsReceived(settings));
    }
  };
}

function sendUpdate(update: AlertSettingsUpdate): AppThunk {
  return async (dispatch, getState, { apiClient }) => {
    // A failure rolls back the updates behind it too, so that each doesn't wait for a timeout.
    if (!selectPendingUpdates(getState()).includes(update)) {
      throw createUnreachableError();
    }
    try {
      dispatch(updateConfirmed(await settingsApi.updateSettings(apiClient, update)));
    } catch (error) {
      dispatch(updatesRolledBack());
      throw error;
    }
  };
}

/** Applies `update` at once. If the server doesn't confirm it, rolls it back and rejects. */
export function updateSettings(update: AlertSettingsUpdate): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    await dispatch(requirePinWhileActive());
    dispatch(updateQueued(update));
    const enqueueUpdate = updateQueues.get(apiClient) ?? createSerialQueue();
    updateQueues.set(apiClient, enqueueUpdate);
    await enqueueUpdate(() => dispatch(sendUpdate(update)));
  };
}

export function updatePreferences(update: Partial<StoreState['preferences']>): AppThunk {
  return async dispatch => {
    await dispatch(requirePinWhileActive());
    dispatch(preferencesChanged(update));
  };
}
