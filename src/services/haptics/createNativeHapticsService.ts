import { Vibration } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import type { HapticsService } from './HapticsService';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
} as const;

export function createNativeHapticsService(): HapticsService {
  return {
    playPattern: pattern => {
      if (pattern === 'alertTriggered') {
        Vibration.vibrate();
      } else {
        trigger(FEEDBACK_TYPES[pattern]);
      }
    },
  };
}
