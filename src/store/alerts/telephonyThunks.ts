import { createSelector } from '@reduxjs/toolkit';
import { composeAllClearText, composeSosText } from '../../utils/alerts/smsText';
import { selectContacts } from '../contacts/contactsSlice';
import { selectLastFix } from '../location/locationFixSlice';
import { selectEmergencyNumber } from '../region/selectEmergencyNumber';
import { selectDisplayName } from '../session/sessionSlice';
import { selectSettings } from '../settings/alertSettingsSlice';
import type { AppThunk, StoreState } from '../types';
import { composerOpened, dialerOpened } from './trackedAlertsSlice';
import type { TrackedAlert } from './TrackedAlert';

const selectPhoneNumbers = createSelector([selectContacts], contacts => [
  ...new Set(contacts.flatMap(contact => contact.phone ?? [])),
]);

export function selectSosText(state: StoreState, alert: TrackedAlert): string {
  return composeSosText({
    userName: selectDisplayName(state),
    triggeredAtMs: alert.triggeredAtMs,
    message: alert.message ?? selectSettings(state)?.message ?? '',
    note: alert.note ?? alert.confirmed?.note ?? '',
    fix: selectLastFix(state),
  });
}

export function openEmergencyDialer(): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { services }) => {
    dispatch(dialerOpened());
    return services.telephony.openDialer(selectEmergencyNumber(getState()));
  };
}

export function openSosComposer(alert: TrackedAlert): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { services }) => {
    dispatch(composerOpened());
    const state = getState();
    return services.telephony.openSmsComposer(
      selectPhoneNumbers(state),
      selectSosText(state, alert),
    );
  };
}

export function openAllClearComposer(): AppThunk<Promise<boolean>> {
  return (_dispatch, getState, { services }) => {
    const state = getState();
    return services.telephony.openSmsComposer(
      selectPhoneNumbers(state),
      composeAllClearText(selectDisplayName(state)),
    );
  };
}
