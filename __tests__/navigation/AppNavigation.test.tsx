import { screen } from '@testing-library/react-native';
import { triggerSos } from '../support/alerts';
import { mountApp, pressButton, renderApp } from '../support/renderApp';
import { restartApplication, startApplication } from '../support/startApplication';

it('opens on Home for a signed-in user', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

it('shows no tabs to a signed-out user', async () => {
  await renderApp({ isSignedIn: false });

  expect(screen.queryByRole('tab')).toBeNull();
});

it('opens on Home when no request returns', async () => {
  const app = await startApplication();
  app.server.network = 'offline';

  await mountApp(await restartApplication(app));

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

it('opens the target of a notification that was pressed before the screens mounted', async () => {
  const app = await startApplication();
  await app.services.notifications.showNotification({
    id: '1',
    title: 'Title',
    body: 'Body',
    target: 'contacts',
  });
  await app.services.notifications.pressNotification('1');

  await mountApp(app);

  expect(screen.getByRole('tab', { name: 'Contacts' })).toBeSelected();
});

it('hides an open sheet when an alert starts', async () => {
  const app = await renderApp({ initialScreen: { name: 'Account' } });
  await pressButton(/^Sign out$/);

  await triggerSos(app, 'bluetooth');

  expect(screen.queryByLabelText('Close', { includeHiddenElements: true })).toBeNull();
});
