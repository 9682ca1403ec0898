import type { Unsubscribe } from '../Unsubscribe';
import type { NotificationEvent, NotificationListener } from './NotificationsService';

interface NotificationDispatcher {
  subscribe: (listener: NotificationListener) => Unsubscribe;
  /** Resolves when every listener has handled `event`. */
  dispatchEvent: (event: NotificationEvent) => Promise<void>;
}

/** Holds events back until the first listener subscribes, since a press can launch the app. */
export function createNotificationDispatcher(): NotificationDispatcher {
  const listeners = new Set<NotificationListener>();
  const pendingDispatches: (() => void)[] = [];

  return {
    subscribe: listener => {
      listeners.add(listener);
      pendingDispatches.splice(0).forEach(resumeDispatch => resumeDispatch());
      return () => {
        listeners.delete(listener);
      };
    },
    dispatchEvent: async event => {
      if (listeners.size === 0) {
        await new Promise<void>(resolve => pendingDispatches.push(resolve));
      }
      await Promise.all([...listeners].map(async listener => listener(event)));
    },
  };
}
