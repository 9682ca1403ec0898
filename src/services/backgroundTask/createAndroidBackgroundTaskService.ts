import type { AppStateService } from '../appState/AppStateService';
import { createSerialQueue } from '../createSerialQueue';
import type { PermissionName, PermissionsService } from '../permissions/PermissionsService';
import type { BackgroundTaskOptions, BackgroundTaskService } from './BackgroundTaskService';

export type ServiceType = 'location' | 'connectedDevice' | 'shortService';

export interface ForegroundService {
  /** Resolves with whether Android let the service start. Never rejects. */
  startForegroundTask: (types: ServiceType[]) => Promise<boolean>;
  stopForegroundTask: () => Promise<void>;
}

export function createAndroidBackgroundTaskService(
  foregroundService: ForegroundService,
  permissions: PermissionsService,
  appState: AppStateService,
): BackgroundTaskService {
  // Stopping a foreground service that is still starting crashes the app.
  const enqueueOperation = createSerialQueue();
  let runningTypes: ServiceType[] = [];

  async function isGranted(name: PermissionName): Promise<boolean> {
    return (await permissions.checkPermission(name)) === 'granted';
  }

  /** A type that lacks its permission throws in native code, where JavaScript cannot catch it. */
  async function selectTypes({
    usesLocation,
    usesBluetooth,
  }: BackgroundTaskOptions): Promise<ServiceType[]> {
    const types: ServiceType[] = [];
    const locationPermission = appState.isForeground() ? 'location' : 'backgroundLocation';
    // A button is pressed while the app is in the background, too late to add the location type.
    if ((usesLocation || usesBluetooth) && (await isGranted(locationPermission))) {
      types.push('location');
    }
    if (usesBluetooth && (await isGranted('bluetooth'))) {
      types.push('connectedDevice');
    }
    return types;
  }

  async function shouldKeepService(types: ServiceType[]): Promise<boolean> {
    if (runningTypes.length === 0) {
      return false;
    }
    // From the background, Android may refuse the replacement after the old service has stopped.
    const canRestart = appState.isForeground() || (await isGranted('unrestrictedBattery'));
    return !canRestart || types.every(type => runningTypes.includes(type));
  }

  async function stopTask(): Promise<void> {
    runningTypes = [];
    await foregroundService.stopForegroundTask();
  }

  async function startTask(options: BackgroundTaskOptions): Promise<boolean> {
    const types = await selectTypes(options);
    if (await shouldKeepService(types)) {
      return true;
    }
    await stopTask();
    // A service needs a type. This one needs no permission, and Android ends it after 3 minutes.
    const isRunning = await foregroundService.startForegroundTask(
      types.length > 0 ? types : ['shortService'],
    );
    runningTypes = isRunning ? types : [];
    return isRunning;
  }

  return {
    startTask: options => enqueueOperation(() => startTask(options)),
    stopTask: () => enqueueOperation(stopTask),
  };
}
