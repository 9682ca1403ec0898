import { selectHasValidSession } from '../session/sessionSlice';
import type { AppStore, RootState } from '../types';
import { repeatAtInterval } from '../watchState';
import { selectOutboxEntries } from './outboxSlice';
import { flushOutbox } from './outboxThunks';

/** Shorter than the request timeout, so that a stalled connection doesn't delay the next attempt. */
const RETRY_INTERVAL_MS = 4_000;

export function selectIsOutboxRetrying(state: RootState): boolean {
  return selectHasValidSession(state) && selectOutboxEntries(state).length > 0;
}

export function watchOutbox(store: AppStore): void {
  repeatAtInterval(
    store,
    state => (selectIsOutboxRetrying(state) ? RETRY_INTERVAL_MS : null),
    () => store.dispatch(flushOutbox()),
  );
}
