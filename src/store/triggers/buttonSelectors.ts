import { createSelector } from '@reduxjs/toolkit';
import { selectPairedDeviceIds } from '../preferences/preferencesSlice';
import type { StoreState } from '../types';
import { createPairedButton } from './PairedButton';
import { selectTriggerDevices } from './triggersSlice';

export const selectPairedButtons = createSelector(
  [
    selectTriggerDevices,
    selectPairedDeviceIds,
    (state: StoreState) => state.triggers.observationsById,
    (state: StoreState) => state.triggers.transient.connectionsById,
  ],
  (devices, pairedIds, observations, connections) =>
    devices
      .filter(device => pairedIds.includes(device.id))
      .map(device => createPairedButton(device, observations[device.id], connections[device.id])),
);

/** This phone never connects to these: a button accepts one connection at a time. */
export const selectOtherPhoneDevices = createSelector(
  [selectTriggerDevices, selectPairedDeviceIds],
  (devices, pairedIds) => devices.filter(device => !pairedIds.includes(device.id)),
);

export const selectConnectedButtons = createSelector([selectPairedButtons], buttons =>
  buttons.filter(button => button.connection === 'connected'),
);

export function selectHasPairedButton(state: StoreState): boolean {
  return selectPairedButtons(state).length > 0;
}
