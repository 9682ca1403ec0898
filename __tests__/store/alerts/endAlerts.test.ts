import {
  cancelCountdown,
  dismissEndedAlerts,
  endAlerts,
} from '../../../src/store/alerts/endAlerts';
import { alertReceived } from '../../../src/store/alerts/trackedAlertsSlice';
import {
  getCurrentPhase,
  listPostedAlerts,
  sendSos,
  startThunk,
  triggerSos,
} from '../../support/alerts';
import { createAlert } from '../../support/fixtures';
import { listRequestBodies } from '../../support/mockApi';
import { advanceTime, restartApplication, startApplication } from '../../support/startApplication';

it('cancels before dispatch at 4 s', async () => {
  const app = await startApplication();
  await triggerSos(app);
  await advanceTime(4_000);

  await startThunk(app, cancelCountdown());

  expect(app.server.alerts).toMatchObject([{ state: 'cancelled', dispatchedAt: null }]);
});

it('ignores Cancel after the window, even if the app was suspended during it', async () => {
  const app = await startApplication();
  await triggerSos(app);
  jest.setSystemTime(Date.now() + 6_000);

  await startThunk(app, cancelCountdown());

  expect(app.server.alerts).toMatchObject([{ resolvedAt: null }]);
});

it('leaves an earlier alert running when a later one is cancelled', async () => {
  const app = await startApplication({ alerts: [createAlert()] });
  await advanceTime(60_000);
  await triggerSos(app);

  await startThunk(app, cancelCountdown());

  expect(app.server.alerts.map(alert => alert.state)).toEqual(['cancelled', 'sent']);
});

it('ends every open alert', async () => {
  const app = await startApplication({
    alerts: [createAlert({ id: 'first' }), createAlert({ id: 'second' })],
  });

  await startThunk(app, endAlerts('safe'));

  expect(app.server.alerts.map(alert => alert.resolution)).toEqual(['safe', 'safe']);
});

it('shows an ending as unconfirmed while offline', async () => {
  const app = await startApplication({ alerts: [createAlert()] });
  app.server.network = 'offline';

  await startThunk(app, endAlerts('safe'));

  expect(getCurrentPhase(app)).toBe('ending');
});

it('retries an ending after a restart, with the age of the press', async () => {
  const app = await startApplication({ alerts: [createAlert()] });
  app.server.network = 'offline';
  await startThunk(app, endAlerts('stopped'));

  app.server.network = 'online';
  const restartedApp = await restartApplication(app, 60_000);

  expect(listRequestBodies(restartedApp.api, 'post', '/stop')).toEqual([{ ageMs: 60_100 }]);
});

it('retries an ending that a Wi-Fi login service answered', async () => {
  const app = await startApplication({ alerts: [createAlert()] });
  app.server.network = 'captivePortal';
  await startThunk(app, endAlerts('safe'));

  app.server.network = 'online';
  await advanceTime(4_000);

  expect(app.server.alerts).toMatchObject([{ resolution: 'safe' }]);
});

it('never dispatches an alert that was ended while offline', async () => {
  const app = await startApplication();
  app.server.network = 'offline';
  await sendSos(app);
  await startThunk(app, endAlerts('safe'));

  app.server.network = 'online';
  await advanceTime(10_000);

  expect(app.server.alerts).toMatchObject([{ state: 'cancelled', dispatchedAt: null }]);
});

it('ends an alert that the server received without the app knowing', async () => {
  const app = await startApplication();
  app.server.network = 'losingResponses';
  await sendSos(app);

  await startThunk(app, endAlerts('safe'));

  expect(app.server.alerts).toMatchObject([{ resolution: 'safe' }]);
});

it('shows the alert as active again when the server refuses an outdated ending', async () => {
  const app = await startApplication({ alerts: [createAlert()] });
  app.api
    .onPost(/\/safe$/)
    .reply(409, { code: 'outdated_ending', message: 'SOS was pressed again.' });

  await startThunk(app, endAlerts('safe'));

  expect(getCurrentPhase(app)).toBe('active');
});

it('learns by polling that a contact ended the alert', async () => {
  const alert = createAlert();
  const app = await startApplication({ alerts: [alert] });
  Object.assign(alert, { state: 'resolved', resolution: 'contact', resolvedAt: alert.createdAt });

  await advanceTime(2_000);

  expect(getCurrentPhase(app)).toBe('ended');
});

it('does not revive a dismissed alert when an older response arrives late', async () => {
  const lateResponse = createAlert();
  const app = await startApplication({ alerts: [createAlert()] });
  await startThunk(app, endAlerts('safe'));
  await startThunk(app, dismissEndedAlerts());

  app.store.dispatch(alertReceived(lateResponse));

  expect(getCurrentPhase(app)).toBeNull();
});

it('marks an SOS that follows an unconfirmed ending, so that the ending cannot stop it', async () => {
  const app = await startApplication({ alerts: [createAlert()] });
  app.server.network = 'offline';
  await startThunk(app, endAlerts('safe'));
  app.server.network = 'online';

  await triggerSos(app);

  expect(listPostedAlerts(app)).toMatchObject([{ followsEnding: true }]);
});

it('leaves an SOS unmarked once the ending is confirmed', async () => {
  const app = await startApplication({ alerts: [createAlert()] });
  await startThunk(app, endAlerts('safe'));

  await triggerSos(app);

  expect(listPostedAlerts(app)).toMatchObject([{ followsEnding: false }]);
});
