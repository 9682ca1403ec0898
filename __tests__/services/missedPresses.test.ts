import { createFakeBleClient } from '../../dev/fakes/createFakeBleClient';
import { ITAG_DEVICE } from '../../dev/fakes/fakeBleDevices';
import { createBluetoothService } from '../../src/services/bluetooth/createBluetoothService';
import { recoverMissedPresses } from '../../src/services/bluetooth/recoverMissedPresses';
import type { MissedValue } from '../../src/services/specs/NativeButtonPressesIOS';

const NOW_MS = Date.parse('2027-01-09T21:00:00Z');

async function connectAfterRelaunch(missedValues: MissedValue[]) {
  const client = createFakeBleClient();
  const buttonPresses = {
    startMirroring: jest.fn(() => Promise.resolve(missedValues)),
    stopMirroring: jest.fn(),
  };
  const bluetooth = createBluetoothService(recoverMissedPresses(client, buttonPresses));
  const eventTypes: string[] = [];
  const unsubscribe = bluetooth.connectButton(ITAG_DEVICE.bleId, ({ type }) => {
    if (type !== 'battery') {
      eventTypes.push(type);
    }
  });
  await jest.advanceTimersByTimeAsync(0);
  return { client, buttonPresses, eventTypes, unsubscribe };
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.useRealTimers());

it('reports the press that relaunched the app', async () => {
  const { eventTypes } = await connectAfterRelaunch([{ bytes: [1], receivedAt: NOW_MS - 3_000 }]);

  expect(eventTypes).toEqual(['connected', 'press']);
});

it('does not count a missed release as a press', async () => {
  const { eventTypes } = await connectAfterRelaunch([{ bytes: [0], receivedAt: NOW_MS - 3_000 }]);

  expect(eventTypes).toEqual(['connected']);
});

it('ignores a missed press that is over 5 minutes old', async () => {
  const { eventTypes } = await connectAfterRelaunch([{ bytes: [1], receivedAt: NOW_MS - 300_001 }]);

  expect(eventTypes).toEqual(['connected']);
});

it('reports a later press once', async () => {
  const { client, eventTypes } = await connectAfterRelaunch([]);

  client.pressButton(ITAG_DEVICE.bleId);

  expect(eventTypes).toEqual(['connected', 'press']);
});

it('mirrors the button characteristic and not the battery level', async () => {
  const { buttonPresses } = await connectAfterRelaunch([]);

  expect(buttonPresses.startMirroring.mock.calls).toEqual([
    [
      ITAG_DEVICE.bleId,
      '0000ffe0-0000-1000-8000-00805f9b34fb',
      '0000ffe1-0000-1000-8000-00805f9b34fb',
    ],
  ]);
});

it('stops mirroring when the last listener unsubscribes', async () => {
  const { buttonPresses, unsubscribe } = await connectAfterRelaunch([]);

  unsubscribe();

  expect(buttonPresses.stopMirroring.mock.calls).toEqual([[ITAG_DEVICE.bleId]]);
});
