import { Platform } from 'react-native';
import BackgroundActions from 'react-native-background-actions';
import type { AppStateService } from '../appState/AppStateService';
import type { PermissionsService } from '../permissions/PermissionsService';
import type { BackgroundTaskService } from './BackgroundTaskService';
import {
  createAndroidBackgroundTaskService,
  type ServiceType,
} from './createAndroidBackgroundTaskService';

const SERVICE_START_TIMEOUT_MS = 5_000;

// The wording never changes, so that the notification cannot reveal a duress alert.
const TASK_OPTIONS = {
  taskName: 'Holdfast',
  taskTitle: 'Holdfast',
  taskDesc: 'Running in the background',
  taskIcon: { name: 'ic_notification', type: 'drawable' },
};

/** The library stops when its task resolves. The work itself happens in the store's listeners. */
function waitIndefinitely(): Promise<void> {
  return new Promise(() => undefined);
}

/** `start` resolves before the service starts. Only a call of the task proves that it did. */
function startForegroundTask(foregroundServiceType: ServiceType[]): Promise<boolean> {
  return new Promise(resolve => {
    function runTask(): Promise<void> {
      resolve(true);
      return waitIndefinitely();
    }

    setTimeout(() => resolve(false), SERVICE_START_TIMEOUT_MS);
    BackgroundActions.start(runTask, { ...TASK_OPTIONS, foregroundServiceType }).catch(() =>
      resolve(false),
    );
  });
}

function stopTask(): Promise<void> {
  return BackgroundActions.stop();
}

/** Each call begins a new iOS background task, since the previous one may have expired. */
async function startIosTask(): Promise<boolean> {
  await BackgroundActions.start(waitIndefinitely, TASK_OPTIONS);
  return true;
}

export function createNativeBackgroundTaskService(
  permissions: PermissionsService,
  appState: AppStateService,
): BackgroundTaskService {
  return Platform.OS === 'android'
    ? createAndroidBackgroundTaskService(
        { startForegroundTask, stopForegroundTask: stopTask },
        permissions,
        appState,
      )
    : { startTask: startIosTask, stopTask };
}
