import Toast from 'react-native-toast-message';
import { selectIsForeground } from '../device/deviceSlice';
import { requirePinWhileActive } from '../pin/requirePin';
import { selectIsEarphoneOn } from '../preferences/preferencesSlice';
import type { AppStore, AppThunk, StoreState } from '../types';
import { runAtDeadline } from '../watchState';
import {
  selectTriggerTest,
  testEnded,
  testStarted,
  testTriggerDetected,
  type TestableTrigger,
} from './triggersSlice';

export const TEST_DURATION_MS = 30_000;

export function selectIsUnderTest(state: StoreState, trigger: TestableTrigger): boolean {
  return selectTriggerTest(state)?.trigger === trigger;
}

export function startTriggerTest(trigger: TestableTrigger): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(requirePinWhileActive());
    if (selectIsForeground(getState())) {
      dispatch(testStarted({ trigger, endsAtMs: Date.now() + TEST_DURATION_MS }));
    }
  };
}

export function recordTestDetection(): AppThunk<void> {
  return (dispatch, _getState, { services }) => {
    dispatch(testTriggerDetected());
    services.haptics.playPattern('success');
  };
}

/** Ends the test and tells the user what the trigger does from now on. */
export function finishTriggerTest(): AppThunk<void> {
  return (dispatch, getState) => {
    const isArmed = selectIsUnderTest(getState(), 'bluetooth') || selectIsEarphoneOn(getState());
    dispatch(testEnded());
    Toast.show({
      type: 'info',
      text1: 'Test ended',
      text2: isArmed ? 'The button sends a real SOS again.' : 'The earphone button is still off.',
    });
  };
}

export function watchTriggerTest(store: AppStore): void {
  runAtDeadline(
    store,
    state => selectTriggerTest(state)?.endsAtMs ?? null,
    () => store.dispatch(finishTriggerTest()),
  );
}
