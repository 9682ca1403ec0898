import { act } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { createApplication } from '../../src/createApplication';
import type { AppServices } from '../../src/services/AppServices';
import { createServerState, mockApi, type ServerState } from './mockApi';

export interface StartOptions extends Partial<ServerState> {
  services?: FakeServices;
  serviceOverrides?: Partial<AppServices>;
  isSignedIn?: boolean;
}

/** Advances the fake clock, and lets every promise and render that results from it finish. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function launchApplication(
  services: FakeServices,
  server: ServerState,
  serviceOverrides?: Partial<AppServices>,
) {
  const application = createApplication({ ...services, ...serviceOverrides });
  const api = mockApi(application.apiClient, server);
  await advanceTime();
  return { application, store: application.store, services, api, server };
}

export type TestApplication = Awaited<ReturnType<typeof launchApplication>>;

/** Starts the app without screens. By default Maya is signed in, with Sam as her contact. */
export async function startApplication({
  services = createFakeServices(),
  serviceOverrides,
  isSignedIn = true,
  ...serverOverrides
}: StartOptions = {}) {
  if (isSignedIn) {
    await services.keychain.writeSecret('sessionToken', 'token-1');
  }
  return launchApplication(services, createServerState(serverOverrides), serviceOverrides);
}

/** Ends the process at once, so that redux-persist loses its pending writes, and starts a new one. */
export function crashAndRestartApplication({ services, server }: TestApplication, downtimeMs = 0) {
  const restartTimeMs = Date.now() + downtimeMs;
  jest.clearAllTimers();
  jest.setSystemTime(restartTimeMs);
  const { keyValueStore, device } = services;
  return launchApplication(
    createFakeServices({ keyValueStore, platform: device.platform }),
    server,
  );
}

/** Gives redux-persist 100 ms to write, then restarts the app with the same storage and server. */
export async function restartApplication(previous: TestApplication, downtimeMs = 0) {
  await advanceTime(100);
  return crashAndRestartApplication(previous, downtimeMs);
}
