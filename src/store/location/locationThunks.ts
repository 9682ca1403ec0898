import type { LocationFix } from '../../services/location/LocationService';
import { selectIsSignedIn } from '../session/sessionSlice';
import type { AppThunk } from '../types';
import { batteryMeasured, fixReceived, selectLastFix } from './locationFixSlice';

const FRESH_FIX_TIMEOUT_MS = 10_000;

/** Stores `fix` unless a newer one is known. */
export function recordFix(fix: LocationFix | null): AppThunk<void> {
  return (dispatch, getState) => {
    const storedTimestampMs = selectLastFix(getState())?.timestampMs ?? 0;
    // A stored fix from the future means that the phone's clock was set back.
    const isStoredFixInvalid = storedTimestampMs > Date.now();
    const isNewer = fix !== null && (fix.timestampMs >= storedTimestampMs || isStoredFixInvalid);
    if (isNewer && selectIsSignedIn(getState())) {
      dispatch(fixReceived(fix));
    }
  };
}

export function measureBattery(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    dispatch(batteryMeasured(await services.device.getBatteryPercent()));
  };
}

export function loadLastKnownFix(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    dispatch(recordFix(await services.location.getLastKnownFix()));
  };
}

/** Stores the last known fix at once and a fresh one when it arrives. Settles within 10 s. */
export function locateDevice(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await Promise.all([
      dispatch(measureBattery()),
      dispatch(loadLastKnownFix()),
      services.location.getFreshFix(FRESH_FIX_TIMEOUT_MS).then(fix => dispatch(recordFix(fix))),
    ]);
  };
}
