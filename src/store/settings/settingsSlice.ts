import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AlertSettings } from '../../api/types';

interface SettingsState {
  /** Null until the first response. */
  values: AlertSettings | null;
}

const initialState: SettingsState = { values: null };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsReceived: (state, action: PayloadAction<AlertSettings>) => {
      state.values = action.payload;
    },
  },
  selectors: {
    selectSettings: state => state.values,
    selectIsAutodialOn: state => state.values?.autodial ?? false,
    selectAreLiveUpdatesOn: state => state.values?.liveUpdates ?? true,
  },
});

export const { settingsReceived } = settingsSlice.actions;
export const { selectSettings, selectIsAutodialOn, selectAreLiveUpdatesOn } =
  settingsSlice.selectors;
