import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/** Unvalidated values from a link, a share or an App Action. */
export type NativeSosRequest = {
  reason?: string | null;
  text?: string | null;
};

export interface Spec extends TurboModule {
  /** Returns the most recent request once, then null. */
  takePendingRequest(): Promise<NativeSosRequest | null>;
  /** Android emits this only after the first call to `takePendingRequest`. */
  readonly onRequestReceived: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeSosRequests');
