import { shallowEqual } from 'react-redux';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { AppStore, StoreState } from './types';

/**
 * The store's counterpart of `useEffect`: runs `effect` with the selected value now and after each
 * (shallow) change, and first calls the cleanup function that the previous run returned.
 */
export function watchState<Value>(
  store: AppStore,
  selectValue: (state: StoreState) => Value,
  effect: (value: Value) => Unsubscribe | void,
): void {
  let previous: { value: Value; cleanUp: Unsubscribe | void } | null = null;
  let isRunning = false;

  function runEffectOnChange(): void {
    const value = selectValue(store.getState());
    if (isRunning || (previous && shallowEqual(previous.value, value))) {
      return;
    }
    isRunning = true;
    try {
      previous?.cleanUp?.();
      previous = { value, cleanUp: effect(value) };
    } finally {
      isRunning = false;
    }
    // The effect may have dispatched an action that changed the value again.
    runEffectOnChange();
  }

  store.subscribe(runEffectOnChange);
  runEffectOnChange();
}

/**
 * Calls `action` at the selected interval, and not at all while the interval is null. A call is
 * skipped until the previous one's promise has settled, so that stalled requests don't accumulate.
 */
export function repeatAtInterval(
  store: AppStore,
  selectIntervalMs: (state: StoreState) => number | null,
  action: () => unknown,
): void {
  let isPending = false;

  async function runAction(): Promise<void> {
    if (isPending) {
      return;
    }
    isPending = true;
    try {
      await action();
    } finally {
      isPending = false;
    }
  }

  watchState(store, selectIntervalMs, intervalMs => {
    if (intervalMs !== null) {
      const interval = setInterval(() => {
        void runAction();
      }, intervalMs);
      return () => clearInterval(interval);
    }
  });
}

/** Calls `action` at the selected time, or at once if that time has passed. */
export function runAtDeadline(
  store: AppStore,
  selectDeadlineMs: (state: StoreState) => number | null,
  action: (deadlineMs: number) => unknown,
): void {
  // Timers stop while the app is suspended, so the timeout is set again on each foreground change.
  const selectSchedule = (state: StoreState): [number | null, boolean] => [
    selectDeadlineMs(state),
    state.device.isForeground,
  ];

  watchState(store, selectSchedule, ([deadlineMs]) => {
    if (deadlineMs !== null) {
      const timeout = setTimeout(() => action(deadlineMs), Math.max(0, deadlineMs - Date.now()));
      return () => clearTimeout(timeout);
    }
  });
}
