import { createFakeAppState } from '../../dev/fakes/createFakeAppState';
import { createFakePermissions } from '../../dev/fakes/createFakePermissions';
import {
  createAndroidBackgroundTaskService,
  type ServiceType,
} from '../../src/services/backgroundTask/createAndroidBackgroundTaskService';

const LOCATION_TASK = { usesLocation: true, usesBluetooth: false };
const BLUETOOTH_TASK = { usesLocation: false, usesBluetooth: true };

function createBackgroundTask({ isStartAllowed = true } = {}) {
  const appState = createFakeAppState();
  const permissions = createFakePermissions();
  const starts: ServiceType[][] = [];
  let isRunning = false;
  const foregroundService = {
    startForegroundTask: (types: ServiceType[]) => {
      starts.push(types);
      isRunning = isStartAllowed;
      return Promise.resolve(isRunning);
    },
    stopForegroundTask: () => {
      isRunning = false;
      return Promise.resolve();
    },
  };
  const task = createAndroidBackgroundTaskService(foregroundService, permissions, appState);
  return { task, appState, permissions, starts, isRunning: () => isRunning };
}

it('includes the location type for a button, so that a press in the background gets a fix', async () => {
  const { task, starts } = createBackgroundTask();

  await task.startTask(BLUETOOTH_TASK);

  expect(starts).toEqual([['location', 'connectedDevice']]);
});

it('omits a type whose permission is not granted', async () => {
  const { task, permissions, starts } = createBackgroundTask();
  permissions.setStatus('bluetooth', 'blocked');

  await task.startTask(BLUETOOTH_TASK);

  expect(starts).toEqual([['location']]);
});

it('omits the location type in the background without background permission', async () => {
  const { task, appState, permissions, starts } = createBackgroundTask();
  permissions.setStatus('backgroundLocation', 'blocked');
  appState.setForeground(false);

  await task.startTask(BLUETOOTH_TASK);

  expect(starts).toEqual([['connectedDevice']]);
});

it('starts a short service when no other type is permitted', async () => {
  const { task, permissions, starts } = createBackgroundTask();
  permissions.setStatus('location', 'blocked');

  await task.startTask(LOCATION_TASK);

  expect(starts).toEqual([['shortService']]);
});

it('keeps a service that already has the types', async () => {
  const { task, starts } = createBackgroundTask();
  await task.startTask(BLUETOOTH_TASK);

  await task.startTask(LOCATION_TASK);

  expect(starts).toHaveLength(1);
});

it('restarts the service in the foreground to add a type', async () => {
  const { task, starts } = createBackgroundTask();
  await task.startTask(LOCATION_TASK);

  await task.startTask(BLUETOOTH_TASK);

  expect(starts).toEqual([['location'], ['location', 'connectedDevice']]);
});

it('keeps the service in the background when a restart could be refused', async () => {
  const { task, appState, permissions, starts } = createBackgroundTask();
  permissions.setStatus('unrestrictedBattery', 'blocked');
  await task.startTask(LOCATION_TASK);
  appState.setForeground(false);

  await task.startTask(BLUETOOTH_TASK);

  expect(starts).toEqual([['location']]);
});

it('tries again after a refused start', async () => {
  const { task, starts } = createBackgroundTask({ isStartAllowed: false });
  await task.startTask(LOCATION_TASK);

  await task.startTask(LOCATION_TASK);

  expect(starts).toHaveLength(2);
});

it('applies a stop that is requested while the start is pending', async () => {
  const { task, isRunning } = createBackgroundTask();

  await Promise.all([task.startTask(LOCATION_TASK), task.stopTask()]);

  expect(isRunning()).toBe(false);
});
