import { createFakeBleClient } from '../../dev/fakes/createFakeBleClient';
import { ITAG_DEVICE } from '../../dev/fakes/fakeBleDevices';
import { createBluetoothService } from '../../src/services/bluetooth/createBluetoothService';
import { mirrorButtonSubscriptions } from '../../src/services/bluetooth/mirrorButtonSubscriptions';

async function connectButton() {
  const buttonPresses = {
    startMirroring: jest.fn(),
    stopMirroring: jest.fn(),
    takeMissedValues: jest.fn(),
  };
  const client = mirrorButtonSubscriptions(createFakeBleClient(), buttonPresses);
  const unsubscribe = createBluetoothService(client).connectButton(ITAG_DEVICE.bleId, jest.fn());
  await jest.advanceTimersByTimeAsync(0);
  return { buttonPresses, unsubscribe };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('mirrors the button characteristic and not the battery level', async () => {
  const { buttonPresses } = await connectButton();

  expect(buttonPresses.startMirroring.mock.calls).toEqual([
    [
      ITAG_DEVICE.bleId,
      '0000ffe0-0000-1000-8000-00805f9b34fb',
      '0000ffe1-0000-1000-8000-00805f9b34fb',
    ],
  ]);
});

it('stops mirroring when the last listener unsubscribes', async () => {
  const { buttonPresses, unsubscribe } = await connectButton();

  unsubscribe();

  expect(buttonPresses.stopMirroring.mock.calls).toEqual([[ITAG_DEVICE.bleId]]);
});
