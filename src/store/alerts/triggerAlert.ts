import { ignoreApiError } from '../../api/ApiError';
import type { AlertReason } from '../../api/types';
import { selectHasNoContacts } from '../contacts/contactsSlice';
import { refreshContacts } from '../contacts/contactsThunks';
import { locateDevice } from '../location/locationThunks';
import { screenRequested } from '../navigation/navigationSlice';
import type { AlertRequest } from '../outbox/OutboxEntry';
import { submitRequest } from '../outbox/outboxThunks';
import { selectIsSignedIn } from '../session/sessionSlice';
import type { AppThunk, StoreState } from '../types';
import { selectOpenAlerts } from './alertSelectors';
import { reportNoContacts } from './reportNoContacts';
import { postNewFix } from './syncAlerts';

const DUPLICATE_WINDOW_MS = 30_000;
const REASONS_WITHOUT_DUPLICATE_RULE: AlertReason[] = ['timer', 'missed_checkin', 'test', 'duress'];

type TriggerOptions = Partial<Pick<AlertRequest, 'id' | 'triggeredAtMs' | 'message' | 'note'>>;

type TriggerResult = 'raised' | 'duplicate' | 'no_contacts' | 'signed_out';

/**
 * The phone ignores a repeated trigger only while the first is certain to go out. After dispatch
 * the server decides, because a contact may have ended the first alert in the meantime.
 */
function selectIsDuplicateTrigger(
  state: StoreState,
  { reason, triggeredAtMs }: AlertRequest,
): boolean {
  return (
    !REASONS_WITHOUT_DUPLICATE_RULE.includes(reason) &&
    selectOpenAlerts(state).some(
      alert =>
        !REASONS_WITHOUT_DUPLICATE_RULE.includes(alert.reason) &&
        (alert.isCancelWindowOpen || alert.confirmed === null) &&
        alert.refusal?.isRetryable !== false &&
        Math.abs(triggeredAtMs - alert.triggeredAtMs) < DUPLICATE_WINDOW_MS,
    )
  );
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
  return async (dispatch, getState, { services }) => {
    if (!selectIsSignedIn(getState())) {
      return 'signed_out';
    }
    if (selectHasNoContacts(getState()) && reason !== 'duress') {
      dispatch(reportNoContacts(reason));
      // A contact may have been added on another phone.
      await dispatch(refreshContacts()).catch(ignoreApiError);
      if (selectHasNoContacts(getState())) {
        return 'no_contacts';
      }
    }
    const {
      id = services.device.createUuid(),
      triggeredAtMs = Date.now(),
      message,
      note,
    } = options;
    const request: AlertRequest = { type: 'alert', id, reason, triggeredAtMs, message, note };
    if (selectIsDuplicateTrigger(getState(), request)) {
      dispatch(screenRequested({ name: 'AlertSending' }));
      return 'duplicate';
    }
    await Promise.all([dispatch(locateDevice()), dispatch(submitRequest(request))]);
    await dispatch(postNewFix());
    return 'raised';
  };
}
