import type { EmitterSubscription } from 'react-native';
import {
  addVolumeListener,
  getVolume,
  setActive,
  setCategory,
  type VolumeResult,
} from 'react-native-volume-manager';
import { createEmitter } from '../createEmitter';
import type { VolumeService } from './VolumeService';

/** iOS reports the volume only to an active audio session. An ambient one lets music play on. */
async function activateAudioSession(): Promise<void> {
  await setCategory('Ambient');
  await setActive(true);
}

export function createNativeVolumeService(): VolumeService {
  const levels = createEmitter<number>();
  // Listeners share one subscription, because on Android removing any of them silences them all.
  let subscription: EmitterSubscription | undefined;

  // Android reports one press for each stream that it changes. iOS names no stream.
  function handleVolumeChange({ volume, type = 'music' }: VolumeResult): void {
    if (type === 'music') {
      levels.emit(volume);
    }
  }

  return {
    getLevel: async () => (await getVolume()).volume,
    onLevelChange: listener => {
      void activateAudioSession();
      subscription ??= addVolumeListener(handleVolumeChange);
      const unsubscribe = levels.subscribe(listener);
      return () => {
        unsubscribe();
        if (!levels.hasListeners()) {
          subscription?.remove();
          subscription = undefined;
        }
      };
    },
  };
}
