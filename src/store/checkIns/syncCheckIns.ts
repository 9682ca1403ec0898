import * as checkInsApi from '../../api/checkInsApi';
import { refreshActiveAlerts } from '../alerts/syncAlerts';
import type { AppThunk } from '../types';
import { checkInReceived, scheduleReceived, selectSchedule } from './checkInsSlice';

export function refreshLastCheckIn(): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    const checkIns = await checkInsApi.listCheckIns(apiClient);
    if (checkIns[0]) {
      dispatch(checkInReceived(checkIns[0]));
    }
  };
}

/** A grace period that has ended is forgotten only after the app has looked for its alert. */
export function refreshSchedule(): AppThunk {
  return async (dispatch, getState, { apiClient }) => {
    const schedule = await checkInsApi.getSchedule(apiClient);
    const receivedAtMs = Date.now();
    const hasMissedDeadline = selectSchedule(getState())?.upcoming.some(
      ({ isCheckedIn, alertsAt }) =>
        !isCheckedIn && alertsAt !== null && alertsAt <= schedule.serverTime,
    );
    if (hasMissedDeadline) {
      await dispatch(refreshActiveAlerts());
    }
    dispatch(scheduleReceived({ schedule, receivedAtMs }));
  };
}
