import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AlertSettings, AlertSettingsUpdate } from '../../api/types';

interface AlertSettingsState {
  /** The server's latest response, or null before the first. */
  confirmed: AlertSettings | null;
  /** Oldest first. */
  transient: { pendingUpdates: AlertSettingsUpdate[] };
}

const initialState: AlertSettingsState = { confirmed: null, transient: { pendingUpdates: [] } };

function applyUpdate(settings: AlertSettings, update: AlertSettingsUpdate): AlertSettings {
  return { ...settings, ...update };
}

const selectWithPendingUpdates = createSelector(
  [
    (state: AlertSettingsState) => state.confirmed,
    (state: AlertSettingsState) => state.transient.pendingUpdates,
  ],
  (confirmed, pendingUpdates) => confirmed && pendingUpdates.reduce(applyUpdate, confirmed),
);

export const alertSettingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsReceived: (state, action: PayloadAction<AlertSettings>) => {
      state.confirmed = action.payload;
    },
    updateQueued: (state, action: PayloadAction<AlertSettingsUpdate>) => {
      state.transient.pendingUpdates.push(action.payload);
    },
    updateConfirmed: (state, action: PayloadAction<AlertSettings>) => {
      state.confirmed = action.payload;
      state.transient.pendingUpdates.shift();
    },
    updatesRolledBack: state => {
      state.transient.pendingUpdates = [];
    },
  },
  selectors: {
    selectSettings: selectWithPendingUpdates,
    selectConfirmedSettings: state => state.confirmed,
    selectPendingUpdates: state => state.transient.pendingUpdates,
    selectIsAutodialOn: state => selectWithPendingUpdates(state)?.autodial ?? false,
    selectAreLiveUpdatesOn: state => selectWithPendingUpdates(state)?.liveUpdates ?? true,
    selectIsPhotoIncluded: state => selectWithPendingUpdates(state)?.includePhoto ?? true,
  },
});

export const { settingsReceived, updateQueued, updateConfirmed, updatesRolledBack } =
  alertSettingsSlice.actions;
export const {
  selectSettings,
  selectConfirmedSettings,
  selectPendingUpdates,
  selectIsAutodialOn,
  selectAreLiveUpdatesOn,
  selectIsPhotoIncluded,
} = alertSettingsSlice.selectors;
