import { selectHasValidSession } from '../session/sessionSlice';
import type { AppStore, StoreState } from '../types';
import { repeatAtInterval } from '../watchState';
import { selectHasOutboxReadFailed, selectOutboxEntries } from './outboxSlice';
import { restoreOutbox } from './outboxStorage';
import { flushOutbox } from './outboxThunks';

const RETRY_INTERVAL_MS = 4_000;

export function selectIsOutboxRetrying(state: StoreState): boolean {
  return selectHasValidSession(state) && selectOutboxEntries(state).length > 0;
}

function selectRetryIntervalMs(state: StoreState): number | null {
  return selectIsOutboxRetrying(state) ? RETRY_INTERVAL_MS : null;
}

export function watchOutbox(store: AppStore): void {
  // Only an alert's attempts overlap, so that a stalled request doesn't delay the next one.
  repeatAtInterval(store, selectRetryIntervalMs, () => {
    void store.dispatch(flushOutbox(entry => entry.type === 'alert'));
  });
  repeatAtInterval(store, selectRetryIntervalMs, () =>
    store.dispatch(flushOutbox(entry => entry.type !== 'alert')),
  );

  repeatAtInterval(
    store,
    state => (selectHasOutboxReadFailed(state) ? RETRY_INTERVAL_MS : null),
    () => store.dispatch(restoreOutbox()),
  );
}
