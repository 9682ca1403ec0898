import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { preferencesChanged } from '../../../src/store/preferences/preferencesSlice';
import { tokenRevoked } from '../../../src/store/session/sessionSlice';
import { signOut } from '../../../src/store/session/sessionThunks';
import {
  getCurrentPhase,
  listPostedAlerts,
  sendSos,
  startThunk,
  triggerSos,
} from '../../support/alerts';
import { createAlert } from '../../support/fixtures';
import { createEndedAlert } from '../../support/history';
import {
  advanceTime,
  restartApplication,
  startApplication,
  type TestApplication,
} from '../../support/startApplication';
import { setForeground } from '../../support/triggers';

const SIRI_ALERT = { id: 'siri-1', reason: 'voice' } as const;

describe('the shared context', () => {
  /** Reports a fix each second, with latitudes from 1 to `durationSec`. */
  async function streamFixes({ services }: TestApplication, durationSec: number) {
    for (let lat = 1; lat <= durationSec; lat += 1) {
      await advanceTime(1_000);
      services.location.setPosition({ lat, lng: 0, accuracyM: 10 });
    }
  }

  it('holds the API address after sign-in', async () => {
    const { services } = await startApplication();

    expect(services.extensions.getSharedContext()?.apiUrl).toBe(services.apiUrl);
  });

  it('follows discreet mode', async () => {
    const { services, store } = await startApplication();

    store.dispatch(preferencesChanged({ isDiscreetModeOn: true }));

    expect(services.extensions.getSharedContext()?.isDiscreet).toBe(true);
  });

  it('is written twice in 30 s of streaming fixes', async () => {
    const app = await startApplication();
    await sendSos(app);
    const shareContext = jest.spyOn(app.services.extensions, 'shareContext');

    await streamFixes(app, 30);

    expect(shareContext).toHaveBeenCalledTimes(2);
  });

  it('gets the latest fix when the app goes to the background', async () => {
    const app = await startApplication();
    await sendSos(app);
    await streamFixes(app, 3);

    await setForeground(app, false);

    expect(app.services.extensions.getSharedContext()?.lastFix).toEqual({
      lat: 3,
      lng: 0,
      accuracyM: 10,
      capturedAt: Date.parse('2027-01-15T21:00:08Z'),
    });
  });

  it('is cleared at sign-out', async () => {
    const app = await startApplication();

    await startThunk(app, signOut());

    expect(app.services.extensions.getSharedContext()).toBeNull();
  });

  it('is kept when the token is revoked', async () => {
    const { services, store } = await startApplication();

    store.dispatch(tokenRevoked());

    expect(services.extensions.getSharedContext()).not.toBeNull();
  });
});

