import type { NotificationsService } from '../../services/notifications/NotificationsService';
import { formatClockTime } from '../../utils/time';
import { getWarningTimeMs } from '../../utils/timer/timerDuration';
import {
  describeRunningTimer,
  describeTimerNotice,
  describeUnconfirmedCancel,
} from '../../utils/timer/timerMessages';
import { selectIsForeground, selectPermissions } from '../device/deviceSlice';
import type { AppStore, StoreState } from '../types';
import { watchState } from '../watchState';
import { selectCancellingTimer, selectRunningTimer, type TrackedTimer } from './timerSelectors';
import { selectTimerNotice } from './timerSlice';

const NOTICE_NOTIFICATION_ID = 'timer-notice';

interface WarningText {
  title: string;
  body: string;
}

interface Warning {
  id: string;
  selectTimer: (state: StoreState) => TrackedTimer | null;
  describeTimer: (timer: TrackedTimer) => WarningText;
}

function describeApproachingEnd(timer: TrackedTimer): WarningText {
  const title = 'Your timer is about to run out';
  const time = formatClockTime(timer.alertsAtMs);
  switch (timer.status) {
    case 'starting':
      return {
        title,
        body: `It isn’t confirmed, so its SOS at ${time} may not go out without a connection.`,
      };
    case 'extending':
      return describeRunningTimer(timer, { isOverdue: false });
    case 'confirmed':
      return { title, body: `An SOS goes out at ${time}. Tap to add time or cancel.` };
  }
}

const WARNINGS: Warning[] = [
  {
    id: 'timer-warning',
    selectTimer: selectRunningTimer,
    describeTimer: describeApproachingEnd,
  },
  {
    id: 'timer-cancel-warning',
    selectTimer: selectCancellingTimer,
    describeTimer: timer => describeUnconfirmedCancel(timer, { isOverdue: false }),
  },
];

function watchWarning(
  store: AppStore,
  notifications: NotificationsService,
  { id, selectTimer, describeTimer }: Warning,
): void {
  watchState(
    store,
    // A warning that was scheduled before a permission was granted would stay inexact.
    state => [selectTimer(state)?.alertsAtMs, selectTimer(state)?.status, selectPermissions(state)],
    () => {
      const timer = selectTimer(store.getState());
      if (!timer) {
        void notifications.cancelNotification(id);
        return;
      }
      const timestampMs = getWarningTimeMs(timer);
      if (timestampMs > Date.now()) {
        const { title, body } = describeTimer(timer);
        // This removes a displayed warning that an extension has made obsolete.
        void notifications.cancelNotification(id);
        void notifications.scheduleNotification({ id, title, body, target: 'timer', timestampMs });
      }
    },
  );
}

/** A queued request can get its answer after the user has left the app. */
function watchNotice(store: AppStore, notifications: NotificationsService): void {
  const noticeAtStartup = selectTimerNotice(store.getState());

  watchState(store, selectTimerNotice, notice => {
    const message = describeTimerNotice(notice);
    if (!message) {
      void notifications.cancelNotification(NOTICE_NOTIFICATION_ID);
    } else if (notice !== noticeAtStartup && !selectIsForeground(store.getState())) {
      const { title, body } = message;
      void notifications.showNotification({
        id: NOTICE_NOTIFICATION_ID,
        title,
        body,
        target: 'timer',
      });
    }
  });
}

export function watchTimerNotifications(
  store: AppStore,
  notifications: NotificationsService,
): void {
  WARNINGS.forEach(warning => watchWarning(store, notifications, warning));
  watchNotice(store, notifications);
}
