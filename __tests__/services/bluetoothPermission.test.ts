import { createFakeBleClient } from '../../dev/fakes/createFakeBleClient';
import { createFakePermissions } from '../../dev/fakes/createFakePermissions';
import { ITAG_DEVICE } from '../../dev/fakes/fakeBleDevices';
import { createBluetoothService } from '../../src/services/bluetooth/createBluetoothService';
import { requireBluetoothPermission } from '../../src/services/bluetooth/requireBluetoothPermission';
import type { PermissionStatus } from '../../src/services/permissions/PermissionsService';

async function connectButton(status: PermissionStatus) {
  const client = { ...createFakeBleClient(), disconnectDevice: jest.fn(() => Promise.resolve()) };
  const permissions = createFakePermissions();
  permissions.setStatus('bluetooth', status);
  const bluetooth = createBluetoothService(requireBluetoothPermission(client, permissions));
  const unsubscribe = bluetooth.connectButton(ITAG_DEVICE.bleId, () => undefined);
  await jest.advanceTimersByTimeAsync(0);
  return { client, permissions, unsubscribe };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('does not connect without the permission', async () => {
  const { client } = await connectButton('blocked');

  expect(client.isConnected(ITAG_DEVICE.bleId)).toBe(false);
});

it('does not cancel the refused connection in the library', async () => {
  const { client } = await connectButton('blocked');

  expect(client.disconnectDevice).not.toHaveBeenCalled();
});

it('connects once the permission is granted', async () => {
  const { client, permissions } = await connectButton('blocked');

  permissions.setStatus('bluetooth', 'granted');
  await jest.advanceTimersByTimeAsync(1_000);

  expect(client.isConnected(ITAG_DEVICE.bleId)).toBe(true);
});

it('disconnects with the permission', async () => {
  const { client, unsubscribe } = await connectButton('granted');

  unsubscribe();
  await jest.advanceTimersByTimeAsync(0);

  expect(client.disconnectDevice.mock.calls).toEqual([[ITAG_DEVICE.bleId]]);
});
