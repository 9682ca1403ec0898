import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocationFix } from '../../services/location/LocationService';

interface LocationState {
  lastFix: LocationFix | null;
  transient: { batteryPercent: number | null };
}

const initialState: LocationState = { lastFix: null, transient: { batteryPercent: null } };

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    fixReceived: (state, action: PayloadAction<LocationFix>) => {
      state.lastFix = action.payload;
    },
    fixDiscarded: state => {
      state.lastFix = null;
    },
    batteryMeasured: (state, action: PayloadAction<number | null>) => {
      state.transient.batteryPercent = action.payload;
    },
  },
  selectors: {
    selectLastFix: state => state.lastFix,
    selectBatteryPercent: state => state.transient.batteryPercent,
  },
});

export const { fixReceived, fixDiscarded, batteryMeasured } = locationSlice.actions;
export const { selectLastFix, selectBatteryPercent } = locationSlice.selectors;
