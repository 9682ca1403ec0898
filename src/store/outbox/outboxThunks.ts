import { ApiError } from '../../api/ApiError';
import type { AppThunk, StoreState } from '../types';
import type { OutboxEntry, OutboxRequest } from './OutboxEntry';
import { entryConfirmed, entryQueued, entryRefused, selectOutboxEntries } from './outboxSlice';
import { saveOutbox } from './outboxStorage';
import { sendRequest } from './sendRequest';

function isDuressAlert(entry: OutboxEntry): boolean {
  return entry.type === 'alert' && entry.reason === 'duress' && !entry.ending;
}

export function selectHasUnconfirmedDuressAlert(state: StoreState): boolean {
  return selectOutboxEntries(state).some(isDuressAlert);
}

function canCauseAllClear(entry: OutboxEntry): boolean {
  switch (entry.type) {
    case 'alert':
      return entry.ending !== undefined;
    case 'timer':
      return entry.state === 'cancelled';
    case 'ending':
    case 'checkIn':
      return true;
  }
}

/** The server withholds an all-clear only once it has the duress alert. */
function selectCanSend(state: StoreState, entry: OutboxEntry): boolean {
  const isQueued = selectOutboxEntries(state).some(({ entryId }) => entryId === entry.entryId);
  return isQueued && !(canCauseAllClear(entry) && selectHasUnconfirmedDuressAlert(state));
}

function attemptEntry(entry: OutboxEntry): AppThunk {
  return async (dispatch, getState, { flushState }) => {
    if (!selectCanSend(getState(), entry)) {
      return;
    }
    try {
      await dispatch(sendRequest(entry));
      // The response is stored before the entry is removed, so that a crash can't lose both.
      await flushState();
      dispatch(entryConfirmed(entry));
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      if (!error.isRefusal) {
        return;
      }
      const { code, message, isRetryable } = error;
      dispatch(entryRefused({ entry, refusal: { code, message, isRetryable } }));
    }
    await dispatch(saveOutbox());

    if (isDuressAlert(entry) && !selectHasUnconfirmedDuressAlert(getState())) {
      await dispatch(flushOutbox());
    }
  };
}

/** Attempts the matching entries concurrently, so that no entry delays another. */
export function flushOutbox(isMatch: (entry: OutboxEntry) => boolean = () => true): AppThunk {
  return async (dispatch, getState) => {
    const entries = selectOutboxEntries(getState()).filter(isMatch);
    await Promise.all(entries.map(entry => dispatch(attemptEntry(entry))));
  };
}

/** Stores `request` for the next retry. */
export function queueRequest(request: OutboxRequest): AppThunk<Promise<OutboxEntry>> {
  return async dispatch => {
    const { payload: entry } = dispatch(entryQueued(request));
    await dispatch(saveOutbox());
    return entry;
  };
}

/** Stores `request` and makes its first attempt. A failed attempt doesn't reject: it is retried. */
export function submitRequest(request: OutboxRequest): AppThunk {
  return async dispatch => {
    const entry = await dispatch(queueRequest(request));
    await dispatch(attemptEntry(entry));
  };
}
