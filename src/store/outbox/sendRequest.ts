import * as alertsApi from '../../api/alertsApi';
import { selectHasUnconfirmedEnding } from '../alerts/alertSelectors';
import { alertConfirmed, alertReceived } from '../alerts/trackedAlertsSlice';
import { sendCheckInRequest } from '../checkIns/sendCheckInRequest';
import { selectLocationInput } from '../location/selectLocationInput';
import { sendTimerRequest } from '../timer/sendTimerRequest';
import type { AppThunk } from '../types';
import type { AlertRequest, EndingRequest, OutboxRequest } from './OutboxEntry';

function sendAlertRequest(request: AlertRequest): AppThunk {
  return async (dispatch, getState, { apiClient }) => {
    const { id, reason, message, note, triggeredAtMs, ending } = request;
    const nowMs = Date.now();
    const alert = await alertsApi.createAlert(apiClient, {
      id,
      reason,
      message,
      note,
      ageMs: nowMs - triggeredAtMs,
      location: selectLocationInput(getState(), nowMs),
      resolution: ending?.resolution,
      resolutionAgeMs: ending && nowMs - ending.pressedAtMs,
      followsEnding: selectHasUnconfirmedEnding(getState()),
    });
    dispatch(alertConfirmed({ requestId: id, alert, receivedAtMs: Date.now() }));
  };
}

function sendEndingRequest({ id, ending }: EndingRequest): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    const ageMs = Date.now() - ending.pressedAtMs;
    dispatch(alertReceived(await alertsApi.endAlert(apiClient, id, ending.resolution, ageMs)));
  };
}

/** Makes one attempt and stores the response. Every request is idempotent on the server. */
export function sendRequest(request: OutboxRequest): AppThunk {
  switch (request.type) {
    case 'alert':
      return sendAlertRequest(request);
    case 'ending':
      return sendEndingRequest(request);
    case 'timer':
      return sendTimerRequest(request);
    case 'checkIn':
      return sendCheckInRequest(request);
  }
}
