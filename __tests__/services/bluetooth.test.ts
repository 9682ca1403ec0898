import { createFakeBleClient } from '../../dev/fakes/createFakeBleClient';
import { HID_DEVICE, ITAG_DEVICE, NORDIC_DEVICE } from '../../dev/fakes/fakeBleDevices';
import type { ButtonEvent } from '../../src/services/bluetooth/BluetoothService';
import { createBluetoothService } from '../../src/services/bluetooth/createBluetoothService';

const ITAG_ID = ITAG_DEVICE.bleId;

async function connectButton(bleId: string, client = createFakeBleClient()) {
  const bluetooth = createBluetoothService(client);
  const events: ButtonEvent[] = [];
  const unsubscribe = bluetooth.connectButton(bleId, event => events.push(event));
  await jest.advanceTimersByTimeAsync(0);

  const listEventTypes = () => events.map(({ type }) => type).filter(type => type !== 'battery');
  const listBatteryLevels = () =>
    events.flatMap(event => (event.type === 'battery' ? [event.percent] : []));
  return { bluetooth, client, events, listEventTypes, listBatteryLevels, unsubscribe };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('presses', () => {
  it('reports a press of an iTag', async () => {
    const { client, listEventTypes } = await connectButton(ITAG_ID);

    client.pressButton(ITAG_ID);

    expect(listEventTypes()).toEqual(['connected', 'press']);
  });

  it('does not count the release of a Nordic button as a second press', async () => {
    const { client, listEventTypes } = await connectButton(NORDIC_DEVICE.bleId);

    client.pressButton(NORDIC_DEVICE.bleId);

    expect(listEventTypes()).toEqual(['connected', 'press']);
  });

  it('does not count a battery notification with the value 1 as a press', async () => {
    const { client, listEventTypes } = await connectButton(ITAG_ID);

    client.notifyBattery(ITAG_ID, 1);

    expect(listEventTypes()).toEqual(['connected']);
  });
});

describe('optional characteristics', () => {
  it('reports the battery level on connection', async () => {
    const { listBatteryLevels } = await connectButton(ITAG_ID);

    expect(listBatteryLevels()).toEqual([82]);
  });

  it('reports a change of the battery level', async () => {
    const { client, listBatteryLevels } = await connectButton(ITAG_ID);

    client.notifyBattery(ITAG_ID, 15);

    expect(listBatteryLevels()).toEqual([82, 15]);
  });

  it('ignores a battery level above 100', async () => {
    const { client, listBatteryLevels } = await connectButton(ITAG_ID);

    client.notifyBattery(ITAG_ID, 255);

    expect(listBatteryLevels()).toEqual([82]);
  });

  it('still reports presses when the battery level is unreadable', async () => {
    const client = createFakeBleClient();
    client.readCharacteristic = () => Promise.reject(new Error('Read not permitted'));
    const { listEventTypes } = await connectButton(ITAG_ID, client);

    client.pressButton(ITAG_ID);

    expect(listEventTypes()).toEqual(['connected', 'press']);
  });

  it('switches off the link loss alert', async () => {
    const { client } = await connectButton(ITAG_ID);

    expect(client.writtenValues).toEqual([
      {
        characteristic: {
          serviceUuid: '00001803-0000-1000-8000-00805f9b34fb',
          uuid: '00002a06-0000-1000-8000-00805f9b34fb',
        },
        bytes: [0],
      },
    ]);
  });
});

describe('a device that offers only HID', () => {
  it('is reported as unsupported, and never as connected', async () => {
    const { events } = await connectButton(HID_DEVICE.bleId);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(events).toEqual([{ type: 'unsupported', isHidDevice: true }]);
  });

  it('is disconnected', async () => {
    const { client } = await connectButton(HID_DEVICE.bleId);

    expect(client.isConnected(HID_DEVICE.bleId)).toBe(false);
  });
});

describe('reconnection', () => {
  it('reports one disconnection and one press after 5 minutes out of range', async () => {
    const { client, listEventTypes } = await connectButton(ITAG_ID);

    client.setInRange(ITAG_ID, false);
    await jest.advanceTimersByTimeAsync(300_000);
    client.setInRange(ITAG_ID, true);
    await jest.advanceTimersByTimeAsync(0);
    client.pressButton(ITAG_ID);

    expect(listEventTypes()).toEqual(['connected', 'disconnected', 'connected', 'press']);
  });

  it('resubscribes after the adapter is switched off and on', async () => {
    const { client, listEventTypes } = await connectButton(ITAG_ID);

    client.setAdapterState('off');
    client.setAdapterState('on');
    await jest.advanceTimersByTimeAsync(5_000);
    client.pressButton(ITAG_ID);

    expect(listEventTypes()).toEqual(['connected', 'disconnected', 'connected', 'press']);
  });

  it('retries a failed first connection without reporting a disconnection', async () => {
    const client = createFakeBleClient();
    jest.spyOn(client, 'connectDevice').mockRejectedValueOnce(new Error('GATT status 133'));
    const { listEventTypes } = await connectButton(ITAG_ID, client);

    await jest.advanceTimersByTimeAsync(1_000);

    expect(listEventTypes()).toEqual(['connected']);
  });

  it('reconnects when the subscription to the button fails', async () => {
    const client = createFakeBleClient();
    const subscribe = jest.spyOn(client, 'subscribeToCharacteristic');
    const { listEventTypes } = await connectButton(NORDIC_DEVICE.bleId, client);

    const onError = subscribe.mock.lastCall?.[3];
    onError?.(new Error('Descriptor write failed'));
    await jest.advanceTimersByTimeAsync(1_000);

    expect(listEventTypes()).toEqual(['connected', 'disconnected', 'connected']);
  });

  it('stops when the listener unsubscribes while the button is out of range', async () => {
    const { client, unsubscribe } = await connectButton(ITAG_ID);
    client.setInRange(ITAG_ID, false);
    await jest.advanceTimersByTimeAsync(5_000);

    unsubscribe();
    client.setInRange(ITAG_ID, true);
    await jest.advanceTimersByTimeAsync(5_000);

    expect(client.isConnected(ITAG_ID)).toBe(false);
  });
});

describe('listeners of one button', () => {
  it('tells a later listener that the button is connected', async () => {
    const { bluetooth } = await connectButton(ITAG_ID);
    const listener = jest.fn();

    bluetooth.connectButton(ITAG_ID, listener);
    await jest.advanceTimersByTimeAsync(0);

    expect(listener.mock.calls).toEqual([[{ type: 'connected' }]]);
  });

  it('keeps the connection while one listener remains', async () => {
    const { bluetooth, client, unsubscribe } = await connectButton(ITAG_ID);
    bluetooth.connectButton(ITAG_ID, jest.fn());

    unsubscribe();

    expect(client.isConnected(ITAG_ID)).toBe(true);
  });

  it('disconnects when the last listener unsubscribes', async () => {
    const { client, unsubscribe } = await connectButton(ITAG_ID);

    unsubscribe();

    expect(client.isConnected(ITAG_ID)).toBe(false);
  });
});
