import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ThemePreference } from '../../theme';

/** Choices that belong to this phone, and not to the account. */
interface PreferencesState {
  theme: ThemePreference;
  isDiscreetModeOn: boolean;
  isEarphoneOn: boolean;
  /** The trigger devices that were paired on this phone. They work again after a sign-in. */
  pairedDeviceIds: string[];
}

const initialState: PreferencesState = {
  theme: 'system',
  isDiscreetModeOn: false,
  isEarphoneOn: false,
  pairedDeviceIds: [],
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<PreferencesState>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  selectors: {
    selectThemePreference: state => state.theme,
    selectIsDiscreetModeOn: state => state.isDiscreetModeOn,
    selectIsEarphoneOn: state => state.isEarphoneOn,
    selectPairedDeviceIds: state => state.pairedDeviceIds,
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const {
  selectThemePreference,
  selectIsDiscreetModeOn,
  selectIsEarphoneOn,
  selectPairedDeviceIds,
} = preferencesSlice.selectors;
