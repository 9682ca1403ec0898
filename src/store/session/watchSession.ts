import { ApiError } from '../../api/ApiError';
import { selectIsDeletionPending } from '../account/accountSelectors';
import { selectHasDiscreetAlert } from '../alerts/alertSelectors';
import { selectIsConnected, selectIsForeground } from '../device/deviceSlice';
import { selectOutboxEntries } from '../outbox/outboxSlice';
import type { AppStore, StoreState, ThunkDependencies } from '../types';
import { watchState } from '../watchState';
import { selectIsTokenRevoked, tokenRevoked } from './sessionSlice';
import { resumeSession } from './sessionThunks';

const SIGN_IN_NOTIFICATION_ID = 'sign-in';

/** Each further request that has to wait for a sign-in repeats the notification. */
function selectBlockedRequestCount(state: StoreState): number | null {
  const needsSignIn = selectIsTokenRevoked(state) && !selectIsDeletionPending(state);
  return needsSignIn ? selectOutboxEntries(state).length : null;
}

/** Resumes the keychain's session, and asks for a sign-in when its token is revoked. */
export function watchSession(store: AppStore, { apiClient, services }: ThunkDependencies): void {
  // At start-up the keychain can be unreadable, or the server unreachable.
  watchState(
    store,
    state => [selectIsForeground(state), selectIsConnected(state)],
    () => {
      void store.dispatch(resumeSession());
    },
  );

  apiClient.interceptors.response.use(undefined, (error: unknown) => {
    if (error instanceof ApiError && error.code === 'unauthenticated') {
      store.dispatch(tokenRevoked());
    }
    throw error;
  });

  watchState(store, selectBlockedRequestCount, requestCount => {
    if (requestCount === null) {
      void services.notifications.cancelNotification(SIGN_IN_NOTIFICATION_ID);
      return;
    }
    void services.notifications.showNotification({
      id: SIGN_IN_NOTIFICATION_ID,
      title: 'Sign in to Holdfast again',
      body: 'Nothing can reach your contacts until you do.',
      target: 'signIn',
      isSilent: selectHasDiscreetAlert(store.getState()),
    });
  });
}
