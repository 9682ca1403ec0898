import { createSelector } from '@reduxjs/toolkit';
import type { TimerRequest } from '../outbox/OutboxEntry';
import { selectOutboxEntries } from '../outbox/outboxSlice';
import type { StoreState } from '../types';
import type { ConfirmedTimer } from './timerTransitions';

/** A timer with the user's unconfirmed request applied. */
export interface TrackedTimer extends ConfirmedTimer {
  /** What the server has yet to confirm, apart from a cancel. */
  status: 'starting' | 'extending' | 'confirmed';
  /** When contacts are alerted if no further request reaches the server. */
  alertsAtMs: number;
}

export function getTimerEndMs(timer: Pick<ConfirmedTimer, 'startedAtMs' | 'durationSec'>): number {
  return timer.startedAtMs + timer.durationSec * 1000;
}

function trackConfirmedTimer(confirmed: ConfirmedTimer): TrackedTimer {
  return { ...confirmed, status: 'confirmed', alertsAtMs: getTimerEndMs(confirmed) };
}

function trackRequest(request: TimerRequest, confirmed: ConfirmedTimer | null): TrackedTimer {
  const { id, startedAtMs, durationSec, note } = request;
  if (confirmed?.id !== id) {
    const alertsAtMs = getTimerEndMs(request);
    return { id, startedAtMs, durationSec, note, isLocal: true, status: 'starting', alertsAtMs };
  }
  return durationSec > confirmed.durationSec
    ? { ...trackConfirmedTimer(confirmed), durationSec, isLocal: true, status: 'extending' }
    : trackConfirmedTimer(confirmed);
}

export function selectConfirmedTimer(state: StoreState): ConfirmedTimer | null {
  return state.timer.confirmed;
}

export function selectEndedTimerIds(state: StoreState): string[] {
  return state.timer.endedIds;
}

const selectTimerRequests = createSelector(
  [selectOutboxEntries, selectEndedTimerIds],
  (entries, endedIds) =>
    entries.filter(entry => entry.type === 'timer').filter(({ id }) => !endedIds.includes(id)),
);

/** The timer that is counting down. Null from the moment that the user cancels it. */
export const selectRunningTimer = createSelector(
  [selectConfirmedTimer, selectTimerRequests],
  (confirmed, requests): TrackedTimer | null => {
    const request = requests.find(({ state }) => state === 'running');
    if (request) {
      return trackRequest(request, confirmed);
    }
    const isCancelQueued = requests.some(({ id }) => id === confirmed?.id);
    return confirmed && !isCancelQueued ? trackConfirmedTimer(confirmed) : null;
  },
);

/** The timer whose cancel the server has not confirmed. It can coexist with a new running timer. */
export const selectCancellingTimer = createSelector(
  [selectConfirmedTimer, selectTimerRequests],
  (confirmed, requests): TrackedTimer | null => {
    const request = requests.find(({ state }) => state === 'cancelled');
    return request ? trackRequest(request, confirmed) : null;
  },
);

/**
 * Only the phone that started or extended the timer posts its location. Updates continue until a
 * cancel is confirmed, because without them iOS suspends the app and its retries.
 */
export function selectDoesTimerNeedLocation(state: StoreState): boolean {
  return selectRunningTimer(state)?.isLocal === true || selectCancellingTimer(state) !== null;
}
