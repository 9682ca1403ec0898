import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createContact, createUser } from '../../support/fixtures';
import { fillField, pressButton, renderApp } from '../../support/renderApp';
import { advanceTime, type StartOptions } from '../../support/startApplication';

function renderOnboarding(options: StartOptions = {}) {
  const services = createFakeServices();
  services.permissions.setStatus('location', 'requestable');
  services.permissions.setStatus('backgroundLocation', 'requestable');
  services.permissions.setStatus('notifications', 'requestable');
  return renderApp({
    services,
    user: createUser({ name: null, phone: null }),
    contacts: [],
    ...options,
  });
}

async function renderLocationStep(options?: StartOptions) {
  const app = await renderOnboarding(options);
  await pressButton('Not now');
  return app;
}

async function grantAllPermissions() {
  await pressButton('Allow location');
  await pressButton('Allow in the background');
  await pressButton('Allow notifications');
}

afterEach(() => jest.restoreAllMocks());

it('saves the name and the callback number', async () => {
  const { server } = await renderOnboarding();
  await fillField('Your name', 'Maya Lindqvist');
  await fillField('Your phone number', '07700 900001');

  await pressButton('Continue');

  expect(server.user).toMatchObject({ name: 'Maya Lindqvist', phone: '+447700900001' });
});

it('keeps the typed name when it can’t be saved', async () => {
  const { server } = await renderOnboarding();
  await fillField('Your name', 'Maya Lindqvist');
  server.network = 'offline';

  await pressButton('Continue');

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Maya Lindqvist');
});

it('requests the permissions in order', async () => {
  const { services } = await renderLocationStep();

  await grantAllPermissions();

  expect(services.permissions.requestedPermissions).toEqual([
    'location',
    'backgroundLocation',
    'notifications',
  ]);
});

it('discloses background use before the prompt', async () => {
  const { services } = await renderLocationStep();

  await pressButton('Allow location');

  expect(screen.getByText(/location.*even when the app is closed or not in use/)).toBeOnTheScreen();
  expect(services.permissions.requestedPermissions).toEqual(['location']);
});

it('warns that background location drains the battery', async () => {
  await renderLocationStep();

  await pressButton('Allow location');

  expect(screen.getByText('This can drain your battery')).toBeOnTheScreen();
});

it('explains what a denied permission means', async () => {
  const { services } = await renderLocationStep();
  services.permissions.setPromptResult('requestable');

  await pressButton('Allow location');

  expect(screen.getByText(/location unavailable/)).toBeOnTheScreen();
});

it('opens Settings for a blocked permission', async () => {
  const { services } = await renderLocationStep();
  services.permissions.setPromptResult('blocked');
  await pressButton('Allow location');

  await pressButton('Open Settings');

  expect(services.permissions.openedSettings).toEqual(['location']);
});

it('still offers Settings when Android reports a blocked permission as requestable', async () => {
  const { services } = await renderLocationStep();
  services.permissions.setPromptResult('blocked');
  await pressButton('Allow location');

  act(() => {
    services.appState.setForeground(false);
    services.permissions.setStatus('location', 'requestable');
    services.appState.setForeground(true);
  });
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

it('detects a permission that was granted in Settings', async () => {
  const { services } = await renderLocationStep();
  services.permissions.setPromptResult('blocked');
  await pressButton('Allow location');

  act(() => {
    services.appState.setForeground(false);
    services.permissions.setStatus('location', 'granted');
    services.appState.setForeground(true);
  });
  await advanceTime();

  expect(screen.getByText('Location is on')).toBeOnTheScreen();
});

it('omits background location when location is skipped', async () => {
  await renderLocationStep();

  await pressButton('Not now');

  expect(screen.getByRole('button', { name: 'Allow notifications' })).toBeOnTheScreen();
});

it('ends on Contacts when there are none', async () => {
  await renderLocationStep();

  await grantAllPermissions();

  expect(screen.getByRole('tab', { name: 'Contacts' })).toBeSelected();
});

it('ends on Home when there are contacts', async () => {
  await renderLocationStep({ contacts: [createContact()] });

  await grantAllPermissions();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

it('returns to the previous step on Android’s back button', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderLocationStep();

  act(() => {
    addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 });
  });

  expect(screen.getByLabelText('Your name')).toBeOnTheScreen();
});
