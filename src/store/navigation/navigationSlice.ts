import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ScreenRequest } from '../../navigation/types';

interface NavigationState {
  /** Set by code outside React. It waits here until the navigator is mounted. */
  request: ScreenRequest | null;
}

const initialState: NavigationState = { request: null };

export const navigationSlice = createSlice({
  name: 'navigation',
  initialState,
  reducers: {
    screenRequested: (_state, action: PayloadAction<ScreenRequest>) => ({
      request: action.payload,
    }),
    screenRequestHandled: () => initialState,
  },
  selectors: { selectScreenRequest: state => state.request },
});

export const { screenRequested, screenRequestHandled } = navigationSlice.actions;
export const { selectScreenRequest } = navigationSlice.selectors;
