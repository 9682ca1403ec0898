import { selectCurrentAlert } from '../../../src/store/alerts/alertSelectors';
import { sendTestAlert } from '../../../src/store/alerts/sendTestAlert';
import {
  getCurrentPhase,
  listPostedAlerts,
  sendSos,
  startThunk,
  triggerSos,
} from '../../support/alerts';
import { createAlert, createContact } from '../../support/fixtures';
import { advanceTime, restartApplication, startApplication } from '../../support/startApplication';

const createPendingPromise = () => new Promise<never>(() => {});

it('posts the alert at the trigger, before the countdown ends', async () => {
  const app = await startApplication();

  await triggerSos(app);

  expect(listPostedAlerts(app)).toMatchObject([{ reason: 'button', ageMs: 0 }]);
  expect(getCurrentPhase(app)).toBe('countdown');
});

it('is active once the countdown has ended', async () => {
  const app = await startApplication();

  await sendSos(app);

  expect(getCurrentPhase(app)).toBe('active');
});

it('waits for the outbox write before it posts', async () => {
  const app = await startApplication();
  app.services.storage.setItem = createPendingPromise;

  await triggerSos(app);

  expect(listPostedAlerts(app)).toEqual([]);
});

it('waits for no other service before it posts', async () => {
  const app = await startApplication();
  const { location, device, keychain, permissions, backgroundTask, notifications } = app.services;
  location.getFreshFix = createPendingPromise;
  location.getLastKnownFix = createPendingPromise;
  device.getBatteryPercent = createPendingPromise;
  keychain.readSecret = createPendingPromise;
  permissions.checkPermission = createPendingPromise;
  backgroundTask.startTask = createPendingPromise;
  notifications.showNotification = createPendingPromise;

  await triggerSos(app);

  expect(listPostedAlerts(app)).toHaveLength(1);
});

it('posts the alert when the outbox write fails', async () => {
  const app = await startApplication();
  app.services.storage.setWriteError(new Error('Disk full'));

  await triggerSos(app);

  expect(app.server.alerts).toHaveLength(1);
});

it('posts nothing without contacts', async () => {
  const app = await startApplication({ contacts: [] });

  await sendSos(app);

  expect(listPostedAlerts(app)).toEqual([]);
});

it('reports the lack of contacts by notification in the background', async () => {
  const app = await startApplication({ contacts: [] });
  app.services.appState.setForeground(false);

  await triggerSos(app, 'bluetooth');

  expect(app.services.notifications.listDisplayed()).toMatchObject([
    { title: 'Add a contact first' },
  ]);
});

it('sends when the only contact was added on another phone', async () => {
  const app = await startApplication({ contacts: [] });
  app.server.contacts = [createContact()];

  await triggerSos(app);

  expect(app.server.alerts).toHaveLength(1);
});

it('ignores a second trigger during the countdown', async () => {
  const app = await startApplication();
  await triggerSos(app);

  await triggerSos(app, 'bluetooth');

  expect(listPostedAlerts(app)).toHaveLength(1);
});

it('adopts the alert that the server returns for a duplicate, with no new countdown', async () => {
  const app = await startApplication();
  app.api.onPost('/alerts').reply(200, createAlert({ id: 'first-alert' }));

  await triggerSos(app);

  expect(selectCurrentAlert(app.store.getState())?.id).toBe('first-alert');
  expect(getCurrentPhase(app)).toBe('active');
});

it('raises a second alert 30 s after the first', async () => {
  const app = await startApplication();
  await triggerSos(app);
  await advanceTime(30_000);

  await triggerSos(app);

  expect(app.server.alerts.map(alert => alert.state)).toEqual(['pending', 'sent']);
});

it('finds an alert that the server raised while the app was closed', async () => {
  const app = await startApplication();
  app.server.alerts.push(createAlert({ reason: 'timer' }));

  const restartedApp = await restartApplication(app);

  expect(getCurrentPhase(restartedApp)).toBe('active');
});

describe('test alert', () => {
  it('has a countdown', async () => {
    const app = await startApplication();

    await startThunk(app, sendTestAlert());

    expect(getCurrentPhase(app)).toBe('countdown');
  });

  it('is not retried after a failure', async () => {
    const app = await startApplication();
    app.server.network = 'offline';
    await expect(app.store.dispatch(sendTestAlert())).rejects.toMatchObject({
      code: 'unreachable',
    });

    app.server.network = 'online';
    await advanceTime(10_000);

    expect(app.server.alerts).toEqual([]);
  });
});
