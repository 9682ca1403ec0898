import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { CheckIn, CheckInSchedule } from '../../api/types';
import type { Refusal } from '../outbox/OutboxEntry';
import { entryConfirmed, entryQueued, entryRefused } from '../outbox/outboxSlice';

/** Due times are whole minutes, so a finer clock offset would add only the network's latency. */
const CLOCK_OFFSET_STEP_MS = 60_000;

interface CheckInsState {
  /** The newest check-in that the server has. Unconfirmed ones are in the outbox. */
  latest: CheckIn | null;
  /** Why the last check-in was refused. */
  refusal: Refusal | null;
  schedule: CheckInSchedule | null;
  /** The phone's clock minus the server's. */
  clockOffsetMs: number;
}

const initialState: CheckInsState = {
  latest: null,
  refusal: null,
  schedule: null,
  clockOffsetMs: 0,
};

/** Responses can arrive out of order. */
function isOutdated(checkIn: CheckIn, known: CheckIn): boolean {
  return checkIn.id === known.id
    ? checkIn.state === 'queued'
    : checkIn.checkedInAt < known.checkedInAt;
}

export const checkInsSlice = createSlice({
  name: 'checkIns',
  initialState,
  reducers: {
    checkInReceived: (state, { payload: checkIn }: PayloadAction<CheckIn>) => {
      if (!state.latest || !isOutdated(checkIn, state.latest)) {
        state.latest = checkIn;
      }
    },
    checkInRefused: (state, action: PayloadAction<Refusal>) => {
      state.refusal = action.payload;
    },
    scheduleReceived: (
      state,
      action: PayloadAction<{ schedule: CheckInSchedule; receivedAtMs: number }>,
    ) => {
      const { schedule, receivedAtMs } = action.payload;
      if (!state.schedule || schedule.serverTime >= state.schedule.serverTime) {
        const offsetMs = receivedAtMs - Date.parse(schedule.serverTime);
        state.schedule = schedule;
        state.clockOffsetMs = Math.round(offsetMs / CLOCK_OFFSET_STEP_MS) * CLOCK_OFFSET_STEP_MS;
      }
    },
  },
  extraReducers: builder => {
    builder
      .addCase(entryRefused, (state, { payload }) => {
        if (payload.entry.type === 'checkIn') {
          state.refusal = payload.refusal;
        }
      })
      .addMatcher(isAnyOf(entryQueued, entryConfirmed), (state, { payload }) => {
        if (payload.type === 'checkIn') {
          state.refusal = null;
        }
      });
  },
  selectors: {
    selectConfirmedCheckIn: state => state.latest,
    selectCheckInRefusal: state => state.refusal,
    selectSchedule: state => state.schedule,
    selectClockOffsetMs: state => state.clockOffsetMs,
  },
});

export const { checkInReceived, checkInRefused, scheduleReceived } = checkInsSlice.actions;
export const { selectConfirmedCheckIn, selectCheckInRefusal, selectSchedule, selectClockOffsetMs } =
  checkInsSlice.selectors;
