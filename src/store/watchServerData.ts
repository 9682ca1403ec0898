import { ignoreApiError } from '../api/ApiError';
import { refreshActiveAlerts } from './alerts/syncAlerts';
import { refreshCheckIns } from './checkIns/checkInsThunks';
import { refreshContacts } from './contacts/contactsThunks';
import { selectIsConnected, selectIsForeground } from './device/deviceSlice';
import { refreshEntitlement } from './entitlement/entitlementThunks';
import { refreshHistory } from './history/historyThunks';
import { flushOutbox } from './outbox/outboxThunks';
import { refreshPhoto } from './photo/photoThunks';
import { selectHasValidSession } from './session/sessionSlice';
import { refreshUser } from './session/userThunks';
import { refreshSettings } from './settings/settingsThunks';
import { refreshTimer } from './timer/timerThunks';
import { refreshTriggerDevices } from './triggers/triggersThunks';
import type { AppStore, AppThunk } from './types';
import { watchState } from './watchState';

/** Android runs 5 requests to a host at a time, and an alert must not queue behind refreshes. */
const MAX_CONCURRENT_REFRESH_COUNT = 2;

/** The most urgent first. */
const REFRESHES: (() => AppThunk)[] = [
  refreshActiveAlerts,
  refreshContacts,
  refreshTimer,
  refreshSettings,
  refreshEntitlement,
  refreshUser,
  refreshCheckIns,
  refreshTriggerDevices,
  refreshHistory,
  refreshPhoto,
];

/** Returns a function that queues every refresh. A failed one leaves the cached data in place. */
function createRefreshQueue(store: AppStore): () => void {
  let queuedRefreshes: typeof REFRESHES = [];
  let runningCount = 0;

  function startRefreshes(): void {
    if (!selectHasValidSession(store.getState())) {
      return;
    }
    const startCount = MAX_CONCURRENT_REFRESH_COUNT - runningCount;
    for (const createRefresh of queuedRefreshes.splice(0, startCount)) {
      runningCount += 1;
      void store
        .dispatch(createRefresh())
        .catch(ignoreApiError)
        .finally(() => {
          runningCount -= 1;
          startRefreshes();
        });
    }
  }

  return () => {
    queuedRefreshes = [...REFRESHES];
    startRefreshes();
  };
}

/** Synchronises at start-up, at sign-in, on reconnecting and on each return to the foreground. */
export function watchServerData(store: AppStore): void {
  const enqueueRefreshes = createRefreshQueue(store);
  let previous = { hasSession: false, isConnected: false, isForeground: false };

  watchState(
    store,
    state => ({
      hasSession: selectHasValidSession(state),
      isConnected: selectIsConnected(state),
      isForeground: selectIsForeground(state),
    }),
    current => {
      const hasResumed =
        !previous.hasSession ||
        (current.isConnected && !previous.isConnected) ||
        (current.isForeground && !previous.isForeground);
      previous = current;
      if (current.hasSession && hasResumed) {
        void store.dispatch(flushOutbox());
        enqueueRefreshes();
      }
    },
  );
}
