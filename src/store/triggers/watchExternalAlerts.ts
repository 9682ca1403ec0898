import {
  describeTriggerOutcome,
  getNotificationContent,
  TRIGGER_NOTIFICATION_ID,
  type NotificationContent,
} from '../../utils/triggers/triggerNotifications';
import { selectHasDiscreetAlert, selectVisibleAlerts } from '../alerts/alertSelectors';
import { getAlertPhase, getCancelDeadlineMs, type TrackedAlert } from '../alerts/TrackedAlert';
import type { AppStore, StoreState, ThunkDependencies } from '../types';
import { watchState } from '../watchState';
import { selectExternalAlertIds } from './triggersSlice';

interface OutcomeNotification extends NotificationContent {
  cancelDeadlineMs: number | null;
}

export function selectLatestExternalAlert(state: StoreState): TrackedAlert | undefined {
  return selectVisibleAlerts(state).find(({ id }) => selectExternalAlertIds(state).includes(id));
}

function selectNotification(state: StoreState): OutcomeNotification | null {
  const alert = selectLatestExternalAlert(state);
  if (!alert) {
    return null;
  }
  const phase = getAlertPhase(alert);
  // While the composer is due, `watchTelephony` reports that the alert isn't sent.
  if (phase === 'offline_sms' && !alert.hasOpenedComposer) {
    return null;
  }
  return {
    ...getNotificationContent(describeTriggerOutcome(alert), selectHasDiscreetAlert(state)),
    cancelDeadlineMs: phase === 'countdown' ? getCancelDeadlineMs(alert) : null,
  };
}

/** Keeps one notification in step with the latest alert from `triggerExternalAlert`. */
export function watchExternalAlerts(store: AppStore, { services }: ThunkDependencies): void {
  watchState(store, selectNotification, notification => {
    if (notification === null) {
      void services.notifications.cancelNotification(TRIGGER_NOTIFICATION_ID);
      return;
    }
    const { cancelDeadlineMs, ...content } = notification;
    void services.notifications.showNotification({
      ...content,
      id: TRIGGER_NOTIFICATION_ID,
      target: 'alert',
      cancelAction:
        cancelDeadlineMs === null ? undefined : { timeoutMs: cancelDeadlineMs - Date.now() },
    });
  });
}
