import notifee, {
  AlarmType,
  EventType,
  RepeatFrequency,
  TriggerType,
  type Event,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createSerialQueue } from '../createSerialQueue';
import type { PermissionsService } from '../permissions/PermissionsService';
import { createNotificationDispatcher } from './createNotificationDispatcher';
import { getNextTriggerTime } from './getNextTriggerTime';
import {
  NOTIFICATION_TARGETS,
  type LocalNotification,
  type NotificationsService,
  type ScheduledNotification,
} from './NotificationsService';
import { CANCEL_ACTION_ID, prepareNotification } from './prepareNotification';

/** Notifee throws for a trigger time that has passed, so a nearer one is shown at once. */
const MIN_SCHEDULE_DELAY_MS = 1_000;

export function createNativeNotificationsService(
  permissions: PermissionsService,
): NotificationsService {
  const dispatcher = createNotificationDispatcher();
  const expiryTimeouts = new Map<string, ReturnType<typeof setTimeout>>();
  // Showing takes several native calls, which a cancellation must not overtake.
  const enqueueOperation = createSerialQueue();

  async function handleEvent({ type, detail }: Event): Promise<void> {
    const notificationId = detail.notification?.id;
    const target = NOTIFICATION_TARGETS.find(name => name === detail.notification?.data?.target);
    if (!notificationId || !target) {
      return;
    }
    if (type === EventType.PRESS) {
      await dispatcher.dispatchEvent({ type: 'press', notificationId, target });
    } else if (type === EventType.ACTION_PRESS && detail.pressAction?.id === CANCEL_ACTION_ID) {
      await dispatcher.dispatchEvent({ type: 'cancel', notificationId, target });
    }
  }

  async function showNotification(notification: LocalNotification): Promise<void> {
    const { id, cancelAction } = notification;
    clearTimeout(expiryTimeouts.get(id));
    await notifee.displayNotification(await prepareNotification(notification));
    // The system removes it by itself only on Android 8 and later.
    if (cancelAction) {
      const timeout = setTimeout(() => {
        void notifee.cancelDisplayedNotification(id);
      }, cancelAction.timeoutMs);
      expiryTimeouts.set(id, timeout);
    }
  }

  async function scheduleNotification(notification: ScheduledNotification): Promise<void> {
    const content = await prepareNotification(notification);
    // Without the permission, Notifee drops an exact trigger and reports no error.
    const isExact = (await permissions.checkPermission('exactAlarms')) === 'granted';
    const timestamp = getNextTriggerTime(notification, Date.now() + MIN_SCHEDULE_DELAY_MS);
    if (timestamp === null) {
      await notifee.cancelTriggerNotification(notification.id);
      await notifee.displayNotification(content);
      return;
    }
    await notifee.createTriggerNotification(content, {
      type: TriggerType.TIMESTAMP,
      timestamp,
      repeatFrequency: notification.repeatsWeekly ? RepeatFrequency.WEEKLY : RepeatFrequency.NONE,
      alarmManager: {
        type: isExact
          ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
          : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
      },
    });
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(event => {
    void handleEvent(event);
  });
  // iOS reports the press that launched the app as a foreground event.
  if (Platform.OS === 'android') {
    void notifee
      .getInitialNotification()
      .then(detail => detail && handleEvent({ type: EventType.PRESS, detail }));
  }

  return {
    showNotification: notification => enqueueOperation(() => showNotification(notification)),
    scheduleNotification: notification =>
      enqueueOperation(() => scheduleNotification(notification)),
    cancelNotification: id => enqueueOperation(() => notifee.cancelNotification(id)),
    listScheduledIds: () => enqueueOperation(() => notifee.getTriggerNotificationIds()),
    onNotificationEvent: dispatcher.subscribe,
  };
}
