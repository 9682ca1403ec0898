import { act } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { ITAG_DEVICE } from '../../dev/fakes/fakeBleDevices';
import type { TriggerDevice, TriggerDeviceInput, TriggerDeviceUpdate } from '../../src/api/types';
import { pairButton } from '../../src/store/triggers/triggersThunks';
import { startThunk } from './alerts';
import { getResourceId, parseBody } from './mockRequests';
import {
  advanceTime,
  startApplication,
  type StartOptions,
  type TestApplication,
} from './startApplication';

export const DEVICE_PATH_PATTERN = /^\/trigger-devices\/[^/]+$/;

export function createTriggerDevice(overrides: Partial<TriggerDevice> = {}): TriggerDevice {
  return {
    id: 'device-1',
    name: 'iTAG',
    bleId: ITAG_DEVICE.bleId,
    batteryPercent: null,
    lastSeen: new Date().toISOString(),
    ...overrides,
  };
}

/** Applies the requests that change trigger devices to `server.triggerDevices`. */
export function mockTriggerDeviceRoutes({ api, server }: TestApplication) {
  api.onPost('/trigger-devices').reply(config => {
    const id = `device-${server.triggerDevices.length + 1}`;
    const device = createTriggerDevice({ id, ...parseBody<TriggerDeviceInput>(config) });
    server.triggerDevices = [...server.triggerDevices, device];
    return [201, device];
  });
  api.onPatch(DEVICE_PATH_PATTERN).reply(config => {
    const id = getResourceId(config);
    server.triggerDevices = server.triggerDevices.map(device =>
      device.id === id ? { ...device, ...parseBody<TriggerDeviceUpdate>(config) } : device,
    );
    return [200, server.triggerDevices.find(device => device.id === id)];
  });
  api.onDelete(DEVICE_PATH_PATTERN).reply(config => {
    const id = getResourceId(config);
    server.triggerDevices = server.triggerDevices.filter(device => device.id !== id);
    return [204];
  });
}

/** Pairs `device` and waits until it is armed. */
export async function pairFakeButton(app: TestApplication, { bleId, name } = ITAG_DEVICE) {
  mockTriggerDeviceRoutes(app);
  await startThunk(app, pairButton({ bleId, name }));
  await advanceTime(2_000);
}

/** Starts the app with the iTAG paired as `device-1`. */
export async function startWithButton(options?: StartOptions) {
  const app = await startApplication(options);
  await pairFakeButton(app);
  return app;
}

/** Restarts the app in the background, with the iTAG out of range. */
export async function restartOutOfRange(previous: TestApplication) {
  await advanceTime(100);
  jest.clearAllTimers();
  const services = createFakeServices({ keyValueStore: previous.services.keyValueStore });
  services.appState.setForeground(false);
  services.bleClient.setInRange(ITAG_DEVICE.bleId, false);
  return startApplication({ ...previous.server, services });
}

/** Runs `emitEvent`, which calls a fake's control, and lets the app react. */
export async function simulateEvent(emitEvent: () => void) {
  act(emitEvent);
  await advanceTime();
}

export function pressFakeButton({ services }: TestApplication, { bleId } = ITAG_DEVICE) {
  return simulateEvent(() => services.bleClient.pressButton(bleId));
}

export function setButtonInRange({ services }: TestApplication, isInRange: boolean) {
  return simulateEvent(() => services.bleClient.setInRange(ITAG_DEVICE.bleId, isInRange));
}

export function setForeground({ services }: TestApplication, isForeground: boolean) {
  return simulateEvent(() => services.appState.setForeground(isForeground));
}

/** Presses volume up once for each item of `pausesMs`, and waits that long after the press. */
export async function pressVolumeUp({ services }: TestApplication, pausesMs: number[]) {
  for (const pauseMs of pausesMs) {
    act(services.volume.pressVolumeUp);
    await advanceTime(pauseMs);
  }
}

export function triplePressVolumeUp(app: TestApplication) {
  return pressVolumeUp(app, [300, 300, 800]);
}
