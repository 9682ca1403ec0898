import type { UserUpdate } from '../../api/types';
import * as userApi from '../../api/userApi';
import { requirePinWhileActive } from '../pin/requirePin';
import { selectUser, userReceived } from '../session/sessionSlice';
import type { AppThunk } from '../types';
import { selectRegionChange } from './regionSelectors';
import { localEmergencyNumberChanged, regionConfirmed, regionDetected } from './regionSlice';

export function detectRegion(): AppThunk {
  return async (dispatch, getState, { services: { device } }) => {
    const phone = { countryCode: await device.getCountryCode(), timeZone: device.getTimeZone() };
    const user = selectUser(getState());
    if (user === null) {
      return;
    }
    const profile = { countryCode: user.countryCode, timeZone: user.timeZone };
    dispatch(regionDetected({ phone, profile }));
    if (selectRegionChange(getState()) === null) {
      dispatch(regionConfirmed());
    }
  };
}

/** Takes effect on this phone at once, offline too. `watchRegion` sends it to the server. */
export function changeEmergencyNumber(emergencyNumber: string): AppThunk {
  return async dispatch => {
    await dispatch(requirePinWhileActive());
    dispatch(localEmergencyNumberChanged(emergencyNumber));
    dispatch(regionConfirmed());
  };
}

/** Unlike `updateUser`, this never asks for the PIN: it runs without the user. */
export function syncProfile(update: Pick<UserUpdate, 'emergencyNumber' | 'timeZone'>): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    dispatch(userReceived(await userApi.updateUser(apiClient, update)));
  };
}
