import { cancelCountdown, endAlerts } from '../../../src/store/alerts/endAlerts';
import { PinCancelledError } from '../../../src/store/pin/PinCancelledError';
import { selectIsPinEnabled } from '../../../src/store/pin/pinSlice';
import { resetPins, setPin } from '../../../src/store/pin/pinThunks';
import { requirePin } from '../../../src/store/pin/requirePin';
import { signOut } from '../../../src/store/session/sessionThunks';
import { updateSettings } from '../../../src/store/settings/settingsThunks';
import { getCurrentPhase, startThunk, triggerSos } from '../../support/alerts';
import { createAlert } from '../../support/fixtures';
import { runWithPin, SAFETY_PIN, startWithPins } from '../../support/pins';
import { advanceTime } from '../../support/startApplication';
import { readStoredState } from '../../support/storage';

it('ends the alert with the safety PIN', async () => {
  const app = await startWithPins({ alerts: [createAlert()] });

  await runWithPin(app, SAFETY_PIN, endAlerts('safe'));

  expect(app.server.alerts).toMatchObject([{ resolution: 'safe' }]);
});

it('leaves the alert active after a wrong PIN', async () => {
  const app = await startWithPins({ alerts: [createAlert()] });

  await runWithPin(app, '0000', endAlerts('safe'));

  expect(getCurrentPhase(app)).toBe('active');
});

it('checks the PIN offline', async () => {
  const app = await startWithPins({ alerts: [createAlert()] });
  app.server.network = 'offline';

  await runWithPin(app, SAFETY_PIN, endAlerts('safe'));

  expect(getCurrentPhase(app)).toBe('ending');
});

it('sends and cancels without the PIN', async () => {
  const app = await startWithPins();
  await triggerSos(app);

  await startThunk(app, cancelCountdown());

  expect(app.server.alerts).toMatchObject([{ state: 'cancelled' }]);
});

it('changes a setting without the PIN while nothing is active', async () => {
  const app = await startWithPins();

  await startThunk(app, updateSettings({ autodial: true }));

  expect(app.server.settings.autodial).toBe(true);
});

it('closes the prompt when a countdown starts', async () => {
  const app = await startWithPins();
  const result = app.store.dispatch(requirePin()).catch((error: unknown) => error);

  await triggerSos(app, 'bluetooth');

  expect(await result).toBeInstanceOf(PinCancelledError);
});

it('keeps the PIN out of ordinary storage', async () => {
  const app = await startWithPins();

  await advanceTime(100);

  expect(await readStoredState(app)).not.toContain(SAFETY_PIN);
});

it('refuses the safety PIN as the duress PIN', async () => {
  const { store } = await startWithPins();

  expect(await store.dispatch(setPin('duress', SAFETY_PIN))).toBe(false);
});

it('deletes the PINs at sign-out', async () => {
  const app = await startWithPins();

  await startThunk(app, signOut());

  expect(await app.services.keychain.readSecret('pins')).toBeNull();
});

describe('the account password', () => {
  it.each([
    ['resets the PIN', [], false],
    ['does not reset the PIN during an alert', [createAlert()], true],
  ])('%s', async (_description, alerts, isPinEnabled) => {
    const app = await startWithPins({ alerts });
    app.api.onPost('/me/password/verify').reply(204);

    await startThunk(app, resetPins('password'));

    expect(selectIsPinEnabled(app.store.getState())).toBe(isPinEnabled);
  });
});
