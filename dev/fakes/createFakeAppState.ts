import type { AppStateService } from '../../src/services/appState/AppStateService';
import { createEmitter } from '../../src/services/createEmitter';

export interface FakeAppState extends AppStateService {
  setForeground: (isForeground: boolean) => void;
}

export function createFakeAppState(): FakeAppState {
  const changes = createEmitter<boolean>();
  let isForeground = true;

  return {
    isForeground: () => isForeground,
    onForegroundChange: changes.subscribe,
    setForeground: nextIsForeground => {
      if (nextIsForeground !== isForeground) {
        isForeground = nextIsForeground;
        changes.emit(isForeground);
      }
    },
  };
}
