import type { AlertReason } from '../../api/types';
import type { LocalNotification } from '../../services/notifications/NotificationsService';
import { selectIsForeground } from '../device/deviceSlice';
import { selectEmergencyNumber } from '../region/selectEmergencyNumber';
import { selectIsAutodialOn } from '../settings/alertSettingsSlice';
import type { AppStore, AppThunk, StoreState, ThunkDependencies } from '../types';
import { watchState } from '../watchState';
import { selectIsDiscreet, selectOpenAlerts } from './alertSelectors';
import { openEmergencyDialer, openSosComposer } from './telephonyThunks';
import { getAlertPhase, type TrackedAlert } from './TrackedAlert';

const NOTIFICATION_ID = 'alert-telephony';
const REASONS_WITHOUT_AUTODIAL: AlertReason[] = ['missed_checkin', 'test', 'duress'];

/** A user who opens the app later than this has not come to make an emergency call. */
const MAX_DIALER_REQUEST_AGE_MS = 15 * 60_000;

function selectIsDialerDue(state: StoreState, alert: TrackedAlert): boolean {
  return (
    selectIsAutodialOn(state) &&
    !REASONS_WITHOUT_AUTODIAL.includes(alert.reason) &&
    !alert.isCancelWindowOpen &&
    !alert.hasOpenedDialer
  );
}

function isComposerDue(alert: TrackedAlert): boolean {
  return (
    getAlertPhase(alert) === 'offline_sms' && alert.reason !== 'duress' && !alert.hasOpenedComposer
  );
}

function selectDueAlert(state: StoreState): TrackedAlert | undefined {
  return selectOpenAlerts(state).find(
    alert => selectIsDialerDue(state, alert) || isComposerDue(alert),
  );
}

/** With both due, the composer stays due and opens on the return from the dialer. */
function openDueApp(alert: TrackedAlert): AppThunk {
  return async (dispatch, getState) => {
    const isDialerOpen =
      selectIsDialerDue(getState(), alert) && (await dispatch(openEmergencyDialer()));
    if (!isDialerOpen && isComposerDue(alert)) {
      await dispatch(openSosComposer(alert));
    }
  };
}

function buildTelephonyNotification(state: StoreState, alert: TrackedAlert): LocalNotification {
  const base = { id: NOTIFICATION_ID, target: 'alert' } as const;
  if (selectIsDiscreet(state, alert.reason)) {
    const body = isComposerDue(alert) ? 'Not confirmed. Tap to continue.' : 'Tap to continue.';
    return { ...base, title: 'Holdfast', body, isSilent: true };
  }
  return isComposerDue(alert)
    ? { ...base, title: 'Your SOS isn’t sent yet', body: 'Tap to send it as a text.' }
    : { ...base, title: `Call ${selectEmergencyNumber(state)}`, body: 'Tap to open the dialer.' };
}

/** Opens the dialer and the SMS composer. Both need the foreground; a notification asks for it. */
export function watchTelephony(store: AppStore, { services }: ThunkDependencies): void {
  watchState(
    store,
    state => {
      const alert = selectDueAlert(state);
      return {
        alertId: alert?.id,
        isComposerDue: alert && isComposerDue(alert),
        isForeground: selectIsForeground(state),
      };
    },
    ({ isForeground }) => {
      const alert = selectDueAlert(store.getState());
      if (alert && !isForeground) {
        void services.notifications.showNotification(
          buildTelephonyNotification(store.getState(), alert),
        );
        return;
      }
      void services.notifications.cancelNotification(NOTIFICATION_ID);
      if (alert) {
        void store.dispatch(openDueApp(alert));
      }
    },
  );

  watchState(
    store,
    state => (selectIsForeground(state) ? state.alerts.transient.dialerRequestedAtMs : null),
    requestedAtMs => {
      if (requestedAtMs !== null && Date.now() - requestedAtMs <= MAX_DIALER_REQUEST_AGE_MS) {
        void store.dispatch(openEmergencyDialer());
      }
    },
  );
}
