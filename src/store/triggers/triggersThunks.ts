import { ignoreNotFoundError } from '../../api/ApiError';
import * as triggerDevicesApi from '../../api/triggerDevicesApi';
import type { TriggerDeviceInput } from '../../api/types';
import { waitForDuration } from '../../utils/waitForDuration';
import { requirePinWhileActive } from '../pin/requirePin';
import { preferencesChanged, selectPairedDeviceIds } from '../preferences/preferencesSlice';
import type { AppThunk } from '../types';
import {
  buttonsReported,
  deviceRemoved,
  deviceSaved,
  devicesReceived,
  selectDeviceRevision,
} from './triggersSlice';

/** A new button is armed after this long, so that the pairing press can't bounce into an alert. */
const ARMING_DELAY_MS = 2_000;

export function refreshTriggerDevices(): AppThunk {
  return async (dispatch, getState, { apiClient }) => {
    const revision = selectDeviceRevision(getState());
    const devices = await triggerDevicesApi.listTriggerDevices(apiClient);
    if (selectDeviceRevision(getState()) === revision) {
      dispatch(devicesReceived(devices));
    }
  };
}

/** Resolves when a press of the button raises an alert. */
export function pairButton(input: TriggerDeviceInput): AppThunk {
  return async (dispatch, getState, { apiClient }) => {
    await dispatch(requirePinWhileActive());
    const device = await triggerDevicesApi.createTriggerDevice(apiClient, input);
    await waitForDuration(ARMING_DELAY_MS);
    dispatch(deviceSaved(device));
    dispatch(buttonsReported(Date.now()));
    const pairedDeviceIds = [...selectPairedDeviceIds(getState()), device.id];
    dispatch(preferencesChanged({ pairedDeviceIds }));
  };
}

export function renameButton(id: string, name: string): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    await dispatch(requirePinWhileActive());
    dispatch(deviceSaved(await triggerDevicesApi.updateTriggerDevice(apiClient, id, { name })));
  };
}

export function removeButton(id: string): AppThunk {
  return async (dispatch, getState, { apiClient }) => {
    await dispatch(requirePinWhileActive());
    await triggerDevicesApi.deleteTriggerDevice(apiClient, id).catch(ignoreNotFoundError);
    dispatch(deviceRemoved(id));
    const pairedDeviceIds = selectPairedDeviceIds(getState()).filter(pairedId => pairedId !== id);
    dispatch(preferencesChanged({ pairedDeviceIds }));
  };
}

export function setEarphoneTrigger(isOn: boolean): AppThunk {
  return async dispatch => {
    await dispatch(requirePinWhileActive());
    dispatch(preferencesChanged({ isEarphoneOn: isOn }));
  };
}
