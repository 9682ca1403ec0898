import * as alertsApi from '../../api/alertsApi';
import { ignoreApiError } from '../../api/ApiError';
import { locateDevice } from '../location/locationThunks';
import { selectLocationInput } from '../location/selectLocationInput';
import { refreshUser } from '../session/userThunks';
import type { AppThunk } from '../types';
import { alertReceived } from './trackedAlertsSlice';
import { postNewFix } from './syncAlerts';

/** Bypasses the outbox and rejects on failure, because a test must not go out hours later. */
export function sendTestAlert(): AppThunk {
  return async (dispatch, getState, { apiClient, services }) => {
    const locating = dispatch(locateDevice());
    const alert = await alertsApi.createAlert(apiClient, {
      id: services.device.createUuid(),
      reason: 'test',
      location: selectLocationInput(getState(), Date.now()),
    });
    dispatch(alertReceived(alert));
    void locating.then(() => dispatch(postNewFix()));
    dispatch(refreshUser()).catch(ignoreApiError);
  };
}
