import { ignoreApiError } from '../api/ApiError';
import type { PushTopic } from '../services/push/PushService';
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
import type { AppStore, AppThunk, ThunkDependencies } from './types';
import { watchState } from './watchState';

type CreateRefresh = () => AppThunk;

const ALL_REFRESHES: CreateRefresh[] = [
  refreshActiveAlerts,
  refreshUser,
  refreshContacts,
  refreshSettings,
  refreshEntitlement,
  refreshTimer,
  refreshCheckIns,
  refreshTriggerDevices,
  refreshHistory,
  refreshPhoto,
];

const REFRESHES_BY_TOPIC: Record<PushTopic, CreateRefresh[]> = {
  alerts: [refreshActiveAlerts, refreshHistory],
  contacts: [refreshContacts],
  entitlement: [refreshEntitlement],
  timers: [refreshTimer],
};

/** A failed refresh leaves the cached data in place. */
function runRefreshes(store: AppStore, refreshes: CreateRefresh[]): void {
  for (const createRefresh of refreshes) {
    store.dispatch(createRefresh()).catch(ignoreApiError);
  }
}

/** Synchronises at start-up, at sign-in, on reconnecting and on each return to the foreground. */
export function watchServerData(store: AppStore): void {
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
        runRefreshes(store, ALL_REFRESHES);
      }
    },
  );
}

export function watchPushMessages(
  store: AppStore,
  { services: { push } }: ThunkDependencies,
): void {
  watchState(store, selectHasValidSession, hasSession => {
    if (hasSession && push) {
      void push.registerDevice();
      return push.onMessage(({ topic }) => runRefreshes(store, REFRESHES_BY_TOPIC[topic]));
    }
  });
}
