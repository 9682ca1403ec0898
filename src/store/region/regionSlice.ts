import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Region } from '../../utils/region/regionChange';

interface RegionState {
  /** Where the phone was when the emergency number was last known to be right. */
  confirmed: Region | null;
  detected: Region | null;
  /** Overrides the profile's number until the server has it, since travellers are often offline. */
  localEmergencyNumber: string | null;
}

const initialState: RegionState = { confirmed: null, detected: null, localEmergencyNumber: null };

export const regionSlice = createSlice({
  name: 'region',
  initialState,
  reducers: {
    regionDetected: (state, { payload }: PayloadAction<{ phone: Region; profile: Region }>) => {
      state.confirmed ??= payload.profile;
      state.detected = {
        countryCode: payload.phone.countryCode ?? state.confirmed.countryCode,
        timeZone: payload.phone.timeZone,
      };
    },
    regionConfirmed: state => {
      state.confirmed = state.detected;
    },
    localEmergencyNumberChanged: (state, action: PayloadAction<string | null>) => {
      state.localEmergencyNumber = action.payload;
    },
  },
});

export const { regionDetected, regionConfirmed, localEmergencyNumberChanged } = regionSlice.actions;
