import type { ScreenRequest } from '../../navigation/types';
import type {
  NotificationEvent,
  NotificationTarget,
} from '../../services/notifications/NotificationsService';
import { cancelCountdown } from '../alerts/endAlerts';
import type { AppThunk } from '../types';
import { screenRequested } from './navigationSlice';

const SCREEN_BY_TARGET: Record<NotificationTarget, ScreenRequest> = {
  home: { name: 'Tabs', params: { screen: 'Home' } },
  contacts: { name: 'Tabs', params: { screen: 'Contacts' } },
  alert: { name: 'AlertSending' },
  timer: { name: 'Timer' },
  checkIn: { name: 'CheckIn' },
  signIn: { name: 'Reauthenticate' },
  triggers: { name: 'Triggers' },
};

export function handleNotificationEvent(event: NotificationEvent): AppThunk {
  return async dispatch => {
    if (event.type === 'cancel') {
      await dispatch(cancelCountdown());
    } else {
      dispatch(screenRequested(SCREEN_BY_TARGET[event.target]));
    }
  };
}
