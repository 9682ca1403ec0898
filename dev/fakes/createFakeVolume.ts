import { createEmitter } from '../../src/services/createEmitter';
import type { VolumeService } from '../../src/services/volume/VolumeService';

const LEVEL_STEP = 1 / 16;

export interface FakeVolume extends VolumeService {
  /** Initially 0.5. As on a phone, an unchanged level reports nothing. */
  setLevel: (level: number) => void;
  pressVolumeUp: () => void;
  pressVolumeDown: () => void;
  isListening: () => boolean;
}

export function createFakeVolume(): FakeVolume {
  const changes = createEmitter<number>();
  let level = 0.5;

  function setLevel(requestedLevel: number): void {
    const nextLevel = Math.min(1, Math.max(0, requestedLevel));
    if (nextLevel !== level) {
      level = nextLevel;
      changes.emit(level);
    }
  }

  return {
    getLevel: () => Promise.resolve(level),
    onLevelChange: changes.subscribe,
    setLevel,
    pressVolumeUp: () => setLevel(level + LEVEL_STEP),
    pressVolumeDown: () => setLevel(level - LEVEL_STEP),
    isListening: changes.hasListeners,
  };
}