describe('an unconfirmed saved alert', () => {
  it('is posted at start-up with its id, age and message', async () => {
    const services = createFakeServices();
    const triggeredAt = Date.now() - 90_000;
    services.extensions.saveAlert({ ...SIRI_ALERT, triggeredAt, message: 'By the canal' });

    const app = await startApplication({ services });

    expect(listPostedAlerts(app)).toMatchObject([
      { id: 'siri-1', reason: 'voice', ageMs: 90_000, message: 'By the canal' },
    ]);
  });

  it('is posted with its location when the app has no newer fix', async () => {
    const app = await startApplication();
    app.services.location.setPosition(null);
    const location = { lat: 48.1372, lng: 11.5756, accuracyM: 8, capturedAt: Date.now() };

    app.services.extensions.saveAlert({ ...SIRI_ALERT, location });
    await advanceTime();

    expect(listPostedAlerts(app)).toMatchObject([{ location: { lat: 48.1372, lng: 11.5756 } }]);
  });

  it('is posted from the background', async () => {
    const app = await startApplication();
    await setForeground(app, false);

    app.services.extensions.saveAlert(SIRI_ALERT);
    await advanceTime();

    expect(listPostedAlerts(app)).toMatchObject([{ id: 'siri-1' }]);
  });

  it('gets no notification besides that of the extension', async () => {
    const app = await startApplication();
    await setForeground(app, false);

    app.services.extensions.saveAlert(SIRI_ALERT);
    await advanceTime();

    expect(app.services.notifications.listDisplayed()).toEqual([]);
  });

  it('is posted on the return to the foreground when it raised no event', async () => {
    const services = createFakeServices();
    services.extensions.onSavedAlertsChange = () => () => undefined;
    const app = await startApplication({ services });
    await setForeground(app, false);
    services.extensions.saveAlert({ id: 'message-1', reason: 'message_ext' });

    await setForeground(app, true);

    expect(listPostedAlerts(app)).toMatchObject([{ reason: 'message_ext' }]);
  });

  it('is posted once when it is listed twice', async () => {
    const app = await startApplication();

    app.services.extensions.saveAlert(SIRI_ALERT);
    app.services.extensions.saveAlert(SIRI_ALERT);
    await advanceTime();

    expect(listPostedAlerts(app)).toHaveLength(1);
  });

  it('is not dropped as the duplicate of an alert that was triggered much later', async () => {
    const app = await startApplication();
    await triggerSos(app);

    app.services.extensions.saveAlert({ ...SIRI_ALERT, triggeredAt: Date.now() - 600_000 });
    await advanceTime();

    expect(listPostedAlerts(app)).toMatchObject([{ reason: 'button' }, { id: 'siri-1' }]);
  });

  it('stays saved when the outbox cannot be written', async () => {
    const { services, server } = await startApplication();
    server.network = 'offline';
    services.storage.setWriteError(new Error('Disk full'));

    services.extensions.saveAlert(SIRI_ALERT);
    await advanceTime();

    expect(await services.extensions.listSavedAlerts()).toHaveLength(1);
  });

  it('is removed once the outbox has it', async () => {
    const { services, server } = await startApplication();
    server.network = 'offline';

    services.extensions.saveAlert(SIRI_ALERT);
    await advanceTime();

    expect(await services.extensions.listSavedAlerts()).toEqual([]);
  });

  it('is retried after a restart', async () => {
    const app = await startApplication();
    app.server.network = 'offline';
    app.services.extensions.saveAlert(SIRI_ALERT);
    await advanceTime();

    app.server.network = 'online';
    const restartedApp = await restartApplication(app);

    expect(listPostedAlerts(restartedApp)).toMatchObject([{ id: 'siri-1' }]);
  });
});

describe('a confirmed saved alert', () => {
  it('is adopted without another POST', async () => {
    const app = await startApplication();
    app.server.alerts.push(createAlert({ id: 'alert-1' }));

    app.services.extensions.saveAlert({ ...SIRI_ALERT, confirmedId: 'alert-1' });
    await advanceTime();

    expect(getCurrentPhase(app)).toBe('active');
    expect(listPostedAlerts(app)).toEqual([]);
  });

  it('is not shown when it has ended', async () => {
    const app = await startApplication();
    app.server.alerts.push(createEndedAlert({ id: 'alert-1' }));

    app.services.extensions.saveAlert({ ...SIRI_ALERT, confirmedId: 'alert-1' });
    await advanceTime();

    expect(getCurrentPhase(app)).toBeNull();
  });

  it('stays saved while the server is unreachable', async () => {
    const { services, server } = await startApplication();
    server.network = 'offline';

    services.extensions.saveAlert({ ...SIRI_ALERT, confirmedId: 'alert-1' });
    await advanceTime();

    expect(await services.extensions.listSavedAlerts()).toHaveLength(1);
  });
});

describe('a cancelled saved alert', () => {
  it('is cancelled on the server that confirmed it', async () => {
    const { services, server } = await startApplication();
    server.alerts.push(createAlert({ id: 'siri-1', state: 'pending', dispatchedAt: null }));

    services.extensions.saveAlert({
      ...SIRI_ALERT,
      confirmedId: 'siri-1',
      cancelledAt: Date.now(),
    });
    await advanceTime();

    expect(server.alerts).toMatchObject([{ state: 'cancelled' }]);
  });

  it('is cancelled under its own id when the server merged it into another alert', async () => {
    const { services, api } = await startApplication({ alerts: [createAlert({ id: 'alert-1' })] });

    services.extensions.saveAlert({
      ...SIRI_ALERT,
      confirmedId: 'alert-1',
      cancelledAt: Date.now(),
    });
    await advanceTime();

    expect(api.history.post.map(({ url }) => url)).toEqual(['/alerts/siri-1/cancel']);
  });

  it('replaces the queued request when it was never confirmed', async () => {
    const app = await startApplication();
    app.server.network = 'offline';
    app.services.extensions.saveAlert(SIRI_ALERT);
    await advanceTime(1_000);
    app.services.extensions.saveAlert({ ...SIRI_ALERT, cancelledAt: Date.now() });
    await advanceTime();

    app.server.network = 'online';
    await advanceTime(10_000);

    expect(listPostedAlerts(app)).toMatchObject([{ id: 'siri-1', resolution: 'cancelled' }]);
  });
});
