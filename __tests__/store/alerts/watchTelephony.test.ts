import { cancelCountdown } from '../../../src/store/alerts/endAlerts';
import { sendTestAlert } from '../../../src/store/alerts/sendTestAlert';
import { preferencesChanged } from '../../../src/store/preferences/preferencesSlice';
import { sendSos, startThunk, triggerSos } from '../../support/alerts';
import { createContact, createSettings } from '../../support/fixtures';
import {
  advanceTime,
  restartApplication,
  startApplication,
  type StartOptions,
} from '../../support/startApplication';
import { setForeground } from '../../support/triggers';

function startWithAutodial(options?: StartOptions) {
  return startApplication({ settings: createSettings({ autodial: true }), ...options });
}

it('opens the dialer when dispatch starts', async () => {
  const app = await startWithAutodial();

  await sendSos(app);

  expect(app.services.telephony.dialedNumbers).toEqual(['999']);
});

it('opens no dialer with autodial off', async () => {
  const app = await startApplication();

  await sendSos(app);

  expect(app.services.telephony.dialedNumbers).toEqual([]);
});

it('opens no dialer for a cancelled alert', async () => {
  const app = await startWithAutodial();
  await triggerSos(app);

  await startThunk(app, cancelCountdown());
  await advanceTime(5_000);

  expect(app.services.telephony.dialedNumbers).toEqual([]);
});

it('opens no dialer for a test alert', async () => {
  const app = await startWithAutodial();

  await startThunk(app, sendTestAlert());
  await advanceTime(5_000);

  expect(app.services.telephony.dialedNumbers).toEqual([]);
});

it('opens the dialer without contacts', async () => {
  const app = await startWithAutodial({ contacts: [] });

  await triggerSos(app);

  expect(app.services.telephony.dialedNumbers).toEqual(['999']);
});

describe('in the background without contacts', () => {
  async function triggerInBackground() {
    const app = await startWithAutodial({ contacts: [] });
    await setForeground(app, false);
    await triggerSos(app, 'bluetooth');
    return app;
  }

  it('offers the dialer by notification', async () => {
    const { services } = await triggerInBackground();

    expect(services.notifications.listDisplayed()).toMatchObject([
      { title: 'Add a contact first', body: 'There is nobody to alert yet. Tap to call 999.' },
    ]);
  });

  it('opens the dialer on the return to the foreground', async () => {
    const app = await triggerInBackground();

    await setForeground(app, true);

    expect(app.services.telephony.dialedNumbers).toEqual(['999']);
  });

  it('opens no dialer on a return 16 minutes later', async () => {
    const app = await triggerInBackground();
    await advanceTime(16 * 60_000);

    await setForeground(app, true);

    expect(app.services.telephony.dialedNumbers).toEqual([]);
  });

  it('keeps the emergency number off the notification in discreet mode', async () => {
    const app = await startWithAutodial({ contacts: [] });
    app.store.dispatch(preferencesChanged({ isDiscreetModeOn: true }));
    await setForeground(app, false);

    await triggerSos(app, 'bluetooth');

    expect(app.services.notifications.listDisplayed()).toMatchObject([
      { body: 'There is nobody to alert yet. Tap to continue.' },
    ]);
  });

  it('opens no dialer for an alert that found a new contact and was cancelled', async () => {
    const app = await startWithAutodial({ contacts: [] });
    await setForeground(app, false);
    app.server.contacts = [createContact()];
    await triggerSos(app, 'bluetooth');
    await startThunk(app, cancelCountdown());

    await setForeground(app, true);

    expect(app.services.telephony.dialedNumbers).toEqual([]);
  });
});

it('does not open the dialer again after a restart', async () => {
  const app = await startWithAutodial();
  await sendSos(app);

  const restartedApp = await restartApplication(app);

  expect(restartedApp.services.telephony.dialedNumbers).toEqual([]);
});

describe('offline, with autodial on', () => {
  async function startOffline() {
    const app = await startWithAutodial();
    app.server.network = 'offline';
    return app;
  }

  it('opens the dialer first', async () => {
    const app = await startOffline();

    await sendSos(app);

    expect(app.services.telephony).toMatchObject({ dialedNumbers: ['999'], composedMessages: [] });
  });

  it('opens the composer on the return from the dialer', async () => {
    const app = await startOffline();
    await sendSos(app);

    app.services.appState.setForeground(false);
    app.services.appState.setForeground(true);

    expect(app.services.telephony.composedMessages).toHaveLength(1);
  });

  it('asks for the foreground by notification', async () => {
    const app = await startOffline();
    app.services.appState.setForeground(false);

    await sendSos(app);

    expect(app.services.notifications.listDisplayed()).toContainEqual(
      expect.objectContaining({ title: 'Your SOS isn’t sent yet' }),
    );
  });

  it('stops saying that the alert is unsent once the server confirms it', async () => {
    const app = await startOffline();
    app.services.appState.setForeground(false);
    await sendSos(app);

    app.server.network = 'online';
    await advanceTime(4_000);

    expect(app.services.notifications.listDisplayed()).toMatchObject([{ title: 'Call 999' }]);
  });
});
