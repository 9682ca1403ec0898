import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { FAKE_BLE_DEVICES, HID_DEVICE, ITAG_DEVICE } from '../../../dev/fakes/fakeBleDevices';
import { listPostedAlerts } from '../../support/alerts';
import { listRequestBodies } from '../../support/mockApi';
import { fillField, mountApp, openScreen, pressButton, renderApp } from '../../support/renderApp';
import { advanceTime } from '../../support/startApplication';
import {
  mockTriggerDeviceRoutes,
  pressFakeButton,
  setButtonInRange,
  simulateEvent,
  startWithButton,
} from '../../support/triggers';

describe('Pair a button', () => {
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

  it('sends nothing for the pairing press and its bounces', async () => {
    const app = await selectTag();

    for (const pauseMs of [30, 900, 5_000]) {
      await pressFakeButton(app);
      await advanceTime(pauseMs);
    }

    expect(screen.getByText('iTAG is paired')).toBeOnTheScreen();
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

  it('explains a camera remote and does not pair it', async () => {
    const app = await renderPairing();

    await pressButton(/Camera remote/);
    await pressFakeButton(app, HID_DEVICE);

    expect(screen.getByText('This device won’t work')).toBeOnTheScreen();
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
});

describe('Bluetooth button', () => {
  async function renderButton() {
    const app = await startWithButton();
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
});
