import type { Unsubscribe } from '../Unsubscribe';

export interface AppStateService {
  isForeground: () => boolean;
  /** On iOS, a system prompt over the app (such as the call prompt) also ends the foreground. */
  onForegroundChange: (listener: (isForeground: boolean) => void) => Unsubscribe;
}
