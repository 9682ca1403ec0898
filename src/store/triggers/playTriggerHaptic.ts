import type { AlertReason } from '../../api/types';
import type { HapticPattern } from '../../services/haptics/HapticsService';
import { selectIsDiscreetModeOn } from '../preferences/preferencesSlice';
import type { AppThunk, StoreState } from '../types';
import { selectSendBlocker } from './selectSendBlocker';

function selectPattern(state: StoreState, reason: AlertReason): HapticPattern {
  if (selectSendBlocker(state) !== null) {
    return 'error';
  }
  // The vibration is the earphone trigger's only confirmation, so it must be felt in a pocket.
  return selectIsDiscreetModeOn(state) && reason !== 'earphone' ? 'impact' : 'alertTriggered';
}

/** Confirms a trigger by touch. One that is known to reach nobody gets a different pattern. */
export function playTriggerHaptic(reason: AlertReason): AppThunk<void> {
  return (_dispatch, getState, { services }) => {
    services.haptics.playPattern(selectPattern(getState(), reason));
  };
}
