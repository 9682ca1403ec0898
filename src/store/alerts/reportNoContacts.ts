import Toast from 'react-native-toast-message';
import type { AlertReason } from '../../api/types';
import { selectIsForeground } from '../device/deviceSlice';
import { selectEmergencyNumber } from '../region/selectEmergencyNumber';
import { selectIsAutodialOn } from '../settings/alertSettingsSlice';
import type { AppThunk } from '../types';
import { selectIsDiscreet } from './alertSelectors';
import { dialerRequested } from './trackedAlertsSlice';

const TITLE = 'Add a contact first';
const BODY = 'There is nobody to alert yet.';

/** Tells the user why a trigger raised no alert. Autodial still runs. */
export function reportNoContacts(reason: AlertReason): AppThunk<void> {
  return (dispatch, getState, { services }) => {
    const state = getState();
    const isAutodialOn = selectIsAutodialOn(state);
    if (selectIsForeground(state)) {
      Toast.show({ type: 'error', text1: TITLE, text2: BODY });
    } else {
      const isDiscreet = selectIsDiscreet(state, reason);
      const offer = isDiscreet
        ? 'Tap to continue.'
        : `Tap to call ${selectEmergencyNumber(state)}.`;
      void services.notifications.showNotification({
        id: 'no-contacts',
        title: TITLE,
        body: isAutodialOn ? `${BODY} ${offer}` : BODY,
        target: 'contacts',
        isSilent: isDiscreet,
      });
    }
    if (isAutodialOn) {
      dispatch(dialerRequested(Date.now()));
    }
  };
}
