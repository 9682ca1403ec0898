import Toast from 'react-native-toast-message';
import type { ButtonEvent } from '../../services/bluetooth/BluetoothService';
import { selectOpenAlerts } from '../alerts/alertSelectors';
import { triggerAlert } from '../alerts/triggerAlert';
import { selectIsForeground } from '../device/deviceSlice';
import { selectIsDiscreetModeOn } from '../preferences/preferencesSlice';
import type { AppThunk } from '../types';
import { playTriggerHaptic } from './playTriggerHaptic';
import { recordTestDetection, selectIsUnderTest } from './testMode';
import { triggerExternalAlert } from './triggerExternalAlert';
import { selectPairedButtons } from './buttonSelectors';
import {
  buttonBatteryRead,
  buttonConnected,
  buttonDisconnected,
  disconnectionWarningShown,
} from './triggersSlice';

function getWarningId(buttonId: string): string {
  return `button-disconnected:${buttonId}`;
}

export function withdrawDisconnectionWarning(buttonId: string): AppThunk<void> {
  return (_dispatch, _getState, { services }) => {
    void services.notifications.cancelNotification(getWarningId(buttonId));
  };
}

/** Warns once until the button next connects, across restarts too. */
function warnAboutDisconnection(buttonId: string): AppThunk<void> {
  return (dispatch, getState, { services }) => {
    const state = getState();
    const button = selectPairedButtons(state).find(({ id }) => id === buttonId);
    if (!button || button.hasWarned) {
      return;
    }
    dispatch(disconnectionWarningShown(buttonId));

    const isDiscreet = selectIsDiscreetModeOn(state);
    // The user's own name for the button can say what it is for.
    const title = `${isDiscreet ? 'A Bluetooth device' : button.name} has disconnected`;
    const body = 'It won’t work until it reconnects.';
    if (selectIsForeground(state)) {
      Toast.show({ type: 'info', text1: title, text2: body });
      return;
    }
    void services.notifications.showNotification({
      id: getWarningId(buttonId),
      title,
      body,
      target: 'triggers',
      // A sound during an alert could reveal a user who is hiding.
      isSilent: isDiscreet || selectOpenAlerts(state).length > 0,
    });
  };
}

function handlePress(): AppThunk<void> {
  return (dispatch, getState) => {
    if (selectIsUnderTest(getState(), 'bluetooth')) {
      dispatch(recordTestDetection());
      return;
    }
    if (selectIsForeground(getState())) {
      void dispatch(triggerAlert('bluetooth'));
    } else {
      void dispatch(triggerExternalAlert('bluetooth'));
    }
    dispatch(playTriggerHaptic('bluetooth'));
  };
}

export function handleButtonEvent(id: string, event: ButtonEvent): AppThunk<void> {
  return dispatch => {
    switch (event.type) {
      case 'press':
        dispatch(handlePress());
        break;
      case 'battery':
        dispatch(buttonBatteryRead({ id, percent: event.percent }));
        break;
      case 'connected':
        dispatch(buttonConnected({ id, nowMs: Date.now() }));
        dispatch(withdrawDisconnectionWarning(id));
        break;
      case 'disconnected':
      case 'unsupported':
        dispatch(buttonDisconnected({ id, nowMs: Date.now() }));
        dispatch(warnAboutDisconnection(id));
        break;
    }
  };
}
