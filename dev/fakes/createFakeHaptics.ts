import type { HapticPattern, HapticsService } from '../../src/services/haptics/HapticsService';

export interface FakeHaptics extends HapticsService {
  playedPatterns: HapticPattern[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedPatterns: HapticPattern[] = [];
  return {
    playPattern: pattern => {
      playedPatterns.push(pattern);
    },
    playedPatterns,
  };
}
