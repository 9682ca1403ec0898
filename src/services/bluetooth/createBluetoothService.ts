import { createEmitter, type Emitter } from '../createEmitter';
import type { BleClient } from './BleClient';
import type { BluetoothService, ButtonEvent } from './BluetoothService';
import { maintainButtonConnection } from './maintainButtonConnection';

interface SharedConnection {
  events: Emitter<ButtonEvent>;
  /** The latest `connected`, `disconnected` or `unsupported` event, for listeners that join late. */
  statusEvent?: ButtonEvent;
  close: () => void;
}

export function createBluetoothService(client: BleClient): BluetoothService {
  const connections = new Map<string, SharedConnection>();

  function openConnection(bleId: string): SharedConnection {
    const connection: SharedConnection = {
      events: createEmitter(),
      close: maintainButtonConnection(client, bleId, event => {
        if (event.type !== 'press' && event.type !== 'battery') {
          connection.statusEvent = event;
        }
        connection.events.emit(event);
      }),
    };
    connections.set(bleId, connection);
    return connection;
  }

  return {
    onAdapterStateChange: client.onAdapterStateChange,
    scanForDevices: client.scanForDevices,
    connectButton: (bleId, listener) => {
      const connection = connections.get(bleId) ?? openConnection(bleId);
      const unsubscribe = connection.events.subscribe(listener);
      if (connection.statusEvent && connection.statusEvent.type !== 'disconnected') {
        listener(connection.statusEvent);
      }
      return () => {
        unsubscribe();
        if (!connection.events.hasListeners() && connections.get(bleId) === connection) {
          connections.delete(bleId);
          connection.close();
        }
      };
    },
  };
}
