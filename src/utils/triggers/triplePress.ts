const PRESS_COUNT = 3;

/** A key that is held down repeats faster than this, and a finger does not. */
const MIN_PRESS_INTERVAL_MS = 120;

/** A longer pause ends a sequence of presses. */
export const MAX_PRESS_INTERVAL_MS = 800;

/** Just under three volume steps, which are 1/16 on iOS and usually 1/15 on Android. */
const TRIPLE_PRESS_LEVEL_RANGE = 0.18;

export interface VolumeChange {
  /** From 0 to 1. */
  level: number;
  timestampMs: number;
}

/**
 * `changes` is one complete sequence, with a pause on both sides. It must hold exactly three
 * presses, because earphones can repeat a held key as slowly as a finger presses it.
 */
export function isTriplePress(changes: VolumeChange[]): boolean {
  const presses = changes.filter(({ level }, index) => level !== changes[index - 1]?.level);
  const intervalsMs = presses.flatMap((press, index) => {
    const previous = presses[index - 1];
    return previous ? press.timestampMs - previous.timestampMs : [];
  });
  return (
    presses.length === PRESS_COUNT &&
    Math.min(...intervalsMs) >= MIN_PRESS_INTERVAL_MS &&
    Math.max(...intervalsMs) <= MAX_PRESS_INTERVAL_MS
  );
}

/** Returns the key that can't change `level` three times, so that its presses are not reported. */
export function getUndetectableKey(level: number): 'up' | 'down' | null {
  if (level > 1 - TRIPLE_PRESS_LEVEL_RANGE) {
    return 'up';
  }
  return level < TRIPLE_PRESS_LEVEL_RANGE ? 'down' : null;
}
