import type { AlertReason } from '../../api/types';
import {
  getNotificationContent,
  SIGNED_OUT_OUTCOME,
  TRIGGER_NOTIFICATION_ID,
} from '../../utils/triggers/triggerNotifications';
import { selectIsDiscreet, selectOpenAlerts } from '../alerts/alertSelectors';
import { triggerAlert } from '../alerts/triggerAlert';
import type { AppThunk } from '../types';
import { externalAlertTriggered } from './triggersSlice';

/** Raises an alert for a user who isn't looking at the app. A notification reports its progress. */
export function triggerExternalAlert(reason: AlertReason): AppThunk {
  return async (dispatch, getState, { services }) => {
    const id = services.device.createUuid();
    dispatch(externalAlertTriggered(id));
    const result = await dispatch(triggerAlert(reason, { id }));

    const [newestAlert] = selectOpenAlerts(getState());
    if (result === 'duplicate' && newestAlert) {
      dispatch(externalAlertTriggered(newestAlert.id));
    } else if (result === 'signed_out') {
      await services.notifications.showNotification({
        ...getNotificationContent(SIGNED_OUT_OUTCOME, selectIsDiscreet(getState(), reason)),
        id: TRIGGER_NOTIFICATION_ID,
        target: 'home',
      });
    }
  };
}
