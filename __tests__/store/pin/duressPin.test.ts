import { selectOpenAlerts } from '../../../src/store/alerts/alertSelectors';
import { endAlerts } from '../../../src/store/alerts/endAlerts';
import { selectHistory } from '../../../src/store/history/historySelectors';
import { refreshHistory } from '../../../src/store/history/historyThunks';
import { removePins, setPin, submitPin } from '../../../src/store/pin/pinThunks';
import { signOut } from '../../../src/store/session/sessionThunks';
import { startThunk } from '../../support/alerts';
import { createAlert, createSettings } from '../../support/fixtures';
import { createEndedAlert } from '../../support/history';
import { DURESS_PIN, runWithPin, SAFETY_PIN, startWithPins } from '../../support/pins';
import {
  advanceTime,
  restartApplication,
  startApplication,
  type TestApplication,
} from '../../support/startApplication';

function listVisibleReasons({ store }: TestApplication) {
  return selectOpenAlerts(store.getState()).map(alert => alert.reason);
}

function listPostedPaths({ api }: TestApplication) {
  return api.history.post.map(({ url }) => url).filter(url => !url?.endsWith('/location'));
}

async function startUnderDuress() {
  const app = await startWithPins();
  await runWithPin(app, DURESS_PIN);
  return app;
}

it('raises a duress alert and then ends the first alert', async () => {
  const app = await startWithPins({ alerts: [createAlert()] });

  await runWithPin(app, DURESS_PIN, endAlerts('safe'));

  expect(app.server.alerts).toMatchObject([
    { reason: 'duress', resolution: null },
    { reason: 'button', resolution: 'safe' },
  ]);
});

it('withholds the ending while the duress alert is unconfirmed', async () => {
  const app = await startWithPins({ alerts: [createAlert()] });
  app.server.network = 'losingResponses';

  await runWithPin(app, DURESS_PIN, endAlerts('safe'));

  expect(listPostedPaths(app)).toEqual(['/alerts']);
});

it('keeps that order after a restart', async () => {
  const app = await startWithPins({ alerts: [createAlert()] });
  app.server.network = 'offline';
  await runWithPin(app, DURESS_PIN, endAlerts('safe'));

  app.server.network = 'online';
  const restartedApp = await restartApplication(app);

  expect(listPostedPaths(restartedApp)).toEqual(['/alerts', '/alerts/alert-1/safe']);
});

it('does not sign out while the duress alert is unconfirmed', async () => {
  const app = await startWithPins();
  app.server.network = 'offline';
  await runWithPin(app, DURESS_PIN);

  await expect(app.store.dispatch(signOut())).rejects.toMatchObject({ code: 'unreachable' });
});

it('raises the duress alert when the count of wrong attempts cannot be reset', async () => {
  const app = await startWithPins();
  await startThunk(app, submitPin('0000'));
  app.services.keychain.setWriteError(new Error('Keychain unavailable'));

  await Promise.allSettled([app.store.dispatch(submitPin(DURESS_PIN))]);
  await advanceTime();

  expect(app.server.alerts).toMatchObject([{ reason: 'duress' }]);
});

it('opens no dialer and no composer', async () => {
  const app = await startWithPins({ settings: createSettings({ autodial: true }) });
  app.server.network = 'offline';

  await runWithPin(app, DURESS_PIN);
  await advanceTime(10_000);

  expect(app.services.telephony).toMatchObject({ dialedNumbers: [], composedMessages: [] });
});

it('goes on sharing the location', async () => {
  const app = await startUnderDuress();

  expect(app.services.location.isWatching()).toBe(true);
});

it('hides the duress alert, after a restart too', async () => {
  const app = await restartApplication(await startUnderDuress());

  expect(listVisibleReasons(app)).toEqual([]);
});

it('shows the duress alert once the safety PIN is entered', async () => {
  const app = await startUnderDuress();

  await runWithPin(app, SAFETY_PIN);

  expect(listVisibleReasons(app)).toEqual(['duress']);
});

it('shows a duress alert that ended before this sign-in once the safety PIN is entered', async () => {
  const app = await startWithPins();
  app.server.alerts.push(createEndedAlert({ reason: 'duress', resolution: 'expired' }));
  await startThunk(app, refreshHistory());

  await runWithPin(app, SAFETY_PIN);

  expect(selectHistory(app.store.getState())).toMatchObject([{ reason: 'duress' }]);
});

it('shows the duress alert on a phone without a PIN', async () => {
  const app = await startApplication({ alerts: [createAlert({ reason: 'duress' })] });

  expect(listVisibleReasons(app)).toEqual(['duress']);
});

describe('a PIN chosen under duress', () => {
  it('is accepted', async () => {
    const app = await startUnderDuress();

    await startThunk(app, setPin('safety', '4444'));

    expect(await app.store.dispatch(submitPin('4444'))).toBe(true);
  });

  it('does not show the duress alert', async () => {
    const app = await startUnderDuress();
    await startThunk(app, setPin('safety', '4444'));

    await runWithPin(app, '4444');

    expect(listVisibleReasons(app)).toEqual([]);
  });
});

describe('after the PIN is turned off under duress', () => {
  it('still hides the duress alert', async () => {
    const app = await startUnderDuress();

    await startThunk(app, removePins());

    expect(listVisibleReasons(app)).toEqual([]);
  });

  it('shows it once the original safety PIN is set again', async () => {
    const app = await startUnderDuress();
    await startThunk(app, removePins());

    await startThunk(app, setPin('safety', SAFETY_PIN));

    expect(listVisibleReasons(app)).toEqual(['duress']);
  });
});
