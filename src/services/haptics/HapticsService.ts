/** `alertTriggered` is a full vibration that can be felt in a pocket. The others are light taps. */
export type HapticPattern =
  'selection' | 'impact' | 'success' | 'warning' | 'error' | 'alertTriggered';

export interface HapticsService {
  playPattern: (pattern: HapticPattern) => void;
}
