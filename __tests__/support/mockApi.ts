import { AxiosError, getAdapter, type AxiosInstance } from 'axios';
import MockAdapter from 'axios-mock-adapter';
import type {
  Alert,
  AlertSettings,
  CheckIn,
  CheckInSchedule,
  Contact,
  Entitlement,
  Photo,
  Timer,
  TriggerDevice,
  User,
} from '../../src/api/types';
import { mockAlertRoutes } from './fakeAlertServer';
import { mockCheckInRoutes } from './fakeCheckInServer';
import { mockTimerRoutes } from './fakeTimerServer';
import {
  createContact,
  createEntitlement,
  createSchedule,
  createSettings,
  createUser,
} from './fixtures';
import { parseBody } from './mockRequests';

const SERVER_HEADERS = { 'holdfast-api-version': '1' };

/** What the mocked server holds. A test may change it at any time. */
export interface ServerState {
  /**
   * With `losingResponses`, the server acts on each request and the app sees a network error. With
   * `captivePortal`, a Wi-Fi login service answers each request with status 200 and its own JSON.
   */
  network: 'online' | 'offline' | 'losingResponses' | 'captivePortal';
  user: User;
  contacts: Contact[];
  settings: AlertSettings;
  entitlement: Entitlement;
  alerts: Alert[];
  timers: Timer[];
  checkIns: CheckIn[];
  schedule: CheckInSchedule;
  photos: Photo[];
  triggerDevices: TriggerDevice[];
}

export function createServerState(overrides: Partial<ServerState>): ServerState {
  return {
    network: 'online',
    user: createUser(),
    contacts: [createContact()],
    settings: createSettings(),
    entitlement: createEntitlement(),
    alerts: [],
    timers: [],
    checkIns: [],
    schedule: createSchedule(),
    photos: [],
    triggerDevices: [],
    ...overrides,
  };
}

/** A test replaces a route by registering the same path or pattern again. */
export function mockApi(apiClient: AxiosInstance, server: ServerState) {
  const api = new MockAdapter(apiClient);
  api.onGet('/me').reply(() => [200, server.user]);
  api.onGet('/contacts').reply(() => [200, server.contacts]);
  api.onGet('/settings').reply(() => [200, server.settings]);
  api.onGet('/entitlement').reply(() => [200, server.entitlement]);
  api.onGet('/checkins').reply(() => [200, server.checkIns]);
  api.onGet('/photos').reply(() => [200, server.photos]);
  api.onGet('/trigger-devices').reply(() => [200, server.triggerDevices]);
  api.onPatch('/me').reply(config => [200, Object.assign(server.user, parseBody(config))]);
  api
    .onPatch('/settings')
    .reply(config => [200, Object.assign(server.settings, parseBody(config))]);
  api.onPost('/auth/logout').reply(204);
  mockAlertRoutes(api, server.alerts);
  mockTimerRoutes(api, server);
  mockCheckInRoutes(api, server);

  const sendToMock = getAdapter(apiClient.defaults.adapter);
  apiClient.defaults.adapter = async config => {
    const { network } = server;
    if (network === 'captivePortal') {
      return { status: 200, statusText: 'OK', headers: {}, data: { captive: true }, config };
    }
    const response = network === 'offline' ? null : await sendToMock(config);
    if (response === null || network === 'losingResponses') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return { ...response, headers: SERVER_HEADERS };
  };
  return api;
}

/** Returns the JSON bodies of the requests that reached the server and whose path ends as given. */
export function listRequestBodies<Body>(
  api: MockAdapter,
  method: 'post' | 'put' | 'patch' | 'delete',
  pathSuffix: string,
) {
  return api.history[method]
    .filter(config => config.url?.endsWith(pathSuffix))
    .map(parseBody<Body>);
}
