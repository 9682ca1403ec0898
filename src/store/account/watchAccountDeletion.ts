import { ignoreApiError } from '../../api/ApiError';
import { selectIsTokenRevoked } from '../session/sessionSlice';
import { clearSession } from '../session/sessionThunks';
import { refreshUser } from '../session/userThunks';
import type { AppStore, StoreState } from '../types';
import { repeatAtInterval, watchState } from '../watchState';
import { selectHasAlertToEnd, selectIsDeletionPending } from './accountSelectors';

const POLL_INTERVAL_MS = 5_000;

function selectPollIntervalMs(state: StoreState): number | null {
  return selectIsDeletionPending(state) && !selectHasAlertToEnd(state) ? POLL_INTERVAL_MS : null;
}

function selectIsAccountDeleted(state: StoreState): boolean {
  return selectIsDeletionPending(state) && selectIsTokenRevoked(state);
}

/** Clears the phone when a deletion that waited for an alert takes effect. */
export function watchAccountDeletion(store: AppStore): void {
  repeatAtInterval(store, selectPollIntervalMs, () =>
    store.dispatch(refreshUser()).catch(ignoreApiError),
  );

  watchState(store, selectIsAccountDeleted, isDeleted => {
    if (isDeleted) {
      void store.dispatch(clearSession());
    }
  });
}
