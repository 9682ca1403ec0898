import * as timersApi from '../../api/timersApi';
import { getExtensionSec } from '../../utils/timer/timerDuration';
import { selectOpenAlerts } from '../alerts/alertSelectors';
import { submitEnding } from '../alerts/endAlerts';
import { submitRequest } from '../outbox/outboxThunks';
import { requirePin } from '../pin/requirePin';
import type { AppThunk } from '../types';
import { createTimerRequest, storeTimerResponse } from './sendTimerRequest';
import { selectConfirmedTimer, selectRunningTimer } from './timerSelectors';
import { timerEnded } from './timerSlice';

/** Finds a timer that another phone started or changed, or that the server fired. */
export function refreshTimer(): AppThunk {
  return async (dispatch, getState, { apiClient }) => {
    const knownId = selectConfirmedTimer(getState())?.id;
    const sentAtMs = Date.now();
    const timers = await timersApi.listTimers(apiClient);
    const receivedAtMs = Date.now();

    if (knownId !== undefined && !timers.some(({ id }) => id === knownId)) {
      dispatch(timerEnded(knownId));
    }
    for (const timer of timers.filter(({ id, state }) => id === knownId || state === 'running')) {
      await dispatch(storeTimerResponse({ timer, sentAtMs, receivedAtMs, isLocal: false }));
    }
  };
}

export function startTimer(durationSec: number, note = ''): AppThunk {
  return async (dispatch, getState, { services }) => {
    if (selectRunningTimer(getState())) {
      return;
    }
    const timer = { id: services.device.createUuid(), startedAtMs: Date.now(), durationSec, note };
    services.haptics.playPattern('impact');
    await dispatch(submitRequest(createTimerRequest(timer, 'running')));
  };
}

export function extendTimer(): AppThunk {
  return async (dispatch, getState, { services }) => {
    await dispatch(requirePin());
    const timer = selectRunningTimer(getState());
    if (timer) {
      const durationSec = timer.durationSec + getExtensionSec(timer.durationSec);
      services.haptics.playPattern('impact');
      await dispatch(submitRequest(createTimerRequest({ ...timer, durationSec }, 'running')));
    }
  };
}

/** If the timer fires during PIN entry, this stops its alert. */
export function cancelTimer(): AppThunk {
  return async (dispatch, getState) => {
    const timer = selectRunningTimer(getState());
    if (!timer) {
      return;
    }
    await dispatch(requirePin());
    if (selectOpenAlerts(getState()).some(({ id }) => id === timer.id)) {
      await dispatch(submitEnding(timer.id, 'stopped'));
    } else {
      await dispatch(submitRequest(createTimerRequest(timer, 'cancelled')));
    }
  };
}
