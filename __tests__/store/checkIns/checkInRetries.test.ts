// iOS suspends an app in the background, and its retries with it, unless location updates run.

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { checkIn } from '../../../src/store/checkIns/checkInsThunks';
import { startThunk } from '../../support/alerts';
import { createDailySchedule } from '../../support/fakeCheckInServer';
import {
  advanceTime,
  restartApplication,
  startApplication,
  type StartOptions,
} from '../../support/startApplication';

const HOUR_MS = 3_600_000;

/** Checks in at 21:00. By default that counts for a due time whose grace period ends at 01:00. */
async function checkInOffline(options?: StartOptions) {
  const schedule = createDailySchedule({}, '2027-01-16T00:00:00Z');
  const app = await startApplication({ schedule, ...options });
  app.server.network = 'offline';
  await startThunk(app, checkIn());
  return app;
}

it('runs location updates for an unconfirmed check-in', async () => {
  const { services } = await checkInOffline();

  expect(services.location.isWatching()).toBe(true);
});

it('stops them once the check-in is confirmed', async () => {
  const { services, server } = await checkInOffline();

  server.network = 'online';
  await advanceTime(4_000);

  expect(services.location.isWatching()).toBe(false);
});

it('runs them until the grace period ends', async () => {
  const { services } = await restartApplication(await checkInOffline(), 3.9 * HOUR_MS);

  expect(services.location.isWatching()).toBe(true);
});

it('stops them when the grace period ends', async () => {
  const { services } = await restartApplication(await checkInOffline(), 3.9 * HOUR_MS);

  await advanceTime(0.1 * HOUR_MS);

  expect(services.location.isWatching()).toBe(false);
});

it('runs them for a check-in after the grace period, which ends the alert', async () => {
  const schedule = createDailySchedule({}, '2027-01-15T19:00:00Z');

  const { services } = await checkInOffline({ schedule });

  expect(services.location.isWatching()).toBe(true);
});

it('does not run them while the missed check-in alert is off', async () => {
  const schedule = createDailySchedule({ missedAlertEnabled: false });

  const { services } = await checkInOffline({ schedule });

  expect(services.location.isWatching()).toBe(false);
});

it('does not run them on Android, which retries under its foreground service', async () => {
  const services = createFakeServices({ platform: 'android' });

  await checkInOffline({ services });

  expect(services.location.isWatching()).toBe(false);
});
