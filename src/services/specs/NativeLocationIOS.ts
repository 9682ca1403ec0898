import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type NativeFix = {
  lat: number;
  lng: number;
  accuracyM: number;
  /** Milliseconds since the epoch. */
  capturedAt: number;
};

/** A CLLocationManager that keeps reporting in the background and while the phone is still. */
export interface Spec extends TurboModule {
  /** Never prompts for permission. Without it, no fix is emitted. Repeated calls are harmless. */
  startUpdates(): void;
  stopUpdates(): void;
  /** Returns the system's cached fix, of any age. */
  getLastKnownFix(): Promise<NativeFix | null>;
  /** Emitted up to once a second between `startUpdates` and `stopUpdates`. */
  readonly onFix: CodegenTypes.EventEmitter<NativeFix>;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('NativeLocationIOS');
