import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ThemePreference } from '../../theme';

/** Choices that belong to this phone, and not to the account. */
interface PreferencesState {
  theme: ThemePreference;
  isDiscreetModeOn: boolean;
}

const initialState: PreferencesState = { theme: 'system', isDiscreetModeOn: false };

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
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectThemePreference, selectIsDiscreetModeOn } = preferencesSlice.selectors;
