import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { tokenRevoked } from '../../../src/store/session/sessionSlice';
import { createContact, createEntitlement } from '../../support/fixtures';
import { mountApp, openScreen, pressButton, renderApp } from '../../support/renderApp';
import { startApplication, type StartOptions } from '../../support/startApplication';

const initialScreen = { name: 'Readiness' } as const;

it('opens from the banner on Home', async () => {
  await renderApp();

  await pressButton(/^Ready to send/);

  expect(screen.getByRole('heading', { name: 'Readiness' })).toBeVisible();
});

it.each<[RegExp, string, StartOptions]>([
  [/^Nobody to alert/, 'Add contact', { contacts: [] }],
  [/^No contact can be reached/, 'Edit contact', { contacts: [createContact({ email: null })] }],
  [
    /^Sam may miss an alert/,
    'Edit contact',
    { contacts: [createContact({ failedChannels: ['email'] })] },
  ],
  [
    /^Your pass ends/,
    'Plan',
    { entitlement: createEntitlement({ plan: 'pass', expiresAt: '2027-01-16T12:00:00Z' }) },
  ],
  [/^No test alert sent yet/, 'Contacts', {}],
])('leads from %s to %s', async (rowName, heading, options) => {
  await renderApp({ ...options, initialScreen });

  await pressButton(rowName);

  expect(screen.getByRole('heading', { name: heading })).toBeVisible();
});

it('leads from a revoked token to the sign-in form', async () => {
  const app = await startApplication();
  app.store.dispatch(tokenRevoked());
  await mountApp(app);
  await openScreen(app, initialScreen);

  await pressButton(/^Sign in again/);

  expect(screen.getByLabelText('Password')).toBeVisible();
});

it('asks for a permission that can still be requested', async () => {
  const services = createFakeServices();
  services.permissions.setStatus('notifications', 'requestable');
  await renderApp({ services, initialScreen });

  await pressButton(/^Notifications are off/);

  expect(screen.getByText('Notifications are on')).toBeVisible();
});

it.each([
  ['location', /^Location is off/],
  ['exactAlarms', /^Alarms and reminders are off/],
  ['unrestrictedBattery', /^Battery optimisation is on/],
] as const)('opens the system settings for %s', async (permission, rowName) => {
  const services = createFakeServices({ platform: 'android' });
  services.permissions.setStatus(permission, 'blocked');
  await renderApp({ services, initialScreen });

  await pressButton(rowName);

  expect(services.permissions.openedSettings).toEqual([permission]);
});
