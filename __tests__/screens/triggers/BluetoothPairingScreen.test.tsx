import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { FAKE_BLE_DEVICES, HID_DEVICE, ITAG_DEVICE } from '../../../dev/fakes/fakeBleDevices';
import { listPostedAlerts } from '../../support/alerts';
import { listRequestBodies } from '../../support/mockApi';
import { pressButton, renderApp } from '../../support/renderApp';
import { advanceTime } from '../../support/startApplication';
import { mockTriggerDeviceRoutes, pressFakeButton, setButtonInRange } from '../../support/triggers';

async function renderPairing(services = createFakeServices()) {
  const app = await renderApp({ services, initialScreen: { name: 'BluetoothPairing' } });
  mockTriggerDeviceRoutes(app);
  await advanceTime();
  return app;
}

async function selectTag() {
  const app = await renderPairing();
  await pressButton(/iTAG/);
  return app;
}

it('saves the button when it is pressed', async () => {
  const app = await selectTag();

  await pressFakeButton(app);

  expect(listRequestBodies(app.api, 'post', '/trigger-devices')).toEqual([
    { bleId: ITAG_DEVICE.bleId, name: 'iTAG', batteryPercent: 82 },
  ]);
});

it('says that the button is paired', async () => {
  const app = await selectTag();

  await pressFakeButton(app);
  await advanceTime(2_000);

  expect(screen.getByText('iTAG is paired')).toBeOnTheScreen();
});

it('sends nothing for the pairing press and its bounces', async () => {
  const app = await selectTag();

  for (const pauseMs of [30, 900, 5_000]) {
    await pressFakeButton(app);
    await advanceTime(pauseMs);
  }

  expect(listPostedAlerts(app)).toEqual([]);
});

it('raises an alert for the first press after pairing', async () => {
  const app = await selectTag();
  await pressFakeButton(app);
  await advanceTime(2_000);

  await pressFakeButton(app);

  expect(listPostedAlerts(app)).toMatchObject([{ reason: 'bluetooth' }]);
});

it('says that the button is not paired when the server is unreachable', async () => {
  const app = await selectTag();
  app.server.network = 'offline';

  await pressFakeButton(app);

  expect(screen.getByText('Not paired yet')).toBeOnTheScreen();
});

it('says that a camera remote won’t work', async () => {
  await renderPairing();

  await pressButton(/Camera remote/);

  expect(screen.getByText('This device won’t work')).toBeOnTheScreen();
});

it('does not pair a camera remote', async () => {
  const app = await renderPairing();
  await pressButton(/Camera remote/);

  await pressFakeButton(app, HID_DEVICE);

  expect(app.server.triggerDevices).toEqual([]);
});

it('gives advice when the selected device does not connect', async () => {
  const app = await renderPairing();
  await setButtonInRange(app, false);

  await pressButton(/iTAG/);
  await advanceTime(15_000);

  expect(screen.getByText('Can’t connect yet')).toBeOnTheScreen();
});

it('says so when nothing is found', async () => {
  const services = createFakeServices();
  FAKE_BLE_DEVICES.forEach(({ bleId }) => services.bleClient.setInRange(bleId, false));
  await renderPairing(services);

  await advanceTime(20_000);

  expect(screen.getByText('No buttons found')).toBeOnTheScreen();
});

it('searches again after a failed scan', async () => {
  const services = createFakeServices();
  services.bleClient.setScanError(new Error('Scan failed'));
  await renderPairing(services);
  services.bleClient.setScanError(null);

  await pressButton('Search again');

  expect(screen.getByRole('button', { name: /iTAG/ })).toBeOnTheScreen();
});

it('says that Bluetooth is off', async () => {
  const services = createFakeServices();
  services.bleClient.setAdapterState('off');

  await renderPairing(services);

  expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
});

it('scans once the permission is granted', async () => {
  const services = createFakeServices();
  services.permissions.setStatus('bluetooth', 'requestable');
  await renderPairing(services);

  await pressButton('Continue');
  await advanceTime();

  expect(services.bleClient.isScanning()).toBe(true);
});

it('offers Settings after the permission is denied', async () => {
  const services = createFakeServices();
  services.permissions.setStatus('bluetooth', 'requestable');
  services.permissions.setPromptResult('blocked');
  await renderPairing(services);

  await pressButton('Continue');
  await pressButton('Open Settings');

  expect(services.permissions.openedSettings).toEqual(['bluetooth']);
});

it('stops scanning when the screen is left', async () => {
  const { services } = await renderPairing();

  await pressButton('Back');

  expect(services.bleClient.isScanning()).toBe(false);
});
