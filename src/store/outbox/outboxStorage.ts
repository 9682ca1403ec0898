import type { AppThunk } from '../types';
import type { OutboxEntry } from './OutboxEntry';
import { outboxRestored, selectOutboxEntries } from './outboxSlice';

const OUTBOX_STORAGE_KEY = 'outbox:v1';

/** Never rejects: a full disk must not stop the request that follows. */
export function saveOutbox(): AppThunk {
  return async (_dispatch, getState, { services }) => {
    const json = JSON.stringify(selectOutboxEntries(getState()));
    await services.storage.setItem(OUTBOX_STORAGE_KEY, json).catch(() => undefined);
  };
}

/** Never rejects: unreadable storage must not stop the app from sending a new alert. */
export function restoreOutbox(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const entries = await services.storage
      .getItem(OUTBOX_STORAGE_KEY)
      .then(json => JSON.parse(json ?? '[]') as OutboxEntry[])
      .catch(() => []);
    dispatch(outboxRestored(entries));
  };
}
