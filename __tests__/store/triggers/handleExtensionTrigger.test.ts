import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { preferencesChanged } from '../../../src/store/preferences/preferencesSlice';
import { TRIGGER_NOTIFICATION_ID } from '../../../src/utils/triggers/triggerNotifications';
import { listPostedAlerts } from '../../support/alerts';
import { createAlert, createDelivery } from '../../support/fixtures';
import {
  advanceTime,
  startApplication,
  type StartOptions,
  type TestApplication,
} from '../../support/startApplication';
import { setForeground } from '../../support/triggers';

function startInBackground(options?: StartOptions) {
  const services = createFakeServices({ platform: 'android' });
  services.appState.setForeground(false);
  return startApplication({ services, ...options });
}

/** Returns a mock that is called when the handler settles. */
async function tapWidget({ services }: TestApplication) {
  const onSettled = jest.fn();
  void services.extensions.runTriggerHandler('widget').then(onSettled);
  await advanceTime();
  return onSettled;
}

async function pressCancel({ services }: TestApplication) {
  void services.notifications.pressCancelAction(TRIGGER_NOTIFICATION_ID);
  await advanceTime();
}

function listNotifications({ services }: TestApplication) {
  return services.notifications.listDisplayed();
}

describe('the handler', () => {
  it.each(['widget', 'voice'] as const)('raises an alert with the reason %s', async reason => {
    const app = await startInBackground();

    void app.services.extensions.runTriggerHandler(reason);
    await advanceTime();

    expect(listPostedAlerts(app)).toMatchObject([{ reason }]);
  });

  it('keeps running during the cancel window', async () => {
    const onSettled = await tapWidget(await startInBackground());

    await advanceTime(4_999);

    expect(onSettled).not.toHaveBeenCalled();
  });

  it('settles once the alert is sent', async () => {
    const onSettled = await tapWidget(await startInBackground());

    await advanceTime(6_000);

    expect(onSettled).toHaveBeenCalled();
  });

  it('keeps running while it waits for a fresh fix', async () => {
    const app = await startInBackground();
    app.services.location.setPosition(null);
    const onSettled = await tapWidget(app);

    await advanceTime(9_999);

    expect(onSettled).not.toHaveBeenCalled();
  });

  it('settles after 30 s when the outcome stays unknown', async () => {
    const app = await startInBackground();
    const onSettled = await tapWidget(app);
    app.server.network = 'offline';

    await advanceTime(30_000);

    expect(onSettled).toHaveBeenCalled();
  });
});

describe('the notification', () => {
  it('offers Cancel for 5 s', async () => {
    const app = await startInBackground();

    await tapWidget(app);

    expect(listNotifications(app)).toMatchObject([
      { title: 'Sending your SOS', cancelAction: { timeoutMs: 5_000 } },
    ]);
  });

  it('withdraws Cancel at 5 s without claiming that the alert was sent', async () => {
    const app = await startInBackground();
    await tapWidget(app);

    await advanceTime(5_000);

    expect(listNotifications(app)).toMatchObject([
      { title: 'SOS going out', cancelAction: undefined },
    ]);
  });

  it('says that the alert was sent once the server does', async () => {
    const app = await startInBackground();
    await tapWidget(app);

    await advanceTime(6_000);

    expect(listNotifications(app)).toMatchObject([{ title: 'SOS sent' }]);
  });

  it('says that nothing was sent after Cancel', async () => {
    const app = await startInBackground();
    await tapWidget(app);

    await pressCancel(app);

    expect(listNotifications(app)).toMatchObject([
      { title: 'Cancelled', body: 'Nothing was sent to your contacts.' },
    ]);
  });

  it('says that Cancel is unconfirmed when the server is unreachable', async () => {
    const app = await startInBackground();
    await tapWidget(app);
    app.server.network = 'offline';

    await pressCancel(app);

    expect(listNotifications(app)).toMatchObject([{ title: 'Not cancelled yet' }]);
  });

  it('says once that an offline alert is not sent', async () => {
    const app = await startInBackground();
    app.server.network = 'offline';
    await tapWidget(app);

    await advanceTime(5_000);

    expect(listNotifications(app)).toMatchObject([{ title: 'Your SOS isn’t sent yet' }]);
  });

  it('says that an offline alert was sent after a retry succeeds', async () => {
    const app = await startInBackground();
    app.server.network = 'offline';
    await tapWidget(app);
    await advanceTime(60_000);

    app.server.network = 'online';
    await advanceTime(60_000);

    expect(listNotifications(app)).toMatchObject([{ title: 'SOS sent' }]);
  });

  it('says so when nobody could be reached', async () => {
    const app = await startInBackground();
    await tapWidget(app);
    app.server.alerts[0] = createAlert({
      id: listPostedAlerts(app)[0]?.id,
      state: 'failed',
      deliveries: [createDelivery({ state: 'failed' })],
    });

    await advanceTime(6_000);

    expect(listNotifications(app)).toMatchObject([{ title: 'SOS not sent', isSilent: false }]);
  });

  it('reports the active alert when the server finds the trigger a duplicate', async () => {
    const activeAlert = createAlert();
    const app = await startInBackground({ alerts: [activeAlert] });
    app.api.onPost('/alerts').reply(200, activeAlert);

    await tapWidget(app);

    expect(listNotifications(app)).toMatchObject([{ title: 'SOS sent', cancelAction: undefined }]);
  });

  it('asks a signed-out user to sign in', async () => {
    const app = await startInBackground({ isSignedIn: false });

    await tapWidget(app);

    expect(listNotifications(app)).toMatchObject([
      { title: 'SOS not sent', body: 'Open Holdfast and sign in.' },
    ]);
  });

  it('asks a user without contacts to add one', async () => {
    const app = await startInBackground({ contacts: [] });

    await tapWidget(app);

    expect(listNotifications(app)).toMatchObject([{ title: 'Add a contact first' }]);
  });

  it('is neutral and silent at every stage in discreet mode', async () => {
    const app = await startInBackground();
    app.store.dispatch(preferencesChanged({ isDiscreetModeOn: true }));
    const showNotification = jest.spyOn(app.services.notifications, 'showNotification');

    await tapWidget(app);
    await advanceTime(6_000);

    expect(showNotification.mock.calls.flat()).toMatchObject([
      { title: 'Holdfast', body: 'Starting…', isSilent: true },
      { title: 'Holdfast', body: 'In progress…', isSilent: true },
      { title: 'Holdfast', body: 'Done.', isSilent: true },
    ]);
  });

  it('is withdrawn when the app enters the foreground', async () => {
    const app = await startInBackground();
    await tapWidget(app);

    await setForeground(app, true);

    expect(listNotifications(app)).toEqual([]);
  });
});
