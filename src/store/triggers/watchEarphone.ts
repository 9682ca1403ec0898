import type { Unsubscribe } from '../../services/Unsubscribe';
import {
  isTriplePress,
  MAX_PRESS_INTERVAL_MS,
  type VolumeChange,
} from '../../utils/triggers/triplePress';
import { triggerAlert } from '../alerts/triggerAlert';
import { selectIsForeground } from '../device/deviceSlice';
import { selectIsEarphoneOn } from '../preferences/preferencesSlice';
import { selectIsSignedIn } from '../session/sessionSlice';
import type { AppStore, AppThunk, StoreState } from '../types';
import { watchState } from '../watchState';
import { playTriggerHaptic } from './playTriggerHaptic';
import { recordTestDetection, selectIsUnderTest } from './testMode';

function selectEarphoneMode(state: StoreState): 'off' | 'test' | 'armed' {
  if (selectIsUnderTest(state, 'earphone')) {
    return 'test';
  }
  const isArmed = selectIsEarphoneOn(state) && selectIsSignedIn(state) && selectIsForeground(state);
  return isArmed ? 'armed' : 'off';
}

function listenForTriplePress(onTriplePress: () => void): AppThunk<Unsubscribe> {
  return (_dispatch, _getState, { services }) => {
    let changes: VolumeChange[] = [];
    let pauseTimeout: ReturnType<typeof setTimeout> | undefined;

    function endSequence(): void {
      const isMatch = isTriplePress(changes);
      changes = [];
      if (isMatch) {
        onTriplePress();
      }
    }

    const unsubscribe = services.volume.onLevelChange(level => {
      changes.push({ level, timestampMs: Date.now() });
      clearTimeout(pauseTimeout);
      pauseTimeout = setTimeout(endSequence, MAX_PRESS_INTERVAL_MS);
    });

    return () => {
      unsubscribe();
      clearTimeout(pauseTimeout);
      // Locking the phone straight after the third press must not lose the alert.
      endSequence();
    };
  };
}

/** A sequence belongs to the mode in which it began, so a test's last presses raise no alert. */
export function watchEarphone(store: AppStore): void {
  function raiseEarphoneAlert(): void {
    void store.dispatch(triggerAlert('earphone'));
    store.dispatch(playTriggerHaptic('earphone'));
  }

  watchState(store, selectEarphoneMode, mode => {
    if (mode === 'armed') {
      return store.dispatch(listenForTriplePress(raiseEarphoneAlert));
    }
    if (mode === 'test') {
      return store.dispatch(listenForTriplePress(() => store.dispatch(recordTestDetection())));
    }
  });
}
