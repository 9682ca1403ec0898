import type { Unsubscribe } from '../Unsubscribe';
import type { BleClient, GattCharacteristic } from './BleClient';
import type { ButtonEvent } from './BluetoothService';
import {
  BATTERY_LEVEL,
  findButtonCharacteristic,
  hasCharacteristic,
  hasHidService,
  isPress,
  LINK_LOSS_ALERT_LEVEL,
  NO_ALERT,
  parseBatteryPercent,
} from './buttonProfiles';

/**
 * Connects, discovers and subscribes once. Any failure that would lose presses is reported as
 * `disconnected`. No event follows a call of the returned function.
 */
export function openButtonSession(
  client: BleClient,
  bleId: string,
  listener: (event: ButtonEvent) => void,
): Unsubscribe {
  const subscriptions: Unsubscribe[] = [];
  let isOpen = true;

  function emitEvent(event: ButtonEvent): void {
    if (isOpen) {
      listener(event);
    }
  }

  function handleFailure(): void {
    emitEvent({ type: 'disconnected' });
  }

  function handleButtonValue(bytes: number[]): void {
    if (isPress(bytes)) {
      emitEvent({ type: 'press' });
    }
  }

  function handleBatteryValue(bytes: number[]): void {
    const percent = parseBatteryPercent(bytes);
    if (percent !== null) {
      emitEvent({ type: 'battery', percent });
    }
  }

  async function watchBattery(characteristics: GattCharacteristic[]): Promise<void> {
    if (hasCharacteristic(characteristics, BATTERY_LEVEL)) {
      subscriptions.push(
        client.subscribeToCharacteristic(bleId, BATTERY_LEVEL, handleBatteryValue),
      );
      handleBatteryValue(await client.readCharacteristic(bleId, BATTERY_LEVEL));
    }
  }

  // A tag that beeps when the phone is taken away would reveal itself.
  async function silenceLinkLossAlert(characteristics: GattCharacteristic[]): Promise<void> {
    if (hasCharacteristic(characteristics, LINK_LOSS_ALERT_LEVEL)) {
      await client.writeCharacteristic(bleId, LINK_LOSS_ALERT_LEVEL, [NO_ALERT]);
    }
  }

  async function connectAndSubscribe(): Promise<void> {
    await client.connectDevice(bleId);
    const characteristics = await client.discoverCharacteristics(bleId);
    if (!isOpen) {
      return;
    }
    const button = findButtonCharacteristic(characteristics);
    if (!button) {
      emitEvent({ type: 'unsupported', isHidDevice: hasHidService(characteristics) });
      return;
    }
    subscriptions.push(
      client.onDisconnect(bleId, handleFailure),
      client.subscribeToCharacteristic(bleId, button, handleButtonValue, handleFailure),
    );
    // The button works without either of these, so their failures are ignored.
    void Promise.allSettled([watchBattery(characteristics), silenceLinkLossAlert(characteristics)]);
    emitEvent({ type: 'connected' });
  }

  connectAndSubscribe().catch(handleFailure);

  return () => {
    isOpen = false;
    subscriptions.forEach(unsubscribe => unsubscribe());
    void client.disconnectDevice(bleId);
  };
}
