import type { Unsubscribe } from '../Unsubscribe';

export type AdapterState = 'unknown' | 'on' | 'off' | 'unauthorized' | 'unsupported';

export interface DiscoveredDevice {
  bleId: string;
  name: string | null;
  /** Signal strength in dBm: closer to zero is nearer. */
  rssi: number | null;
}

export type ButtonEvent =
  /** Presses are reported from now on. */
  | { type: 'connected' }
  /** Follows `connected` once, however many reconnection attempts fail. */
  | { type: 'disconnected' }
  | { type: 'press' }
  | { type: 'battery'; percent: number }
  /** The device has no known button profile, and is not retried. HID is a keyboard or remote. */
  | { type: 'unsupported'; isHidDevice: boolean };

/** On iOS, the first call of any method can show the system's Bluetooth prompt. */
export interface BluetoothService {
  /** Reports the current state asynchronously, then each change. */
  onAdapterStateChange: (listener: (state: AdapterState) => void) => Unsubscribe;
  /** Needs the adapter to be `on`. The same device can be reported repeatedly. */
  scanForDevices: (
    onDevice: (device: DiscoveredDevice) => void,
    onError: (error: Error) => void,
  ) => Unsubscribe;
  /**
   * Keeps the button connected, through loss of range and adapter restarts. Listeners of one
   * `bleId` share a connection, which closes when the last of them unsubscribes.
   */
  connectButton: (bleId: string, listener: (event: ButtonEvent) => void) => Unsubscribe;
}
