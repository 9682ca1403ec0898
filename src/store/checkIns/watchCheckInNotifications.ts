import { createSerialQueue } from '../../services/createSerialQueue';
import type {
  NotificationsService,
  ScheduledNotification,
} from '../../services/notifications/NotificationsService';
import {
  CHECK_IN_NOTIFICATION_ID_PREFIX,
  planCheckInNotifications,
} from '../../utils/checkIns/checkInNotifications';
import { selectIsForeground, selectPermissions } from '../device/deviceSlice';
import type { AppStore } from '../types';
import { watchState } from '../watchState';
import { selectDueTimes } from './checkInSelectors';
import { selectCheckInRefusal, selectConfirmedCheckIn, selectSchedule } from './checkInsSlice';

const REFUSAL_NOTIFICATION_ID = 'check-in-refusal';

async function replaceNotifications(
  notifications: NotificationsService,
  planned: ScheduledNotification[],
  { clearsDisplayed }: { clearsDisplayed: boolean },
): Promise<void> {
  const plannedIds = planned.map(({ id }) => id);
  for (const id of await notifications.listScheduledIds()) {
    if (id.startsWith(CHECK_IN_NOTIFICATION_ID_PREFIX) && !plannedIds.includes(id)) {
      await notifications.cancelNotification(id);
    }
  }
  for (const notification of planned) {
    if (clearsDisplayed) {
      await notifications.cancelNotification(notification.id);
    }
    await notifications.scheduleNotification(notification);
  }
}

function watchReminders(store: AppStore, notifications: NotificationsService): void {
  const enqueueOperation = createSerialQueue();
  let previousCheckInId = selectConfirmedCheckIn(store.getState())?.id;
  let isUpdateQueued = false;

  function updateNotifications(): Promise<void> {
    isUpdateQueued = false;
    const state = store.getState();
    const checkInId = selectConfirmedCheckIn(state)?.id;
    const clearsDisplayed = checkInId !== previousCheckInId;
    previousCheckInId = checkInId;
    const planned = planCheckInNotifications(selectDueTimes(state), {
      remindersEnabled: selectSchedule(state)?.remindersEnabled ?? false,
      nowMs: Date.now(),
    });
    return replaceNotifications(notifications, planned, { clearsDisplayed });
  }

  watchState(
    store,
    // The plan also depends on the date and the UTC offset, so each use of the app renews it.
    state => [selectDueTimes(state), selectPermissions(state), selectIsForeground(state)],
    () => {
      if (!isUpdateQueued) {
        isUpdateQueued = true;
        void enqueueOperation(updateNotifications);
      }
    },
  );
}

/** A queued check-in can be refused after the user has left the app. */
function watchRefusal(store: AppStore, notifications: NotificationsService): void {
  const refusalAtStartup = selectCheckInRefusal(store.getState());

  watchState(store, selectCheckInRefusal, refusal => {
    if (!refusal || refusal.isRetryable) {
      void notifications.cancelNotification(REFUSAL_NOTIFICATION_ID);
    } else if (refusal !== refusalAtStartup && !selectIsForeground(store.getState())) {
      void notifications.showNotification({
        id: REFUSAL_NOTIFICATION_ID,
        title: 'Your check-in wasn’t sent',
        body: refusal.message,
        target: 'checkIn',
      });
    }
  });
}

export function watchCheckInNotifications(
  store: AppStore,
  notifications: NotificationsService,
): void {
  watchReminders(store, notifications);
  watchRefusal(store, notifications);
}
