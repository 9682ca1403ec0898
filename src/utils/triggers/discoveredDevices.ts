import type { DiscoveredDevice } from '../../services/bluetooth/BluetoothService';
import { cleanText } from '../forms/typedText';

const VERY_CLOSE_RSSI_DBM = -60;
const NEARBY_RSSI_DBM = -75;

function hasSignalAbove({ rssi }: DiscoveredDevice, thresholdDbm: number): boolean {
  return rssi !== null && rssi >= thresholdDbm;
}

/** Some tags pad their name with spaces or NUL bytes. */
export function getDeviceName({ name }: DiscoveredDevice): string {
  return cleanText(name ?? '') || 'Unnamed device';
}

export function describeProximity(device: DiscoveredDevice): string {
  if (hasSignalAbove(device, VERY_CLOSE_RSSI_DBM)) {
    return 'Very close';
  }
  return hasSignalAbove(device, NEARBY_RSSI_DBM) ? 'Nearby' : 'Further away';
}

/**
 * Keeps the order of discovery, so that no row moves under a finger, and returns `devices` itself
 * if nothing changes. Phones and laptops advertise no name, so an unnamed device must be very close.
 */
export function addDiscoveredDevice(
  devices: DiscoveredDevice[],
  device: DiscoveredDevice,
): DiscoveredDevice[] {
  const listedDevice = devices.find(({ bleId }) => bleId === device.bleId);
  if (!listedDevice) {
    const isCandidate = device.name !== null || hasSignalAbove(device, VERY_CLOSE_RSSI_DBM);
    return isCandidate ? [...devices, device] : devices;
  }
  return listedDevice.name === null && device.name !== null
    ? devices.map(candidate => (candidate === listedDevice ? device : candidate))
    : devices;
}
