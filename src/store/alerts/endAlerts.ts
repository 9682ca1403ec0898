import type { UserResolution } from '../../api/types';
import { submitRequest } from '../outbox/outboxThunks';
import { requirePin } from '../pin/requirePin';
import type { AppThunk } from '../types';
import { selectOpenAlerts, selectVisibleAlerts } from './alertSelectors';
import { alertsDismissed } from './trackedAlertsSlice';
import { getAlertPhase, getCancelDeadlineMs } from './TrackedAlert';

export function submitEnding(id: string, resolution: UserResolution): AppThunk {
  return async (dispatch, getState) => {
    const alert = getState().alerts.byId[id];
    const ending = { resolution, pressedAtMs: Date.now() };
    if (alert?.confirmed === null) {
      // This replaces the queued request, so the alert can't go out after it has ended.
      const { reason, triggeredAtMs, message, note } = alert;
      await dispatch(
        submitRequest({ type: 'alert', id, reason, triggeredAtMs, message, note, ending }),
      );
    } else {
      await dispatch(submitRequest({ type: 'ending', id, ending }));
    }
  };
}

/** Needs no PIN, so it checks the clock itself: a notification's button can outlast the window. */
export function cancelCountdown(): AppThunk {
  return async (dispatch, getState) => {
    const alerts = selectOpenAlerts(getState()).filter(
      alert => alert.isCancelWindowOpen && Date.now() <= getCancelDeadlineMs(alert),
    );
    await Promise.all(alerts.map(({ id }) => dispatch(submitEnding(id, 'cancelled'))));
  };
}

/** Ends each alert that the screen showed at the press, and none that appears during PIN entry. */
export function endAlerts(resolution: 'stopped' | 'safe'): AppThunk {
  return async (dispatch, getState) => {
    const alerts = selectOpenAlerts(getState());
    await dispatch(requirePin());
    await Promise.all(alerts.map(({ id }) => dispatch(submitEnding(id, resolution))));
  };
}

/** Sends the user's own all-clear for an alert that a contact ended or that expired. */
export function confirmSafety(alertId: string): AppThunk {
  return async dispatch => {
    await dispatch(requirePin());
    await dispatch(submitEnding(alertId, 'safe'));
  };
}

/** Leaves the closing state. An unconfirmed ending stays visible until it is confirmed. */
export function dismissEndedAlerts(): AppThunk<void> {
  return (dispatch, getState) => {
    const endedAlerts = selectVisibleAlerts(getState()).filter(
      alert => getAlertPhase(alert) === 'ended',
    );
    dispatch(alertsDismissed(endedAlerts.map(alert => alert.id)));
  };
}
