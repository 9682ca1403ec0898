import { ApiError } from '../../api/ApiError';
import { selectIsDeletionPending } from '../account/accountSelectors';
import { selectOutboxEntries } from '../outbox/outboxSlice';
import type { AppStore, RootState, ThunkDependencies } from '../types';
import { watchState } from '../watchState';
import { selectIsTokenRevoked, tokenRevoked } from './sessionSlice';

const SIGN_IN_NOTIFICATION_ID = 'sign-in';

/** Each further request that has to wait for a sign-in repeats the notification. */
function selectBlockedRequestCount(state: RootState): number | null {
  const needsSignIn = selectIsTokenRevoked(state) && !selectIsDeletionPending(state);
  return needsSignIn ? selectOutboxEntries(state).length : null;
}

/** Detects a revoked token and asks the user to sign in again. */
export function watchSession(store: AppStore, { apiClient, services }: ThunkDependencies): void {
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
    });
  });
}
