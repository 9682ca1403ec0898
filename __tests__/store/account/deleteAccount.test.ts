import { deleteAccount } from '../../../src/store/account/accountThunks';
import { endAlerts } from '../../../src/store/alerts/endAlerts';
import { selectIsSignedIn } from '../../../src/store/session/sessionSlice';
import { sendSos, startThunk } from '../../support/alerts';
import { createTimer } from '../../support/fakeTimerServer';
import { createAlert } from '../../support/fixtures';
import { DURESS_PIN, runWithPin, startWithPins } from '../../support/pins';
import { advanceTime, startApplication } from '../../support/startApplication';
import { setForeground } from '../../support/triggers';

async function startWithPendingDeletion() {
  const app = await startApplication({ alerts: [createAlert()] });
  app.api.onDelete('/me').reply(204);
  await startThunk(app, deleteAccount('correct horse'));
  app.server.user.isDeletionPending = true;
  return app;
}

it('deletes the token with the account', async () => {
  const app = await startApplication();
  app.api.onDelete('/me').reply(204);

  await startThunk(app, deleteAccount('correct horse'));

  expect(await app.services.keychain.readSecret('sessionToken')).toBeNull();
});

it('sends a queued alert first', async () => {
  const app = await startApplication();
  app.api.onDelete('/me').reply(204);
  app.server.network = 'offline';
  await sendSos(app);
  app.server.network = 'online';

  await startThunk(app, deleteAccount('correct horse'));

  expect(app.server.alerts).toHaveLength(1);
});

it('signs out at once when the only alert is a hidden one', async () => {
  const app = await startWithPins({ timers: [createTimer()] });
  app.api.onDelete('/me').reply(204);

  await runWithPin(app, DURESS_PIN, deleteAccount('correct horse'));

  expect(app.server.alerts).toMatchObject([{ reason: 'duress' }]);
  expect(selectIsSignedIn(app.store.getState())).toBe(false);
});

describe('during an alert', () => {
  it('lets the user end the alert', async () => {
    const app = await startWithPendingDeletion();

    await startThunk(app, endAlerts('safe'));

    expect(app.server.alerts).toMatchObject([{ resolution: 'safe' }]);
  });

  it('clears the phone once the account is gone', async () => {
    const app = await startWithPendingDeletion();
    await startThunk(app, endAlerts('safe'));

    app.api.onGet('/me').reply(401, { code: 'unauthenticated', message: 'Sign in again.' });
    await advanceTime(5_000);

    expect(selectIsSignedIn(app.store.getState())).toBe(false);
  });
});

// The password alone deletes an account on the web, and that must not disable the phone's fallback.
it('still opens the composer with the contacts after a deletion on the web', async () => {
  const app = await startApplication();
  app.api.reset();
  app.api.onAny().reply(401, { code: 'unauthenticated', message: 'Sign in again.' });
  await setForeground(app, false);
  await setForeground(app, true);

  await sendSos(app);

  expect(app.services.telephony.composedMessages).toMatchObject([
    { phoneNumbers: ['+447700900123'] },
  ]);
});
