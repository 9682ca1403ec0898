import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocationFix } from '../../services/location/LocationService';

interface LocationFixState {
  lastFix: LocationFix | null;
  transient: { batteryPercent: number | null };
}

const initialState: LocationFixState = { lastFix: null, transient: { batteryPercent: null } };

export const locationFixSlice = createSlice({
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

export const { fixReceived, fixDiscarded, batteryMeasured } = locationFixSlice.actions;
export const { selectLastFix, selectBatteryPercent } = locationFixSlice.selectors;
