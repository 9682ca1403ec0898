import Toast from 'react-native-toast-message';
import { createUnreachableError } from '../../api/ApiError';
import * as timersApi from '../../api/timersApi';
import type { Timer } from '../../api/types';
import { refreshAlert } from '../alerts/syncAlerts';
import { selectLocationInput } from '../location/selectLocationInput';
import type { TimerRequest } from '../outbox/OutboxEntry';
import type { AppThunk } from '../types';
import { selectCancellingTimer, selectEndedTimerIds, selectRunningTimer } from './timerSelectors';
import { lateCancelConfirmed, timerReceived } from './timerSlice';
import type { ConfirmedTimer, TimerResponse } from './timerTransitions';

export function createTimerRequest(
  { id, startedAtMs, durationSec, note }: Omit<ConfirmedTimer, 'isLocal'>,
  state: TimerRequest['state'],
): TimerRequest {
  return { type: 'timer', id, state, startedAtMs, durationSec, note };
}

/** Loads a fired timer's alert first, so that the app always shows one of the two. */
export function storeTimerResponse(response: TimerResponse): AppThunk {
  return async dispatch => {
    if (response.timer.state === 'fired') {
      await dispatch(refreshAlert(response.timer.id));
    }
    dispatch(timerReceived(response));
  };
}

function reportOutcome(request: TimerRequest, timer: Timer): AppThunk<void> {
  return (dispatch, getState) => {
    // Over a newer timer, this message would read as if that one were cancelled.
    if (timer.state === 'cancelled' && !selectRunningTimer(getState())) {
      Toast.show({ type: 'success', text1: 'Timer cancelled', text2: 'Nothing was sent.' });
    } else if (timer.state === 'fired' && request.state === 'cancelled') {
      dispatch(lateCancelConfirmed(timer.id));
    } else if (timer.state === 'fired' && timer.durationSec < request.durationSec) {
      Toast.show({ type: 'info', text1: 'Your timer ran out before the extra time was added' });
    }
  };
}

export function sendTimerRequest(request: TimerRequest): AppThunk {
  return async (dispatch, getState, { apiClient }) => {
    const { id, state, startedAtMs, durationSec, note } = request;
    const isCancel = state === 'cancelled';
    // A late start would fire again a timer whose alert the user may have ended.
    if (!isCancel && selectEndedTimerIds(getState()).includes(id)) {
      return;
    }
    // The server refuses a second timer, so the outbox retries this after the previous cancel.
    if (!isCancel && selectCancellingTimer(getState())) {
      throw createUnreachableError();
    }

    const sentAtMs = Date.now();
    const timer = await timersApi.putTimer(apiClient, id, {
      state,
      durationSec,
      note,
      ageMs: Math.max(0, sentAtMs - startedAtMs),
      location: isCancel ? null : selectLocationInput(getState(), sentAtMs),
    });
    await dispatch(
      storeTimerResponse({ timer, sentAtMs, receivedAtMs: Date.now(), isLocal: true }),
    );
    dispatch(reportOutcome(request, timer));
  };
}
