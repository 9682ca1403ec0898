import Toast from 'react-native-toast-message';
import type { AlertSettingsUpdate } from '../../api/types';
import { getErrorMessage } from '../../hooks/showError';
import { useStoreDispatch } from '../../store/hooks';
import { PinCancelledError } from '../../store/pin/PinCancelledError';
import { updateSettings } from '../../store/settings/settingsThunks';

function showRollback(error: unknown): void {
  if (!(error instanceof PinCancelledError)) {
    Toast.show({ type: 'error', text1: 'That change wasn’t saved', text2: getErrorMessage(error) });
  }
}

/** Returns the change handler for a control that saves without a button. */
export function useSaveSettings(): (update: AlertSettingsUpdate) => void {
  const dispatch = useStoreDispatch();

  return update => {
    dispatch(updateSettings(update)).catch(showRollback);
  };
}
