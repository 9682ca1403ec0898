import { useEffect, useRef } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const HOLD_DURATION_MS = 2_000;
const RESET_DURATION_MS = 200;

interface HoldCallbacks {
  onStart: () => void;
  onComplete: () => void;
  /** The finger lifted before the hold was complete. */
  onAbort: () => void;
}

interface Hold {
  gesture: PanGesture;
  /** From 0 to 1, animated on the UI thread. */
  progress: SharedValue<number>;
}

export function useHoldGesture({ onStart, onComplete, onAbort }: HoldCallbacks): Hold {
  const progress = useSharedValue(0);
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timeoutRef.current), []);

  function endHold(onEnd: () => void): void {
    if (timeoutRef.current !== undefined) {
      clearTimeout(timeoutRef.current);
      timeoutRef.current = undefined;
      onEnd();
      progress.set(withTiming(0, { duration: RESET_DURATION_MS }));
    }
  }

  function startHold(): void {
    clearTimeout(timeoutRef.current);
    timeoutRef.current = setTimeout(() => endHold(onComplete), HOLD_DURATION_MS);
    // The ring shows the remaining time, so it also runs when the system reduces motion.
    progress.set(
      withTiming(1, {
        duration: HOLD_DURATION_MS,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
    onStart();
  }

  // A long press fails on drift or a second finger. A pan that activates on the first movement
  // tolerates both, and takes the touch before the scroll view can.
  const gesture = Gesture.Pan()
    .minDistance(0)
    .runOnJS(true)
    .onBegin(startHold)
    .onFinalize(() => endHold(onAbort))
    .withTestId('hold');

  return { gesture, progress };
}
