import * as authApi from '../../api/authApi';
import type { ResetConfirmation, SignInInput } from '../../api/types';
import { getEmergencyNumber } from '../../utils/region/emergencyNumbers';
import { selectContacts } from '../contacts/contactsSlice';
import { screenRequested, selectScreenRequest } from '../navigation/navigationSlice';
import { requirePinWhileActive } from '../pin/requirePin';
import type { AppThunk } from '../types';
import { onboardingCompleted, selectHasValidSession } from './sessionSlice';
import { startSession } from './sessionThunks';

export function signIn(credentials: SignInInput): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    await dispatch(startSession(await authApi.signIn(apiClient, credentials)));
  };
}

export function signUp(credentials: SignInInput): AppThunk {
  return async (dispatch, _getState, { apiClient, services: { device } }) => {
    const countryCode = await device.getCountryCode();
    const session = await authApi.signUp(apiClient, {
      ...credentials,
      countryCode: countryCode ?? undefined,
      emergencyNumber: getEmergencyNumber(countryCode),
      timeZone: device.getTimeZone(),
    });
    await dispatch(startSession(session));
  };
}

export function requestPasswordReset(email: string): AppThunk {
  return (_dispatch, _getState, { apiClient }) => authApi.requestPasswordReset(apiClient, email);
}

export function confirmPasswordReset(confirmation: ResetConfirmation): AppThunk {
  return async (dispatch, getState, { apiClient }) => {
    // With a revoked token, an SOS may be waiting for this reset, and sending never needs the PIN.
    if (selectHasValidSession(getState())) {
      await dispatch(requirePinWhileActive());
    }
    await dispatch(startSession(await authApi.confirmPasswordReset(apiClient, confirmation)));
  };
}

/** Opens Contacts if there are none, unless another screen, such as an alert's, is due to open. */
export function completeOnboarding(): AppThunk<void> {
  return (dispatch, getState) => {
    if (selectContacts(getState()).length === 0 && selectScreenRequest(getState()) === null) {
      dispatch(screenRequested({ name: 'Tabs', params: { screen: 'Contacts' } }));
    }
    dispatch(onboardingCompleted());
  };
}
