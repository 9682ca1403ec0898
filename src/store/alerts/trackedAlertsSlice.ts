import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Alert } from '../../api/types';
import { entryQueued, entryRefused, outboxRestored } from '../outbox/outboxSlice';
import {
  applyDeadlines,
  applyQueuedEntry,
  applyRefusal,
  applyResponse,
  reconcileWithOutbox,
  type TrackedAlertsState,
} from './alertTransitions';
import { getAlertPhase } from './TrackedAlert';

interface ReceivedAlert {
  alert: Alert;
  receivedAtMs: number;
}

const initialState: TrackedAlertsState = { byId: {}, transient: { dialerRequestedAtMs: null } };

export const trackedAlertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    alertReceived: {
      prepare: (alert: Alert) => ({ payload: { alert, receivedAtMs: Date.now() } }),
      reducer: (state, { payload }: PayloadAction<ReceivedAlert>) => {
        applyResponse(state, payload.alert, payload.receivedAtMs);
      },
    },
    /** The server answers a duplicate trigger with the active alert, which replaces the request's. */
    alertConfirmed: (state, { payload }: PayloadAction<ReceivedAlert & { requestId: string }>) => {
      if (payload.requestId !== payload.alert.id) {
        delete state.byId[payload.requestId];
      }
      applyResponse(state, payload.alert, payload.receivedAtMs);
    },
    alertRemoved: (state, action: PayloadAction<string>) => {
      delete state.byId[action.payload];
    },
    endedAlertsRemoved: state => {
      for (const alert of Object.values(state.byId)) {
        if (getAlertPhase(alert) === 'ended') {
          delete state.byId[alert.id];
        }
      }
    },
    alertDeadlineReached: (state, action: PayloadAction<number>) => {
      Object.values(state.byId).forEach(alert => applyDeadlines(alert, action.payload));
    },
    dialerRequested: (state, action: PayloadAction<number>) => {
      state.transient.dialerRequestedAtMs = action.payload;
    },
    dialerOpened: state => {
      state.transient.dialerRequestedAtMs = null;
      for (const alert of Object.values(state.byId)) {
        alert.hasOpenedDialer ||= !alert.isCancelWindowOpen;
      }
    },
    composerOpened: state => {
      for (const alert of Object.values(state.byId)) {
        alert.hasOpenedComposer ||= !alert.isCancelWindowOpen;
      }
    },
    /** A dismissed alert is kept until the next dismissal, so that a late response can't revive it. */
    alertsDismissed: (state, { payload: ids }: PayloadAction<string[]>) => {
      for (const alert of Object.values(state.byId)) {
        if (ids.includes(alert.id)) {
          alert.isDismissed = true;
        } else if (alert.isDismissed && getAlertPhase(alert) === 'ended') {
          delete state.byId[alert.id];
        }
      }
    },
  },
  extraReducers: builder => {
    builder
      .addCase(entryQueued, (state, { payload }) => applyQueuedEntry(state, payload))
      .addCase(entryRefused, (state, { payload }) =>
        applyRefusal(state, payload.entry, payload.refusal),
      )
      .addCase(outboxRestored, (state, { payload }) => reconcileWithOutbox(state, payload));
  },
});

export const {
  alertReceived,
  alertConfirmed,
  alertRemoved,
  endedAlertsRemoved,
  alertDeadlineReached,
  dialerRequested,
  dialerOpened,
  composerOpened,
  alertsDismissed,
} = trackedAlertsSlice.actions;
