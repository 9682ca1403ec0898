import * as alertsApi from '../../api/alertsApi';
import { ignoreApiError, ignoreNotFoundError } from '../../api/ApiError';
import { selectLastFix } from '../location/locationFixSlice';
import { selectLocationInput } from '../location/selectLocationInput';
import type { AppThunk, StoreState } from '../types';
import { selectIsSharingLocation, selectTrackedAlerts } from './alertSelectors';
import { alertReceived, alertRemoved } from './trackedAlertsSlice';
import { convertToPhoneTimeMs, isAlertOpen, type TrackedAlert } from './TrackedAlert';

/** Checked at each poll, this gives a live update about every 10 s. */
const MIN_LIVE_FIX_SPACING_MS = 8_500;

/** The alerts that were active in the server's last response. */
export function selectPolledAlerts(state: StoreState): TrackedAlert[] {
  return selectTrackedAlerts(state).filter(alert => alert.confirmed?.resolvedAt === null);
}

function selectNeedsNewFix(state: StoreState, alert: TrackedAlert): boolean {
  const fix = selectLastFix(state);
  const serverLocation = alert.confirmed?.location;
  if (!fix || !serverLocation) {
    return fix !== null;
  }
  const spacingMs = fix.timestampMs - convertToPhoneTimeMs(alert, serverLocation.capturedAt);
  if (serverLocation.isApproximate || alert.isCancelWindowOpen) {
    return spacingMs > 0;
  }
  return selectIsSharingLocation(state, alert) && spacingMs >= MIN_LIVE_FIX_SPACING_MS;
}

/** Posts the last fix if an alert needs it. The server applies it to every active alert. */
export function postNewFix(): AppThunk {
  return async (dispatch, getState, { apiClient }) => {
    const state = getState();
    const location = selectLocationInput(state, Date.now());
    const target = selectPolledAlerts(state).find(
      alert => isAlertOpen(alert) && selectNeedsNewFix(state, alert),
    );
    if (target && location) {
      await alertsApi
        .postLocation(apiClient, target.id, location)
        .then(alert => dispatch(alertReceived(alert)), ignoreApiError);
    }
  };
}

export function refreshAlert(id: string): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    const alert = await alertsApi.getAlert(apiClient, id).catch(ignoreNotFoundError);
    dispatch(alert ? alertReceived(alert) : alertRemoved(id));
  };
}

export function pollAlerts(): AppThunk {
  return async (dispatch, getState) => {
    await Promise.all([
      dispatch(postNewFix()),
      ...selectPolledAlerts(getState()).map(({ id }) =>
        dispatch(refreshAlert(id)).catch(ignoreApiError),
      ),
    ]);
  };
}

/** Finds the alerts that the server, an extension or another phone raised. */
export function refreshActiveAlerts(): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    const { alerts } = await alertsApi.listActiveAlerts(apiClient);
    alerts.forEach(alert => dispatch(alertReceived(alert)));
  };
}
