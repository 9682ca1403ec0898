import Toast from 'react-native-toast-message';
import { ignoreApiError } from '../../api/ApiError';
import type { AlertReason } from '../../api/types';
import { selectHasNoContacts } from '../contacts/contactsSlice';
import { refreshContacts } from '../contacts/contactsThunks';
import { selectIsForeground } from '../device/deviceSlice';
import { screenRequested } from '../navigation/navigationSlice';
import { selectEmergencyNumber } from '../region/selectEmergencyNumber';
import { selectIsSignedIn } from '../session/sessionSlice';
import { selectIsAutodialOn } from '../settings/alertSettingsSlice';
import type { AppThunk, StoreState } from '../types';
import { selectIsDiscreet, selectOpenAlerts } from './alertSelectors';
import { raiseAlert, type TriggerOptions } from './raiseAlert';

const DUPLICATE_WINDOW_MS = 30_000;
const REASONS_WITHOUT_DUPLICATE_RULE: AlertReason[] = ['timer', 'missed_checkin', 'test', 'duress'];

export type TriggerResult = 'raised' | 'duplicate' | 'no_contacts' | 'signed_out';

/**
 * The phone ignores a repeated trigger only while the first is certain to go out. After dispatch
 * the server decides, because a contact may have ended the first alert in the meantime.
 */
function selectIsDuplicateTrigger(state: StoreState, reason: AlertReason): boolean {
  return (
    !REASONS_WITHOUT_DUPLICATE_RULE.includes(reason) &&
    selectOpenAlerts(state).some(
      alert =>
        !REASONS_WITHOUT_DUPLICATE_RULE.includes(alert.reason) &&
        (alert.isCancelWindowOpen || alert.confirmed === null) &&
        alert.refusal?.isRetryable !== false &&
        Math.abs(Date.now() - alert.triggeredAtMs) < DUPLICATE_WINDOW_MS,
    )
  );
}

function reportNoContacts(reason: AlertReason): AppThunk {
  return async (_dispatch, getState, { services }) => {
    const state = getState();
    const title = 'Add a contact first';
    const body = 'There is nobody to alert yet.';
    if (!selectIsForeground(state)) {
      const isSilent = selectIsDiscreet(state, reason);
      await services.notifications.showNotification({
        id: 'no-contacts',
        title,
        body,
        target: 'contacts',
        isSilent,
      });
      return;
    }
    Toast.show({ type: 'error', text1: title, text2: body });
    if (selectIsAutodialOn(state)) {
      await services.telephony.openDialer(selectEmergencyNumber(state));
    }
  };
}

/**
 * Raises an alert; every trigger calls this. The request goes out at once and the server holds it
 * for the cancel window, so the alert survives the phone. Needs no mounted screen. Settles when
 * the first attempt has finished and the fresh fix has been posted or has timed out.
 */
export function triggerAlert(
  reason: AlertReason,
  options: TriggerOptions = {},
): AppThunk<Promise<TriggerResult>> {
  return async (dispatch, getState) => {
    if (!selectIsSignedIn(getState())) {
      return 'signed_out';
    }
    if (selectHasNoContacts(getState()) && reason !== 'duress') {
      void dispatch(reportNoContacts(reason));
      // A contact may have been added on another phone.
      await dispatch(refreshContacts()).catch(ignoreApiError);
      if (selectHasNoContacts(getState())) {
        return 'no_contacts';
      }
    }
    if (selectIsDuplicateTrigger(getState(), reason)) {
      dispatch(screenRequested({ name: 'AlertSending' }));
      return 'duplicate';
    }
    await dispatch(raiseAlert(reason, options));
    return 'raised';
  };
}
