import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { ITAG_DEVICE } from '../../../dev/fakes/fakeBleDevices';
import { listPostedAlerts } from '../../support/alerts';
import { fillField, mountApp, openScreen, pressButton } from '../../support/renderApp';
import { advanceTime, type StartOptions } from '../../support/startApplication';
import {
  pressFakeButton,
  setButtonInRange,
  simulateEvent,
  startWithButton,
} from '../../support/triggers';

async function renderButton(options?: StartOptions) {
  const app = await startWithButton(options);
  await mountApp(app);
  await openScreen(app, { name: 'BluetoothButton', params: { deviceId: 'device-1' } });
  return app;
}

it('shows when a disconnected button was last seen', async () => {
  const app = await renderButton();

  await setButtonInRange(app, false);
  await advanceTime(5 * 60_000);

  expect(screen.getByText('5 min ago')).toBeOnTheScreen();
});

it('warns about a low battery', async () => {
  const { services } = await renderButton();

  await simulateEvent(() => services.bleClient.notifyBattery(ITAG_DEVICE.bleId, 20));

  expect(screen.getByText('Replace the battery soon')).toBeOnTheScreen();
});

it('says that battery optimisation can stop the button', async () => {
  const services = createFakeServices();
  services.permissions.setStatus('unrestrictedBattery', 'blocked');

  await renderButton({ services });

  expect(screen.getByText(/may stop this trigger until you next open Holdfast/)).toBeOnTheScreen();
});

it('confirms a press in test mode', async () => {
  const app = await renderButton();
  await pressButton('Test without sending');

  await pressFakeButton(app);

  expect(screen.getByText('It works')).toBeOnTheScreen();
});

it('ends test mode when another screen opens', async () => {
  const app = await renderButton();
  await pressButton('Test without sending');

  await openScreen(app, { name: 'Triggers' });
  await pressFakeButton(app);

  expect(listPostedAlerts(app)).toHaveLength(1);
});

it('renames the button', async () => {
  await renderButton();

  await fillField('Name', '  Keyring  button ');
  await pressButton('Save name');

  expect(screen.getByRole('heading', { name: 'Keyring button' })).toBeOnTheScreen();
});

it('keeps the typed name when saving fails', async () => {
  const { server } = await renderButton();
  server.network = 'offline';

  await fillField('Name', 'Keyring button');
  await pressButton('Save name');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Keyring button');
});

it('removes the button after a confirmation', async () => {
  const { server } = await renderButton();

  await pressButton('Remove button');
  await pressButton('Remove');

  expect(server.triggerDevices).toEqual([]);
});
