import { ignoreApiError } from '../../api/ApiError';
import * as authApi from '../../api/authApi';
import type { Session } from '../../api/types';
import * as userApi from '../../api/userApi';
import { saveOutbox } from '../outbox/outboxStorage';
import { removePins } from '../pin/pinThunks';
import { requirePinWhileActive } from '../pin/requirePin';
import type { AppThunk } from '../types';
import { selectIsSignedIn, selectUser, signedIn, signedOut } from './sessionSlice';

/** Removes the token and the user's data from the phone. */
export function clearSession(): AppThunk {
  return async (dispatch, _getState, { flushState, tokenStore }) => {
    await dispatch(removePins());
    await tokenStore.deleteToken();
    dispatch(signedOut());
    await Promise.all([dispatch(saveOutbox()), flushState()]);
  };
}

export function startSession({ token, user }: Session): AppThunk {
  return async (dispatch, getState, { services, tokenStore }) => {
    const previousUser = selectUser(getState());
    const isSameUser = previousUser?.id === user.id;
    if (previousUser && !isSameUser) {
      await dispatch(clearSession());
    }
    await tokenStore.saveToken(token);

    const isNewPhone = (await services.permissions.checkPermission('location')) === 'requestable';
    dispatch(
      signedIn({ user, needsOnboarding: !isSameUser && (isNewPhone || user.name === null) }),
    );
  };
}

/** Signs in with the keychain's token when the cached profile is lost, as after a reinstall. */
export function resumeSession(): AppThunk {
  return async (dispatch, getState, { apiClient, tokenStore }) => {
    if (selectIsSignedIn(getState())) {
      return;
    }
    const token = await tokenStore.getToken().catch(() => null);
    if (token === null) {
      return;
    }
    const user = await userApi.getUser(apiClient).catch(ignoreApiError);
    // The user can sign in while the request is in flight.
    if (user && !selectIsSignedIn(getState())) {
      await dispatch(startSession({ token, user }));
    }
  };
}

/** Works offline too. The token then stays valid on the server, but no copy of it remains. */
export function signOut(): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    await dispatch(requirePinWhileActive());
    await authApi.signOut(apiClient).catch(ignoreApiError);
    await dispatch(clearSession());
  };
}
