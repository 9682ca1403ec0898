import { AppState } from 'react-native';
import type { AppStateService } from './AppStateService';

function isForeground(): boolean {
  return AppState.currentState === 'active';
}

export function createNativeAppStateService(): AppStateService {
  return {
    isForeground,
    onForegroundChange: listener => {
      let wasForeground = isForeground();
      const subscription = AppState.addEventListener('change', state => {
        // iOS passes through `inactive` on its way to `background`.
        if (wasForeground !== (state === 'active')) {
          wasForeground = state === 'active';
          listener(wasForeground);
        }
      });
      return () => subscription.remove();
    },
  };
}
