import * as accountApi from '../../api/accountApi';
import { triggerAlert } from '../alerts/triggerAlert';
import { selectUser } from '../session/sessionSlice';
import type { AppThunk } from '../types';
import { revealDuressAlerts, selectIsUnderDuress } from './duress';
import { getRemainingLockoutMs, recordFailedAttempt } from './pinLockout';
import { createPinRecord, identifyPin, type PinKind } from './pinRecord';
import { pinPromptClosed } from './pinSlice';
import { loadPinRecord, savePinRecord } from './pinStorage';
import { selectIsAlertOrTimerActive } from './requirePin';

/** Answers the open prompt. Resolves with whether `pin` was accepted. */
export function submitPin(pin: string): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services }) => {
    const record = await dispatch(loadPinRecord());
    const uptimeMs = services.device.getUptimeMs();
    if (record === null || getRemainingLockoutMs(record, uptimeMs) > 0) {
      return false;
    }
    const kind = identifyPin(record, pin);
    if (kind === null) {
      await dispatch(savePinRecord(recordFailedAttempt(record, uptimeMs)));
      return false;
    }
    if (kind === 'duress') {
      void dispatch(triggerAlert('duress'));
    } else {
      dispatch(revealDuressAlerts());
    }
    if (record.failedAttemptCount > 0) {
      await dispatch(savePinRecord({ ...record, failedAttemptCount: 0 }));
    }
    dispatch(pinPromptClosed({ isAccepted: true }));
    return true;
  };
}

/** Sets a PIN. Resolves with false, and changes nothing, if `pin` is already the other PIN. */
export function setPin(kind: PinKind, pin: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const record = await dispatch(loadPinRecord());
    const existingKind = record && identifyPin(record, pin);

    // A PIN chosen under duress appears to work, but as one more duress PIN.
    if (record && selectIsUnderDuress(getState()) && existingKind !== 'safety') {
      await dispatch(
        savePinRecord({ ...record, isEnabled: true, duressPins: [...record.duressPins, pin] }),
      );
      return true;
    }

    dispatch(revealDuressAlerts());
    if (!record?.isEnabled) {
      await dispatch(savePinRecord(createPinRecord(selectUser(getState())?.id ?? '', pin)));
      return true;
    }
    if (existingKind !== null && existingKind !== kind) {
      return false;
    }
    await dispatch(
      savePinRecord(
        kind === 'safety' ? { ...record, safetyPin: pin } : { ...record, duressPins: [pin] },
      ),
    );
    return true;
  };
}

export function removeDuressPin(): AppThunk {
  return async dispatch => {
    const record = await dispatch(loadPinRecord());
    await dispatch(savePinRecord(record && { ...record, duressPins: [] }));
  };
}

/** Under duress the record is kept, so that the duress alert stays hidden. */
export function removePins(): AppThunk {
  return async (dispatch, getState) => {
    const record = await dispatch(loadPinRecord());
    if (record) {
      await dispatch(
        savePinRecord(selectIsUnderDuress(getState()) ? { ...record, isEnabled: false } : null),
      );
    }
  };
}

/** Removes both PINs. Resolves with false if an alert or a timer is active. */
export function resetPins(password: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { apiClient }) => {
    await accountApi.submitPasswordCheck(apiClient, password);
    if (selectIsAlertOrTimerActive(getState())) {
      return false;
    }
    await dispatch(removePins());
    return true;
  };
}
