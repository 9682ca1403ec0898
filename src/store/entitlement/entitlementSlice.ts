import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Entitlement } from '../../api/types';

interface EntitlementState {
  /** Null until the first response. */
  current: Entitlement | null;
}

const initialState: EntitlementState = { current: null };

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementReceived: (state, action: PayloadAction<Entitlement>) => {
      state.current = action.payload;
    },
  },
  selectors: {
    selectEntitlement: state => state.current,
    selectPlan: state => state.current?.plan ?? 'free',
  },
});

export const { entitlementReceived } = entitlementSlice.actions;
export const { selectEntitlement, selectPlan } = entitlementSlice.selectors;
