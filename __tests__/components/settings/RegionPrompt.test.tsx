import { screen } from '@testing-library/react-native';
import { triggerSos } from '../../support/alerts';
import { FRANCE, reopenAppIn } from '../../support/regions';
import { pressButton, renderApp } from '../../support/renderApp';

it('changes to the suggested number', async () => {
  const app = await renderApp();
  await reopenAppIn(app, FRANCE);
  await pressButton(/Change your emergency number to 112/);

  await pressButton('Use this number');

  expect(app.server.user.emergencyNumber).toBe('112');
});

it('disappears when the user keeps the number', async () => {
  const app = await renderApp();
  await reopenAppIn(app, FRANCE);
  await pressButton(/Change your emergency number to 112/);

  await pressButton('Keep 999');

  expect(screen.queryByText(/Change your emergency number/)).toBeNull();
});

it('doesn’t claim to know the country from a time zone', async () => {
  const app = await renderApp();
  await reopenAppIn(app, { countryCode: 'GB', timeZone: 'Europe/Paris' });

  await pressButton(/Your time zone has changed/);

  expect(screen.getByText(/If you’re there, the emergency number is 112/)).toBeOnTheScreen();
});

it('closes when an alert starts', async () => {
  const app = await renderApp();
  await reopenAppIn(app, FRANCE);
  await pressButton(/Change your emergency number to 112/);

  await triggerSos(app, 'bluetooth');

  expect(
    screen.queryByText(/Change your emergency number/, { includeHiddenElements: true }),
  ).toBeNull();
});
