import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import type { AlertReason } from '../../../src/api/types';
import { selectContacts } from '../../../src/store/contacts/contactsSlice';
import { selectIsSignedIn } from '../../../src/store/session/sessionSlice';
import { refreshContacts } from '../../../src/store/contacts/contactsThunks';
import { signOut, startSession } from '../../../src/store/session/sessionThunks';
import { listPostedAlerts, startThunk, triggerSos } from '../../support/alerts';
import { createContact, createUser } from '../../support/fixtures';
import { advanceTime, restartApplication, startApplication } from '../../support/startApplication';
import { readStoredState } from '../../support/storage';
import { setForeground } from '../../support/triggers';

it('sends the token as a bearer header', async () => {
  const app = await startApplication();

  await triggerSos(app);

  expect(app.api.history.post[0]?.headers?.Authorization).toBe('Bearer token-1');
});

it('sends an alert that was triggered while the keychain was unreadable', async () => {
  const { services: previousServices } = await startApplication();
  await advanceTime(100);
  const services = createFakeServices({ keyValueStore: previousServices.keyValueStore });
  services.keychain.setReadError(new Error('Keychain unavailable'));
  const app = await startApplication({ services });
  await triggerSos(app);

  services.keychain.setReadError(null);
  await advanceTime(4_000);

  expect(app.server.alerts).toHaveLength(1);
});

describe('with a token but no cached profile', () => {
  it('resumes the session on a return to the foreground', async () => {
    const app = await startApplication({ network: 'offline' });
    await setForeground(app, false);
    app.server.network = 'online';

    await setForeground(app, true);

    expect(selectIsSignedIn(app.store.getState())).toBe(true);
  });

  it('sends the alert of a widget', async () => {
    const app = await startApplication({ network: 'offline' });
    app.server.network = 'online';

    void app.services.extensions.runTriggerHandler('widget');
    await advanceTime();

    expect(app.server.alerts).toMatchObject([{ reason: 'widget' }]);
  });
});

describe('after a 401', () => {
  async function triggerWithRevokedToken(reason?: AlertReason) {
    const app = await startApplication();
    app.api.onPost('/alerts').reply(401, { code: 'unauthenticated', message: 'Sign in again.' });
    await triggerSos(app, reason);
    app.api.resetHistory();
    return app;
  }

  it('asks by notification for a sign-in', async () => {
    const app = await triggerWithRevokedToken();

    expect(app.services.notifications.listDisplayed()).toMatchObject([{ target: 'signIn' }]);
  });

  it('asks without a sound during a discreet alert', async () => {
    const app = await triggerWithRevokedToken('earphone');

    expect(app.services.notifications.listDisplayed()).toMatchObject([{ isSilent: true }]);
  });

  it('sends the kept alert after the user signs in again', async () => {
    const app = await triggerWithRevokedToken();

    await startThunk(app, startSession({ token: 'token-2', user: createUser() }));

    expect(listPostedAlerts(app)).toHaveLength(1);
  });

  it('does not send the kept alert for a different user', async () => {
    const app = await triggerWithRevokedToken();

    await startThunk(app, startSession({ token: 'token-2', user: createUser({ id: 'user-2' }) }));

    expect(listPostedAlerts(app)).toEqual([]);
  });
});

describe('signing out', () => {
  it('leaves no contact in storage', async () => {
    const app = await startApplication();
    await advanceTime(100);
    expect(await readStoredState(app)).toContain('Sam Okafor');

    await app.store.dispatch(signOut());

    expect(await readStoredState(app)).not.toContain('Sam Okafor');
  });

  it('lets the next session be stored', async () => {
    const app = await startApplication();
    await startThunk(app, signOut());

    await startThunk(app, startSession({ token: 'token-2', user: createUser() }));
    await advanceTime(100);

    expect(await readStoredState(app)).toContain('Sam Okafor');
  });

  it('works offline and lasts over a restart', async () => {
    const app = await startApplication();
    app.server.network = 'offline';
    await startThunk(app, signOut());

    app.server.network = 'online';
    const { store } = await restartApplication(app);

    expect(selectIsSignedIn(store.getState())).toBe(false);
  });

  it('discards a response that was in flight', async () => {
    const app = await startApplication();
    app.api.onGet('/contacts').withDelayInMs(1_000).reply(200, [createContact()]);
    const refresh = app.store.dispatch(refreshContacts()).catch(() => undefined);
    await startThunk(app, signOut());

    await advanceTime(1_000);
    await refresh;

    expect(selectContacts(app.store.getState())).toEqual([]);
  });
});
