import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type MissedValue = {
  bytes: number[];
  /** Milliseconds since the epoch. */
  receivedAt: number;
};

/** A native copy of each button subscription, which listens before JavaScript has started. */
export interface Spec extends TurboModule {
  /** Resolves with the values that the device sent between the app's launch and this call, once. */
  startMirroring(bleId: string, serviceUuid: string, uuid: string): Promise<MissedValue[]>;
  stopMirroring(bleId: string): void;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('NativeButtonPressesIOS');
