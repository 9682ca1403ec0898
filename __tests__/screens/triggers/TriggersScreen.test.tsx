import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { pressButton, pressControl, renderApp } from '../../support/renderApp';
import { advanceTime, type StartOptions } from '../../support/startApplication';
import {
  createTriggerDevice,
  pairFakeButton,
  simulateEvent,
  triplePressVolumeUp,
} from '../../support/triggers';

function renderTriggers(options?: StartOptions) {
  return renderApp({ initialScreen: { name: 'Triggers' }, ...options });
}

it('shows the battery level of a connected button', async () => {
  await pairFakeButton(await renderTriggers());

  expect(screen.getByText('Battery 82% · seen just now')).toBeOnTheScreen();
});

it('says that Bluetooth is off when a button is paired', async () => {
  const app = await renderTriggers();
  await pairFakeButton(app);

  await simulateEvent(() => app.services.bleClient.setAdapterState('off'));

  expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
});

it('lists a button from another phone separately', async () => {
  await renderTriggers({ triggerDevices: [createTriggerDevice()] });

  expect(screen.getByRole('heading', { name: 'Not paired with this phone' })).toBeOnTheScreen();
});

it('shows no trigger as available without contacts', async () => {
  await renderTriggers({ contacts: [] });

  expect(screen.getAllByText('Can’t send')).toHaveLength(3);
});

it('says beforehand that volume up is undetectable at maximum volume', async () => {
  const { services } = await renderTriggers();
  services.volume.setLevel(1);

  await pressControl('switch', /Earphone button/);
  await advanceTime(500);

  expect(
    screen.getByText('The volume is too high to detect three presses of volume up.'),
  ).toBeOnTheScreen();
});

it('confirms a triple press in test mode', async () => {
  const app = await renderTriggers();
  await pressButton('Test the earphone button');

  await triplePressVolumeUp(app);

  expect(screen.getByText('It works')).toBeOnTheScreen();
});

it('says that the trigger is armed again when a test ends', async () => {
  await renderTriggers();
  await pressControl('switch', /Earphone button/);
  await pressButton('Test the earphone button');

  await pressButton('End test');

  expect(screen.getByText('The button sends a real SOS again.')).toBeOnTheScreen();
});

it.each([
  ['ios', 'Ask Siri'],
  ['android', 'Ask Google'],
] as const)('opens the voice guide for %s', async (platform, expectedHeading) => {
  await renderTriggers({ services: createFakeServices({ platform }) });

  await pressButton(/Voice assistant/);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

it('leads from the widget guide to blocked notifications', async () => {
  const services = createFakeServices();
  services.permissions.setStatus('notifications', 'blocked');
  await renderTriggers({ services });

  await pressButton(/Widget/);
  await pressButton(/Notifications are off/);

  expect(services.permissions.openedSettings).toEqual(['notifications']);
});
