import { ignoreApiError } from '../../src/api/ApiError';
import { selectContacts } from '../../src/store/contacts/contactsSlice';
import { refreshContacts } from '../../src/store/contacts/contactsThunks';
import { selectPlan } from '../../src/store/entitlement/entitlementSlice';
import { createEntitlement } from '../support/fixtures';
import { advanceTime, restartApplication, startApplication } from '../support/startApplication';

it('has the cached contacts after a restart with no network', async () => {
  const app = await startApplication();
  app.server.network = 'offline';

  const { store } = await restartApplication(app);

  expect(selectContacts(store.getState())).toMatchObject([{ name: 'Sam Okafor' }]);
});

it('keeps the cached contacts when a Wi-Fi login service answers', async () => {
  const { store, server } = await startApplication();
  server.network = 'captivePortal';

  await store.dispatch(refreshContacts()).catch(ignoreApiError);

  expect(selectContacts(store.getState())).toMatchObject([{ name: 'Sam Okafor' }]);
});

it('refreshes the plan on a return to the foreground', async () => {
  const { store, server, services } = await startApplication({
    entitlement: createEntitlement({ plan: 'pass' }),
  });
  services.appState.setForeground(false);
  server.entitlement = createEntitlement({ plan: 'free' });

  services.appState.setForeground(true);
  await advanceTime();

  expect(selectPlan(store.getState())).toBe('free');
});

it('registers for push messages once signed in', async () => {
  const { services } = await startApplication();

  expect(services.push.isRegistered()).toBe(true);
});

it('refreshes only the data that a push message concerns', async () => {
  const { api, services } = await startApplication();
  api.resetHistory();

  services.push.emitMessage({ topic: 'contacts' });
  await advanceTime();

  expect(api.history.get.map(request => request.url)).toEqual(['/contacts']);
});
