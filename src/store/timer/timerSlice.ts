import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { alertReceived } from '../alerts/trackedAlertsSlice';
import { entryConfirmed, entryQueued, entryRefused, outboxRestored } from '../outbox/outboxSlice';
import type { StoreState } from '../types';
import {
  applyQueuedEntry,
  applyResponse,
  endTimer,
  type TimerResponse,
  type TimerState,
} from './timerTransitions';

const initialState: TimerState = { confirmed: null, endedIds: [], notice: null };

export const timerSlice = createSlice({
  name: 'timer',
  initialState,
  reducers: {
    timerReceived: (state, action: PayloadAction<TimerResponse>) =>
      applyResponse(state, action.payload),
    timerEnded: (state, action: PayloadAction<string>) => endTimer(state, action.payload),
    lateCancelConfirmed: (state, action: PayloadAction<string>) => {
      state.notice = { type: 'lateCancel', id: action.payload };
    },
    timerNoticeDismissed: state => {
      state.notice = null;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(entryQueued, (state, { payload }) => applyQueuedEntry(state, payload))
      .addCase(outboxRestored, (state, { payload }) =>
        payload.forEach(entry => applyQueuedEntry(state, entry)),
      )
      .addCase(entryConfirmed, (state, { payload: entry }) => {
        if (state.notice?.type === 'delayed' && state.notice.id === entry.id) {
          state.notice = null;
        }
      })
      .addCase(entryRefused, (state, { payload: { entry, refusal } }) => {
        if (entry.type === 'timer') {
          const { id, durationSec, note } = entry;
          state.notice = refusal.isRetryable
            ? { type: 'delayed', id, message: refusal.message }
            : { type: 'refused', id, message: refusal.message, durationSec, note };
        }
      })
      .addCase(alertReceived, (state, { payload: { alert } }) => {
        if (alert.reason === 'timer') {
          endTimer(state, alert.id);
        }
      });
  },
  selectors: { selectTimerNotice: state => state.notice },
});

export const { timerReceived, timerEnded, lateCancelConfirmed, timerNoticeDismissed } =
  timerSlice.actions;
export const { selectTimerNotice } = timerSlice.selectors;

/** True while a timer can still raise an alert, which includes an unconfirmed start or cancel. */
export function selectIsTimerRunning({ timer, outbox }: StoreState): boolean {
  return (
    timer.confirmed !== null ||
    outbox.entries.some(({ type, id }) => type === 'timer' && !timer.endedIds.includes(id))
  );
}
