import type { Timer } from '../../api/types';
import type { OutboxEntry } from '../outbox/OutboxEntry';

const MAX_ENDED_ID_COUNT = 20;

export interface ConfirmedTimer {
  id: string;
  /** On the phone's clock, like every field that ends in `AtMs`. */
  startedAtMs: number;
  durationSec: number;
  note: string;
  /** The user started or extended it on this phone, so this phone's location is theirs. */
  isLocal: boolean;
}

/** An unexpected answer to a request. Only after `delayed` is the request retried. */
export type TimerNotice = { id: string } & (
  | { type: 'delayed'; message: string }
  | { type: 'refused'; message: string; durationSec: number; note: string }
  | { type: 'lateCancel' }
);

/** Holds nothing unconfirmed: selectors read that from the outbox, so the two can't disagree. */
export interface TimerState {
  /** The timer that the server last reported as running. */
  confirmed: ConfirmedTimer | null;
  /** Kept so that a late response can't revive a timer. */
  endedIds: string[];
  notice: TimerNotice | null;
}

export interface TimerResponse {
  timer: Timer;
  sentAtMs: number;
  receivedAtMs: number;
  isLocal: boolean;
}

export function endTimer(state: TimerState, id: string): void {
  if (state.confirmed?.id === id) {
    state.confirmed = null;
  }
  if (!state.endedIds.includes(id)) {
    state.endedIds = [id, ...state.endedIds].slice(0, MAX_ENDED_ID_COUNT);
  }
}

/**
 * The server read its clock between `sentAtMs` and `receivedAtMs`, which bounds the start on the
 * phone's clock. An estimate within those bounds is kept, so that the countdown doesn't jump.
 */
function estimateStartMs(
  { timer, sentAtMs, receivedAtMs }: TimerResponse,
  previousEstimateMs = -Infinity,
): number {
  const remainingMs = Date.parse(timer.endsAt) - Date.parse(timer.serverTime);
  const elapsedMs = timer.durationSec * 1000 - remainingMs;
  return Math.min(Math.max(previousEstimateMs, sentAtMs - elapsedMs), receivedAtMs - elapsedMs);
}

/** Responses can arrive out of order: the longest duration wins, and an ending is final. */
export function applyResponse(state: TimerState, response: TimerResponse): void {
  const { timer, isLocal } = response;
  if (timer.state !== 'running' || state.endedIds.includes(timer.id)) {
    endTimer(state, timer.id);
    return;
  }
  const known = state.confirmed?.id === timer.id ? state.confirmed : undefined;
  state.confirmed = {
    id: timer.id,
    startedAtMs: estimateStartMs(response, known?.startedAtMs),
    durationSec: Math.max(timer.durationSec, known?.durationSec ?? 0),
    note: timer.note,
    isLocal: isLocal || (known?.isLocal ?? false),
  };
}

export function applyQueuedEntry(state: TimerState, entry: OutboxEntry): void {
  if (entry.type === 'timer') {
    state.notice = null;
  } else if (entry.type === 'alert' && entry.reason === 'timer') {
    endTimer(state, entry.id);
  }
}
