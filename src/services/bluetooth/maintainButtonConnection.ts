import type { Unsubscribe } from '../Unsubscribe';
import type { BleClient } from './BleClient';
import type { AdapterState, ButtonEvent } from './BluetoothService';
import { openButtonSession } from './openButtonSession';

const RECONNECT_DELAY_MS = 1_000;

/** Keeps one session open while the adapter is on, and replaces each session that is lost. */
export function maintainButtonConnection(
  client: BleClient,
  bleId: string,
  listener: (event: ButtonEvent) => void,
): Unsubscribe {
  let isAdapterOn = false;
  let isConnected = false;
  let closeSession: Unsubscribe | undefined;
  let reconnectTimeout: ReturnType<typeof setTimeout> | undefined;

  function startSession(): void {
    closeSession = openButtonSession(client, bleId, handleSessionEvent);
  }

  function stopSession(): void {
    clearTimeout(reconnectTimeout);
    closeSession?.();
    closeSession = undefined;
  }

  function reportDisconnection(): void {
    if (isConnected) {
      isConnected = false;
      listener({ type: 'disconnected' });
    }
  }

  function handleSessionEvent(event: ButtonEvent): void {
    if (event.type === 'disconnected') {
      stopSession();
      reconnectTimeout = setTimeout(startSession, RECONNECT_DELAY_MS);
      reportDisconnection();
      return;
    }
    if (event.type === 'connected') {
      isConnected = true;
    } else if (event.type === 'unsupported') {
      closeConnection();
    }
    listener(event);
  }

  function handleAdapterState(state: AdapterState): void {
    const wasAdapterOn = isAdapterOn;
    isAdapterOn = state === 'on';
    if (!isAdapterOn) {
      // iOS reports no disconnection when Bluetooth is switched off.
      stopSession();
      reportDisconnection();
    } else if (!wasAdapterOn) {
      startSession();
    }
  }

  function closeConnection(): void {
    unsubscribeFromAdapter();
    stopSession();
  }

  const unsubscribeFromAdapter = client.onAdapterStateChange(handleAdapterState);
  return closeConnection;
}
