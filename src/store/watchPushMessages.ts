import { ignoreApiError } from '../api/ApiError';
import type { PushTopic } from '../services/push/PushService';
import { refreshActiveAlerts } from './alerts/syncAlerts';
import { refreshContacts } from './contacts/contactsThunks';
import { refreshEntitlement } from './entitlement/entitlementThunks';
import { refreshHistory } from './history/historyThunks';
import { selectHasValidSession } from './session/sessionSlice';
import { refreshTimer } from './timer/timerThunks';
import type { AppStore, AppThunk, ThunkDependencies } from './types';
import { watchState } from './watchState';

const REFRESHES_BY_TOPIC: Record<PushTopic, (() => AppThunk)[]> = {
  alerts: [refreshActiveAlerts, refreshHistory],
  contacts: [refreshContacts],
  entitlement: [refreshEntitlement],
  timers: [refreshTimer],
};

export function watchPushMessages(
  store: AppStore,
  { services: { push } }: ThunkDependencies,
): void {
  function refreshTopic(topic: PushTopic): void {
    for (const createRefresh of REFRESHES_BY_TOPIC[topic]) {
      store.dispatch(createRefresh()).catch(ignoreApiError);
    }
  }

  watchState(store, selectHasValidSession, hasSession => {
    if (hasSession && push) {
      void push.registerDevice();
      return push.onMessage(({ topic }) => refreshTopic(topic));
    }
  });
}
