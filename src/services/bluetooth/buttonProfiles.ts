import type { GattCharacteristic } from './BleClient';

function expandUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}

export function defineCharacteristic(
  shortServiceUuid: string,
  shortUuid: string,
): GattCharacteristic {
  return { serviceUuid: expandUuid(shortServiceUuid), uuid: expandUuid(shortUuid) };
}

/** Key finders sold as "iTag". Notifies 1 on a press. */
export const ITAG_BUTTON = defineCharacteristic('ffe0', 'ffe1');

/** Nordic's LED Button Service. Notifies 1 on a press and 0 on its release. */
export const NORDIC_BUTTON: GattCharacteristic = {
  serviceUuid: '00001523-1212-efde-1523-785feabcd123',
  uuid: '00001524-1212-efde-1523-785feabcd123',
};

export const BATTERY_LEVEL = defineCharacteristic('180f', '2a19');

/** How loudly the device beeps when it loses its connection. */
export const LINK_LOSS_ALERT_LEVEL = defineCharacteristic('1803', '2a06');
export const NO_ALERT = 0;

const HID_SERVICE_UUID = expandUuid('1812');
const PRESSED = 1;

export function hasCharacteristic(
  characteristics: readonly GattCharacteristic[],
  expected: GattCharacteristic,
): boolean {
  return characteristics.some(
    ({ serviceUuid, uuid }) => serviceUuid === expected.serviceUuid && uuid === expected.uuid,
  );
}

export function findButtonCharacteristic(
  characteristics: readonly GattCharacteristic[],
): GattCharacteristic | undefined {
  return [ITAG_BUTTON, NORDIC_BUTTON].find(button => hasCharacteristic(characteristics, button));
}

export function hasHidService(characteristics: readonly GattCharacteristic[]): boolean {
  return characteristics.some(({ serviceUuid }) => serviceUuid === HID_SERVICE_UUID);
}

export function isPress(bytes: readonly number[]): boolean {
  return bytes[0] === PRESSED;
}

/** Returns null for an empty value, or one above 100, which the specification reserves. */
export function parseBatteryPercent([percent]: readonly number[]): number | null {
  return percent !== undefined && percent <= 100 ? percent : null;
}
