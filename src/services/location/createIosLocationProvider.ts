import type { NativeFix, Spec } from '../specs/NativeLocationIOS';
import type { LocationProvider } from './createLocationService';
import type { LocationFix } from './LocationService';

function convertFix({ lat, lng, accuracyM, capturedAt }: NativeFix): LocationFix {
  return { lat, lng, accuracyM, timestampMs: Math.round(capturedAt) };
}

export function createIosLocationProvider(nativeModule: Spec): LocationProvider {
  return {
    onFix: listener => nativeModule.onFix(fix => listener(convertFix(fix))),
    startUpdates: () => nativeModule.startUpdates(),
    stopUpdates: () => nativeModule.stopUpdates(),
    getCachedFix: async () => {
      const fix = await nativeModule.getLastKnownFix();
      return fix ? convertFix(fix) : null;
    },
  };
}
