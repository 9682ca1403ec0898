import type { LocationInput } from '../../../src/api/types';
import { endAlerts } from '../../../src/store/alerts/endAlerts';
import { locateDevice } from '../../../src/store/location/locationThunks';
import { listPostedAlerts, sendSos, startThunk, triggerSos } from '../../support/alerts';
import { createAlert, createSettings } from '../../support/fixtures';
import { POSITION, reportFixEachSecond } from '../../support/location';
import { listRequestBodies } from '../../support/mockApi';
import {
  advanceTime,
  startApplication,
  type TestApplication,
} from '../../support/startApplication';

const HOUR_MS = 3_600_000;

function listPostedFixes({ api }: TestApplication) {
  return listRequestBodies<{ location: LocationInput }>(api, 'post', '/location').map(
    body => body.location,
  );
}

it('sends the fix that was found during the hold, with the battery level', async () => {
  const app = await startApplication();
  app.services.location.setPosition(POSITION);
  await startThunk(app, locateDevice());
  await advanceTime(2_000);

  await triggerSos(app);

  expect(listPostedAlerts(app)).toMatchObject([
    { location: { ...POSITION, isApproximate: false, batteryPercent: 64 } },
  ]);
});

it('sends the last known fix as approximate while there is no fresh one', async () => {
  const app = await startApplication();
  app.services.location.setPosition(null);
  app.services.location.setLastKnownFix({ ...POSITION, timestampMs: Date.now() - 60_000 });
  await startThunk(app, locateDevice());

  await triggerSos(app);

  expect(listPostedAlerts(app)).toMatchObject([
    { location: { isApproximate: true, ageMs: 60_000 } },
  ]);
});

it('treats a fix that the provider stamped three hours ago as approximate', async () => {
  const app = await startApplication();
  app.services.location.setPosition({ ...POSITION, timestampMs: Date.now() - 3 * HOUR_MS });
  await startThunk(app, locateDevice());

  await triggerSos(app);

  expect(listPostedAlerts(app)).toMatchObject([
    { location: { isApproximate: true, ageMs: 10_800_000 } },
  ]);
});

it('sends no location once the permission is withdrawn', async () => {
  const app = await startApplication();
  await startThunk(app, locateDevice());
  app.services.permissions.setStatus('location', 'blocked');
  app.services.appState.setForeground(false);
  await advanceTime();

  await triggerSos(app);

  expect(listPostedAlerts(app)).toMatchObject([{ location: null }]);
});

it('posts the first fresh fix after dispatch at once, with live updates off', async () => {
  const app = await startApplication({ settings: createSettings({ liveUpdates: false }) });
  app.services.location.setPosition(null);
  await sendSos(app);

  app.services.location.setPosition(POSITION);
  await advanceTime();

  expect(listPostedFixes(app)).toMatchObject([POSITION]);
});

it('keeps location updates running until an ending is confirmed', async () => {
  const app = await startApplication({ alerts: [createAlert()] });
  app.server.network = 'offline';

  await startThunk(app, endAlerts('safe'));

  expect(app.services.location.isWatching()).toBe(true);
});

describe('live updates', () => {
  it.each([true, false])('post a fix every 10 s when isForeground is %s', async isForeground => {
    const app = await startApplication();
    app.services.appState.setForeground(isForeground);
    await sendSos(app);
    app.api.resetHistory();

    await reportFixEachSecond(app, 60);

    expect(listPostedFixes(app)).toHaveLength(6);
  });

  it('post nothing with the setting off', async () => {
    const app = await startApplication({ settings: createSettings({ liveUpdates: false }) });
    await sendSos(app);
    app.api.resetHistory();

    await reportFixEachSecond(app, 30);

    expect(listPostedFixes(app)).toEqual([]);
  });

  it('run the background task', async () => {
    const app = await startApplication();

    await sendSos(app);

    expect(app.services.backgroundTask.getRunningTask()).toMatchObject({ usesLocation: true });
  });

  it('stop when the alert ends', async () => {
    const app = await startApplication();
    await sendSos(app);

    await startThunk(app, endAlerts('safe'));

    expect(app.services.location.isWatching()).toBe(false);
  });

  it('stop the background task when the alert ends', async () => {
    const app = await startApplication();
    await sendSos(app);

    await startThunk(app, endAlerts('safe'));

    expect(app.services.backgroundTask.getRunningTask()).toBeNull();
  });

  it('stop 2 hours after dispatch', async () => {
    const dispatchedAt = new Date(Date.now() - 2 * HOUR_MS + 1_000).toISOString();
    const app = await startApplication({ alerts: [createAlert({ dispatchedAt })] });
    expect(app.services.location.isWatching()).toBe(true);

    await advanceTime(1_000);

    expect(app.services.location.isWatching()).toBe(false);
  });
});
