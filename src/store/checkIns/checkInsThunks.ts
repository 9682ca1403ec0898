import * as checkInsApi from '../../api/checkInsApi';
import type { CheckInScheduleUpdate } from '../../api/types';
import { waitWithTimeout } from '../../utils/waitWithTimeout';
import { selectOpenAlerts } from '../alerts/alertSelectors';
import { selectLastFix } from '../location/locationFixSlice';
import { locateDevice } from '../location/locationThunks';
import type { CheckInRequest, Refusal } from '../outbox/OutboxEntry';
import { queueRequest, submitRequest } from '../outbox/outboxThunks';
import { requirePin, requirePinWhileActive, selectIsAlertOrTimerActive } from '../pin/requirePin';
import type { AppThunk, StoreState } from '../types';
import { selectHasGracePeriodEnded, selectHasNoCheckInContacts } from './checkInSelectors';
import { checkInRefused, scheduleReceived, selectSchedule } from './checkInsSlice';
import { refreshLastCheckIn, refreshSchedule } from './syncCheckIns';

const FIX_TIMEOUT_MS = 1_000;

const NO_CONTACTS_REFUSAL: Refusal = {
  code: 'no_check_in_contacts',
  message: 'Choose a contact with an email address to get your check-ins.',
  isRetryable: false,
};

/** A check-in that emails nobody still prevents or ends a missed check-in alert. */
function selectCanCheckIn(state: StoreState): boolean {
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
    if (
      selectIsAlertOrTimerActive(getState()) ||
      selectHasGracePeriodEnded(getState(), Date.now())
    ) {
      await dispatch(requirePin());
    }
    if (!selectCanCheckIn(getState())) {
      services.haptics.playPattern('error');
      dispatch(checkInRefused(NO_CONTACTS_REFUSAL));
      return;
    }
    services.haptics.playPattern('impact');
    const request: CheckInRequest = {
      type: 'checkIn',
      id: services.device.createUuid(),
      checkedInAtMs: Date.now(),
      fix: selectLastFix(getState()),
    };
    // Queued before the wait, because the app can be suspended during it while the outbox is empty.
    await dispatch(queueRequest(request));
    await waitWithTimeout(dispatch(locateDevice()), FIX_TIMEOUT_MS);
    void dispatch(submitRequest({ ...request, fix: selectLastFix(getState()) }));
  };
}

export function updateSchedule(update: CheckInScheduleUpdate): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    await dispatch(requirePinWhileActive());
    const schedule = await checkInsApi.updateSchedule(apiClient, update);
    dispatch(scheduleReceived({ schedule, receivedAtMs: Date.now() }));
  };
}
