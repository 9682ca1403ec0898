import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type MissedValue = {
  bytes: number[];
  /** Milliseconds since the epoch. */
  receivedAt: number;
};

/** A native copy of each button subscription, which listens before JavaScript has started. */
export interface Spec extends TurboModule {
  startMirroring(bleId: string, serviceUuid: string, uuid: string): void;
  stopMirroring(bleId: string): void;
  /** Returns, once, the values that the device sent between launch and `startMirroring`. */
  takeMissedValues(bleId: string): Promise<MissedValue[]>;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('NativeButtonPressesIOS');
