import Toast from 'react-native-toast-message';
import {
  openAllClearComposer,
  openEmergencyDialer,
  openSosComposer,
} from '../../store/alerts/telephonyThunks';
import type { TrackedAlert } from '../../store/alerts/TrackedAlert';
import { useStoreDispatch } from '../../store/hooks';
import type { AppThunk } from '../../store/types';

const COMPOSER_FAILURE_MESSAGE = 'This phone couldn’t open a text';

interface Telephony {
  callEmergencyNumber: () => Promise<void>;
  composeSos: (alert: TrackedAlert) => Promise<void>;
  composeAllClear: () => Promise<void>;
}

/** Opens the dialer or the composer for a button press, and tells the user if that fails. */
export function useTelephony(): Telephony {
  const dispatch = useStoreDispatch();

  async function openApp(thunk: AppThunk<Promise<boolean>>, failureMessage: string): Promise<void> {
    if (!(await dispatch(thunk))) {
      Toast.show({ type: 'error', text1: failureMessage });
    }
  }

  return {
    callEmergencyNumber: () => openApp(openEmergencyDialer(), 'This phone couldn’t start a call'),
    composeSos: alert => openApp(openSosComposer(alert), COMPOSER_FAILURE_MESSAGE),
    composeAllClear: () => openApp(openAllClearComposer(), COMPOSER_FAILURE_MESSAGE),
  };
}
