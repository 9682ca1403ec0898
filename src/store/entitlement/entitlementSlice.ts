import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Entitlement } from '../../api/types';

interface EntitlementState {
  /** Null until the first response. */
  current: Entitlement | null;
  /** The receipt of a purchase that the server has not seen yet. */
  unsentReceipt: string | null;
}

const initialState: EntitlementState = { current: null, unsentReceipt: null };

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementReceived: (state, action: PayloadAction<Entitlement>) => {
      state.current = action.payload;
    },
    planExpired: state => {
      if (state.current) {
        state.current.plan = 'free';
        state.current.active = false;
      }
    },
    receiptQueued: (state, action: PayloadAction<string>) => {
      state.unsentReceipt = action.payload;
    },
    receiptRemoved: (state, action: PayloadAction<string>) => {
      if (state.unsentReceipt === action.payload) {
        state.unsentReceipt = null;
      }
    },
  },
  selectors: {
    selectEntitlement: state => state.current,
    selectPlan: state => state.current?.plan ?? 'free',
    selectUnsentReceipt: state => state.unsentReceipt,
    /** The cached plan is a paid one, although its expiry has passed on the phone's clock. */
    selectIsPlanOutdated: ({ current }, nowMs: number) =>
      current?.active === true &&
      current.expiresAt !== null &&
      Date.parse(current.expiresAt) <= nowMs,
  },
});

export const { entitlementReceived, planExpired, receiptQueued, receiptRemoved } =
  entitlementSlice.actions;
export const { selectEntitlement, selectPlan, selectUnsentReceipt, selectIsPlanOutdated } =
  entitlementSlice.selectors;
