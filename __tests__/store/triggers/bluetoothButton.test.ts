import { ITAG_DEVICE } from '../../../dev/fakes/fakeBleDevices';
import { preferencesChanged } from '../../../src/store/preferences/preferencesSlice';
import { selectPairedButtons } from '../../../src/store/triggers/buttonSelectors';
import { listPostedAlerts, sendSos } from '../../support/alerts';
import { listRequestBodies } from '../../support/mockApi';
import { advanceTime, restartApplication } from '../../support/startApplication';
import { MINUTE_MS } from '../../support/timers';
import {
  pressFakeButton,
  restartOutOfRange,
  setButtonInRange,
  setForeground,
  startWithButton,
} from '../../support/triggers';

describe('a press', () => {
  it('raises an alert with the reason bluetooth', async () => {
    const app = await startWithButton();

    await pressFakeButton(app);

    expect(listPostedAlerts(app)).toMatchObject([{ reason: 'bluetooth' }]);
  });

  it('raises an authenticated alert from the background after a restart', async () => {
    const app = await restartApplication(await startWithButton());
    await setForeground(app, false);

    await pressFakeButton(app);

    const request = app.api.history.post.find(({ url }) => url === '/alerts');
    expect(request?.headers?.Authorization).toBe('Bearer token-1');
  });

  it('offers Cancel in a notification from the background', async () => {
    const app = await startWithButton();
    await setForeground(app, false);

    await pressFakeButton(app);

    expect(app.services.notifications.listDisplayed()).toMatchObject([
      { title: 'Sending your SOS', cancelAction: { timeoutMs: 5_000 } },
    ]);
  });

  it('posts no notification in the foreground', async () => {
    const app = await startWithButton();

    await pressFakeButton(app);

    expect(app.services.notifications.listDisplayed()).toEqual([]);
  });

  it('raises one alert when the switch bounces', async () => {
    const app = await startWithButton();

    await pressFakeButton(app);
    await advanceTime(40);
    await pressFakeButton(app);

    expect(listPostedAlerts(app)).toHaveLength(1);
  });

  it('plays the error pattern when there is nobody to alert', async () => {
    const app = await startWithButton({ contacts: [] });

    await pressFakeButton(app);

    expect(app.services.haptics.playedPatterns).toEqual(['error']);
  });
});

describe('a battery notification', () => {
  it('raises no alert', async () => {
    const app = await startWithButton();

    app.services.bleClient.notifyBattery(ITAG_DEVICE.bleId, 1);
    await advanceTime();

    expect(listPostedAlerts(app)).toEqual([]);
  });

  it('updates the battery level', async () => {
    const { services, store } = await startWithButton();

    services.bleClient.notifyBattery(ITAG_DEVICE.bleId, 12);

    expect(selectPairedButtons(store.getState())).toMatchObject([{ batteryPercent: 12 }]);
  });

  it('reaches the server once an hour', async () => {
    const { services, api } = await startWithButton();

    for (const percent of [81, 80, 79]) {
      services.bleClient.notifyBattery(ITAG_DEVICE.bleId, percent);
      await advanceTime(25 * MINUTE_MS);
    }

    expect(listRequestBodies(api, 'patch', '/trigger-devices/device-1')).toEqual([
      { isSeen: true, batteryPercent: 79 },
    ]);
  });
});

describe('a disconnection', () => {
  it('causes one warning in 5 minutes out of range', async () => {
    const app = await startWithButton();
    await setForeground(app, false);
    const showNotification = jest.spyOn(app.services.notifications, 'showNotification');

    await setButtonInRange(app, false);
    await advanceTime(5 * MINUTE_MS);

    expect(showNotification.mock.calls).toMatchObject([[{ title: 'iTAG has disconnected' }]]);
  });

  it('is followed by one alert when the button returns and is pressed', async () => {
    const app = await startWithButton();
    await setForeground(app, false);
    await setButtonInRange(app, false);
    await advanceTime(5 * MINUTE_MS);
    await setButtonInRange(app, true);

    await pressFakeButton(app);

    expect(listPostedAlerts(app)).toHaveLength(1);
  });

  it('has its warning withdrawn on reconnection', async () => {
    const app = await startWithButton();
    await setForeground(app, false);
    await setButtonInRange(app, false);

    await setButtonInRange(app, true);
    await advanceTime(1_000);

    expect(app.services.notifications.listDisplayed()).toEqual([]);
  });

  it('causes a new warning after a reconnection', async () => {
    const app = await startWithButton();
    await setForeground(app, false);
    await setButtonInRange(app, false);
    await setButtonInRange(app, true);
    await advanceTime(1_000);

    await setButtonInRange(app, false);

    expect(app.services.notifications.listDisplayed()).toHaveLength(1);
  });

  it('causes no second warning after a restart', async () => {
    const previous = await startWithButton();
    await setButtonInRange(previous, false);

    const app = await restartOutOfRange(previous);
    await advanceTime(MINUTE_MS);

    expect(app.services.notifications.listDisplayed()).toEqual([]);
  });

  it('is announced silently during an alert', async () => {
    const app = await startWithButton();
    await sendSos(app);
    await setForeground(app, false);

    await setButtonInRange(app, false);

    expect(app.services.notifications.listDisplayed()).toMatchObject([{ isSilent: true }]);
  });

  it('is announced without the name in discreet mode', async () => {
    const app = await startWithButton();
    app.store.dispatch(preferencesChanged({ isDiscreetModeOn: true }));
    await setForeground(app, false);

    await setButtonInRange(app, false);

    expect(app.services.notifications.listDisplayed()).toMatchObject([
      { title: 'A Bluetooth device has disconnected', isSilent: true },
    ]);
  });

  it('records when the button was last seen', async () => {
    const app = await startWithButton();
    await advanceTime(10 * MINUTE_MS);

    await setButtonInRange(app, false);

    expect(selectPairedButtons(app.store.getState())).toMatchObject([
      { lastSeenAtMs: Date.parse('2027-01-15T21:10:02Z') },
    ]);
  });

  it('ends although the first service discovery is incomplete', async () => {
    const app = await startWithButton();
    await setButtonInRange(app, false);
    jest.spyOn(app.services.bleClient, 'discoverCharacteristics').mockResolvedValueOnce([]);

    await setButtonInRange(app, true);
    await advanceTime(6_000);

    expect(selectPairedButtons(app.store.getState())).toMatchObject([{ connection: 'connected' }]);
  });

  it('follows from Bluetooth being switched off', async () => {
    const { services, store } = await startWithButton();

    services.bleClient.setAdapterState('off');

    expect(selectPairedButtons(store.getState())).toMatchObject([{ isDisconnected: true }]);
  });
});

describe('a button that is out of range at start-up', () => {
  it('is not disconnected during the first attempt', async () => {
    const { store } = await restartOutOfRange(await startWithButton());

    await advanceTime(19_000);

    expect(selectPairedButtons(store.getState())).toMatchObject([{ isDisconnected: false }]);
  });

  it('is disconnected after 20 s', async () => {
    const { store } = await restartOutOfRange(await startWithButton());

    await advanceTime(20_000);

    expect(selectPairedButtons(store.getState())).toMatchObject([{ isDisconnected: true }]);
  });

  it('causes a warning after 20 s', async () => {
    const { services } = await restartOutOfRange(await startWithButton());

    await advanceTime(20_000);

    expect(services.notifications.listDisplayed()).toMatchObject([
      { title: 'iTAG has disconnected' },
    ]);
  });
});
