import type { AppThunk } from '../types';
import type { OutboxEntry } from './OutboxEntry';
import {
  insertEntry,
  outboxReadFailed,
  outboxRestored,
  selectHasOutboxReadFailed,
  selectOutboxEntries,
} from './outboxSlice';

const OUTBOX_STORAGE_KEY = 'outbox:v1';

/** Another read would not repair invalid `json`, so it counts as an empty outbox. */
function parseEntries(json: string | null): OutboxEntry[] {
  try {
    return JSON.parse(json ?? '[]') as OutboxEntry[];
  } catch {
    return [];
  }
}

/** Resolves with whether it succeeded. Never rejects: a full disk must not stop a request. */
export function saveOutbox(): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, { services }) => {
    if (selectHasOutboxReadFailed(getState())) {
      return false;
    }
    const json = JSON.stringify(selectOutboxEntries(getState()));
    return services.storage.setItem(OUTBOX_STORAGE_KEY, json).then(
      () => true,
      () => false,
    );
  };
}

/** Never rejects: unreadable storage must not stop the app from sending a new alert. */
export function restoreOutbox(): AppThunk {
  return async (dispatch, getState, { services }) => {
    const storedEntries = await services.storage
      .getItem(OUTBOX_STORAGE_KEY)
      .then(parseEntries, () => null);
    if (storedEntries === null) {
      dispatch(outboxReadFailed());
      return;
    }
    const newEntries = selectOutboxEntries(getState());
    dispatch(outboxRestored(newEntries.reduce(insertEntry, storedEntries)));
    if (newEntries.length > 0) {
      await dispatch(saveOutbox());
    }
  };
}
