import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Returns the time since boot. Unlike `performance.now()`, it includes deep sleep. */
  getUptimeMs(): number;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeUptime');
