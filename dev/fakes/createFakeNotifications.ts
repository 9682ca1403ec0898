import { createNotificationDispatcher } from '../../src/services/notifications/createNotificationDispatcher';
import { getNextTriggerTime } from '../../src/services/notifications/getNextTriggerTime';
import type {
  LocalNotification,
  NotificationEvent,
  NotificationsService,
  ScheduledNotification,
} from '../../src/services/notifications/NotificationsService';
import type { FakePermissions } from './createFakePermissions';

/** Starts no timer: what is due or expired is worked out from `Date.now()` on each read. */
export interface FakeNotifications extends NotificationsService {
  listDisplayed: () => LocalNotification[];
  listScheduled: () => ScheduledNotification[];
  /** Presses a displayed notification. Resolves when the listeners have finished. */
  pressNotification: (id: string) => Promise<void>;
  pressCancelAction: (id: string) => Promise<void>;
}

export function createFakeNotifications(permissions: FakePermissions): FakeNotifications {
  const dispatcher = createNotificationDispatcher();
  const displayed = new Map<string, { notification: LocalNotification; expiresAtMs: number }>();
  const scheduled = new Map<string, ScheduledNotification>();

  function displayNotification(notification: LocalNotification): void {
    if (permissions.getStatus('notifications') === 'granted') {
      const expiresAtMs = Date.now() + (notification.cancelAction?.timeoutMs ?? Infinity);
      displayed.set(notification.id, { notification, expiresAtMs });
    }
  }

  /** Returns whether the notification has a future occurrence. */
  function scheduleNextOccurrence(notification: ScheduledNotification): boolean {
    const timestampMs = getNextTriggerTime(notification, Date.now());
    if (timestampMs === null) {
      scheduled.delete(notification.id);
      return false;
    }
    scheduled.set(notification.id, { ...notification, timestampMs });
    return true;
  }

  function deliverDueNotifications(): void {
    for (const notification of [...scheduled.values()]) {
      if (notification.timestampMs <= Date.now()) {
        displayNotification(notification);
        scheduleNextOccurrence(notification);
      }
    }
  }

  function listDisplayed(): LocalNotification[] {
    deliverDueNotifications();
    return [...displayed.values()]
      .filter(({ expiresAtMs }) => expiresAtMs > Date.now())
      .map(({ notification }) => notification);
  }

  function listScheduled(): ScheduledNotification[] {
    deliverDueNotifications();
    return [...scheduled.values()];
  }

  async function dispatchPress(type: NotificationEvent['type'], id: string): Promise<void> {
    const notification = listDisplayed().find(candidate => candidate.id === id);
    if (!notification || (type === 'cancel' && !notification.cancelAction)) {
      throw new Error(`No displayed notification with id "${id}" accepts the event "${type}"`);
    }
    displayed.delete(id);
    await dispatcher.dispatchEvent({ type, notificationId: id, target: notification.target });
  }

  return {
    showNotification: notification => {
      displayNotification(notification);
      return Promise.resolve();
    },
    scheduleNotification: notification => {
      if (!scheduleNextOccurrence(notification)) {
        displayNotification(notification);
      }
      return Promise.resolve();
    },
    cancelNotification: id => {
      displayed.delete(id);
      scheduled.delete(id);
      return Promise.resolve();
    },
    listScheduledIds: () => Promise.resolve(listScheduled().map(({ id }) => id)),
    onNotificationEvent: dispatcher.subscribe,
    listDisplayed,
    listScheduled,
    pressNotification: id => dispatchPress('press', id),
    pressCancelAction: id => dispatchPress('cancel', id),
  };
}
