import { createFakeBleClient } from '../../dev/fakes/createFakeBleClient';
import { ITAG_DEVICE } from '../../dev/fakes/fakeBleDevices';
import { createBluetoothService } from '../../src/services/bluetooth/createBluetoothService';
import { recoverMissedPresses } from '../../src/services/bluetooth/recoverMissedPresses';
import type { MissedValue } from '../../src/services/specs/NativeButtonPressesIOS';

const NOW_MS = Date.parse('2027-01-09T21:00:00Z');
const ITAG_ID = ITAG_DEVICE.bleId;

async function connectAfterRelaunch(missedValues: MissedValue[], { isInRange = true } = {}) {
  const client = createFakeBleClient();
  client.setInRange(ITAG_ID, isInRange);
  const bluetooth = recoverMissedPresses(createBluetoothService(client), {
    startMirroring: jest.fn(),
    stopMirroring: jest.fn(),
    takeMissedValues: () => Promise.resolve(missedValues.splice(0)),
  });
  const eventTypes: string[] = [];
  bluetooth.connectButton(ITAG_ID, ({ type }) => eventTypes.push(type));
  await jest.advanceTimersByTimeAsync(0);
  return { client, countPresses: () => eventTypes.filter(type => type === 'press').length };
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.useRealTimers());

it('reports the press that relaunched the app', async () => {
  const { countPresses } = await connectAfterRelaunch([{ bytes: [1], receivedAt: NOW_MS - 3_000 }]);

  expect(countPresses()).toBe(1);
});

it('reports that press when the button has since gone out of range', async () => {
  const { countPresses } = await connectAfterRelaunch([{ bytes: [1], receivedAt: NOW_MS }], {
    isInRange: false,
  });

  expect(countPresses()).toBe(1);
});

it('reports a press that arrives while the app is connecting', async () => {
  const missedValues: MissedValue[] = [];
  const { client, countPresses } = await connectAfterRelaunch(missedValues, { isInRange: false });

  missedValues.push({ bytes: [1], receivedAt: NOW_MS });
  client.setInRange(ITAG_ID, true);
  await jest.advanceTimersByTimeAsync(0);

  expect(countPresses()).toBe(1);
});

it('does not count a missed release as a press', async () => {
  const { countPresses } = await connectAfterRelaunch([{ bytes: [0], receivedAt: NOW_MS - 3_000 }]);

  expect(countPresses()).toBe(0);
});

it('ignores a missed press that is over 5 minutes old', async () => {
  const { countPresses } = await connectAfterRelaunch([
    { bytes: [1], receivedAt: NOW_MS - 300_001 },
  ]);

  expect(countPresses()).toBe(0);
});

it('reports a later press once', async () => {
  const { client, countPresses } = await connectAfterRelaunch([]);

  client.pressButton(ITAG_ID);

  expect(countPresses()).toBe(1);
});
