import type { Unsubscribe } from '../Unsubscribe';

/** The media volume, from 0 to 1. The system reports levels, never which button changed them. */
export interface VolumeService {
  getLevel: () => Promise<number>;
  /**
   * Fires only in the foreground, and only when the level changes: volume up at 1 and volume down
   * at 0 report nothing. A key that is held down reports each auto-repeat.
   */
  onLevelChange: (listener: (level: number) => void) => Unsubscribe;
}
