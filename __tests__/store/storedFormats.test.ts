// storedItemsV1.json holds the items exactly as version 1.0.0 writes them. Never edit it: a change
// that fails these tests needs a migration.

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { selectTrackedAlerts } from '../../src/store/alerts/alertSelectors';
import { getAlertPhase } from '../../src/store/alerts/TrackedAlert';
import { selectDueTimes } from '../../src/store/checkIns/checkInSelectors';
import { selectConfirmedCheckIn } from '../../src/store/checkIns/checkInsSlice';
import { selectAreContactsLoaded, selectContacts } from '../../src/store/contacts/contactsSlice';
import { selectPlan, selectUnsentReceipt } from '../../src/store/entitlement/entitlementSlice';
import { selectHistory } from '../../src/store/history/historySelectors';
import { selectLastFix } from '../../src/store/location/locationFixSlice';
import { selectPhoto } from '../../src/store/photo/photoSlice';
import { selectIsPinEnabled } from '../../src/store/pin/pinSlice';
import { submitPin } from '../../src/store/pin/pinThunks';
import {
  selectIsDiscreetModeOn,
  selectIsEarphoneOn,
  selectThemePreference,
} from '../../src/store/preferences/preferencesSlice';
import { selectRegionChange } from '../../src/store/region/regionSelectors';
import { selectEmergencyNumber } from '../../src/store/region/selectEmergencyNumber';
import { selectAppStage, selectUser } from '../../src/store/session/sessionSlice';
import { selectSettings } from '../../src/store/settings/alertSettingsSlice';
import { selectRunningTimer } from '../../src/store/timer/timerSelectors';
import { selectPairedButtons } from '../../src/store/triggers/buttonSelectors';
import type { StoreState } from '../../src/store/types';
import { startThunk } from '../support/alerts';
import { createContact, createSettings, createUser } from '../support/fixtures';
import { listRequestBodies } from '../support/mockApi';
import { advanceTime, startApplication, type StartOptions } from '../support/startApplication';
import STORED_ITEMS from './storedItemsV1.json';

const POSITION = { lat: 51.5007, lng: -0.1246, accuracyM: 12 };

/** Starts 20 s after the outbox's entries were queued, in France and without a location signal. */
function startWithStoredItems(network: StartOptions['network']) {
  jest.setSystemTime(new Date('2027-01-15T21:01:00Z'));
  const services = createFakeServices();
  services.device.setCountryCode('FR');
  services.device.setTimeZone('Europe/Paris');
  services.location.setPosition(null);
  for (const [key, value] of Object.entries(STORED_ITEMS)) {
    services.keyValueStore.setItem(key, value);
  }
  // `isSignedIn` would write a token of its own.
  return startApplication({ services, network, isSignedIn: false });
}

describe('the outbox', () => {
  it.each([
    [
      'post',
      '/alerts',
      { id: 'alert-2', reason: 'voice', message: 'By the bridge', ageMs: 20_000 },
    ],
    ['post', '/alerts/alert-1/safe', { ageMs: 20_000 }],
    [
      'put',
      '/timers/timer-1',
      { state: 'running', durationSec: 1_500, note: 'Along the canal', ageMs: 58_000 },
    ],
    ['post', '/checkins', { id: 'check-in-2', ageMs: 20_000, location: POSITION }],
  ] as const)('sends its entry for %s %s', async (method, path, expectedBody) => {
    const { api } = await startWithStoredItems('losingResponses');

    expect(listRequestBodies(api, method, path)[0]).toMatchObject(expectedBody);
  });
});

describe('the slices', () => {
  const cases: [string, (state: StoreState) => unknown, unknown][] = [
    ['profile', selectUser, createUser()],
    ['app stage', selectAppStage, 'main'],
    ['contacts', selectContacts, [createContact()]],
    ['loaded state of the contacts', selectAreContactsLoaded, true],
    ['settings', selectSettings, createSettings({ message: 'Walking home' })],
    ['plan', selectPlan, 'pass'],
    ['receipt', selectUnsentReceipt, '{"plan":"monthly","purchasedAt":"2027-01-15T21:00:40.000Z"}'],
    ['theme', selectThemePreference, 'dark'],
    ['discreet mode', selectIsDiscreetModeOn, true],
    ['earphone trigger', selectIsEarphoneOn, true],
    ['emergency number', selectEmergencyNumber, '112'],
    ['confirmed region', selectRegionChange, null],
    ['last fix', selectLastFix, { ...POSITION, timestampMs: Date.parse('2027-01-15T21:00:40Z') }],
    ['photo', selectPhoto, { id: 'photo-1', url: '/photos/photo-1' }],
    ['PIN status', selectIsPinEnabled, true],
    ['last confirmed check-in', selectConfirmedCheckIn, { id: 'check-in-1', state: 'sent' }],
    ['check-in schedule', selectDueTimes, [{ alertsAtMs: Date.parse('2027-01-16T23:00:00Z') }]],
    ['paired button', selectPairedButtons, [{ id: 'device-1', bleId: 'FF:FF:10:42:7A:01' }]],
    [
      'timer',
      selectRunningTimer,
      { id: 'timer-1', status: 'extending', alertsAtMs: Date.parse('2027-01-15T21:10:02Z') },
    ],
    [
      'tracked alerts',
      selectTrackedAlerts,
      [
        { id: 'alert-2', message: 'By the bridge', confirmed: null, hasOpenedComposer: true },
        { id: 'alert-1', requestedResolution: 'safe', confirmed: { state: 'sent' } },
      ],
    ],
    [
      'phases of the alerts',
      state => selectTrackedAlerts(state).map(getAlertPhase),
      ['offline_sms', 'ending'],
    ],
    [
      'history, with a revealed duress alert',
      selectHistory,
      [{ id: 'alert-2' }, { id: 'alert-1' }, { id: 'alert-0', reason: 'duress' }],
    ],
  ];

  it.each(cases)('hold the %s', async (_description, selectValue, expected) => {
    const { store } = await startWithStoredItems('offline');

    expect({ value: selectValue(store.getState()) }).toMatchObject({ value: expected });
  });

  it('do not open the composer a second time', async () => {
    const { services } = await startWithStoredItems('offline');

    await advanceTime(5_000);

    expect(services.telephony.composedMessages).toEqual([]);
  });
});

describe('the keychain', () => {
  it('holds the token', async () => {
    const { api } = await startWithStoredItems('losingResponses');

    expect(api.history.post[0]?.headers?.Authorization).toBe('Bearer token-1');
  });

  it('holds the safety PIN', async () => {
    const { store } = await startWithStoredItems('offline');

    expect(await store.dispatch(submitPin('2580'))).toBe(true);
  });

  it('holds the duress PIN', async () => {
    const app = await startWithStoredItems('online');

    await startThunk(app, submitPin('1397'));

    expect(app.server.alerts[0]?.reason).toBe('duress');
  });

  it('holds one wrong attempt, so four more start a lockout', async () => {
    const { store } = await startWithStoredItems('offline');

    for (const wrongPin of ['0001', '0002', '0003', '0004']) {
      await store.dispatch(submitPin(wrongPin));
    }

    expect(await store.dispatch(submitPin('2580'))).toBe(false);
  });
});
