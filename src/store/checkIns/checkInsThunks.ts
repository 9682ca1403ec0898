import * as checkInsApi from '../../api/checkInsApi';
import type { CheckInScheduleUpdate } from '../../api/types';
import { waitWithTimeout } from '../../utils/waitWithTimeout';
import { selectOpenAlerts } from '../alerts/alertSelectors';
import { selectLastFix } from '../location/locationSlice';
import { locateDevice } from '../location/locationThunks';
import type { Refusal } from '../outbox/OutboxEntry';
import { submitRequest } from '../outbox/outboxThunks';
import { requirePin, requirePinWhileActive, selectIsAlertOrTimerActive } from '../pin/requirePin';
import type { AppThunk, RootState } from '../types';
import { selectHasNoCheckInContacts } from './checkInSelectors';
import { checkInRefused, scheduleReceived, selectSchedule } from './checkInsSlice';
import { refreshLastCheckIn, refreshSchedule } from './syncCheckIns';

const FIX_TIMEOUT_MS = 1_000;

const NO_CONTACTS_REFUSAL: Refusal = {
  code: 'no_check_in_contacts',
  message: 'Choose a contact with an email address to get your check-ins.',
  isRetryable: false,
};

/** A check-in that emails nobody still prevents or ends a missed check-in alert. */
function selectCanCheckIn(state: RootState): boolean {
  return (
    !selectHasNoCheckInContacts(state) ||
    selectSchedule(state)?.missedAlertEnabled !== false ||
    selectOpenAlerts(state).some(({ reason }) => reason === 'missed_checkin')
  );
}

export function refreshCheckIns(): AppThunk {
  return async dispatch => {
    await Promise.all([dispatch(refreshLastCheckIn()), dispatch(refreshSchedule())]);
  };
}

/** Settles once the check-in is queued or refused, without waiting for the server. */
export function checkIn(): AppThunk {
  return async (dispatch, getState, { services }) => {
    if (selectIsAlertOrTimerActive(getState())) {
      await dispatch(requirePin());
    }
    if (!selectCanCheckIn(getState())) {
      services.haptics.playPattern('error');
      dispatch(checkInRefused(NO_CONTACTS_REFUSAL));
      return;
    }
    services.haptics.playPattern('impact');
    const id = services.device.createUuid();
    const checkedInAtMs = Date.now();
    await waitWithTimeout(dispatch(locateDevice()), FIX_TIMEOUT_MS);
    const fix = selectLastFix(getState());
    void dispatch(submitRequest({ type: 'checkIn', id, checkedInAtMs, fix }));
  };
}

export function updateSchedule(update: CheckInScheduleUpdate): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    await dispatch(requirePinWhileActive());
    const schedule = await checkInsApi.updateSchedule(apiClient, update);
    dispatch(scheduleReceived({ schedule, receivedAtMs: Date.now() }));
  };
}
