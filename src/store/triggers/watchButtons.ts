import { ignoreApiError } from '../../api/ApiError';
import * as triggerDevicesApi from '../../api/triggerDevicesApi';
import type { ButtonEvent } from '../../services/bluetooth/BluetoothService';
import type { Unsubscribe } from '../../services/Unsubscribe';
import { selectHasValidSession } from '../session/sessionSlice';
import type { AppStore, AppThunk, StoreState } from '../types';
import { runAtDeadline, watchState } from '../watchState';
import { handleButtonEvent, withdrawDisconnectionWarning } from './handleButtonEvent';
import type { PairedButton } from './PairedButton';
import { selectConnectedButtons, selectPairedButtons } from './buttonSelectors';
import { buttonsReported, selectButtonsReportedAtMs } from './triggersSlice';

/** The service reports nothing about a button that is out of range from the start. */
const FIRST_CONNECTION_TIMEOUT_MS = 20_000;

/** A paired button has worked before, so `unsupported` means an incomplete service discovery. */
const DISCOVERY_RETRY_DELAY_MS = 5_000;

const REPORT_INTERVAL_MS = 60 * 60 * 1000;

/** The battery level is read just after connecting, and the report should carry it. */
const BATTERY_READ_DELAY_MS = 2_000;

function listenToButton({ id, bleId }: PairedButton): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { services }) => {
    let retryTimeout: ReturnType<typeof setTimeout> | undefined;
    const connectionTimeout = setTimeout(
      () => handleEvent({ type: 'disconnected' }),
      FIRST_CONNECTION_TIMEOUT_MS,
    );
    let disconnectButton = services.bluetooth.connectButton(bleId, handleEvent);

    function reconnectButton(): void {
      disconnectButton();
      disconnectButton = services.bluetooth.connectButton(bleId, handleEvent);
    }

    function handleEvent(event: ButtonEvent): void {
      if (event.type === 'connected') {
        clearTimeout(connectionTimeout);
      } else if (event.type === 'unsupported') {
        retryTimeout = setTimeout(reconnectButton, DISCOVERY_RETRY_DELAY_MS);
      }
      dispatch(handleButtonEvent(id, event));
    }

    return () => {
      clearTimeout(connectionTimeout);
      clearTimeout(retryTimeout);
      disconnectButton();
      dispatch(withdrawDisconnectionWarning(id));
    };
  };
}

/** Each button has its own subscription, so that pairing or removing one interrupts no other. */
function watchConnections(store: AppStore): void {
  const subscriptionsById = new Map<string, Unsubscribe>();

  watchState(store, selectPairedButtons, buttons => {
    for (const [id, unsubscribe] of subscriptionsById) {
      if (!buttons.some(button => button.id === id)) {
        unsubscribe();
        subscriptionsById.delete(id);
      }
    }
    for (const button of buttons) {
      if (!subscriptionsById.has(button.id)) {
        subscriptionsById.set(button.id, store.dispatch(listenToButton(button)));
      }
    }
  });
}

function selectNextReportTimeMs(state: StoreState): number | null {
  const buttons = selectConnectedButtons(state);
  if (buttons.length === 0 || !selectHasValidSession(state)) {
    return null;
  }
  return Math.max(
    selectButtonsReportedAtMs(state) + REPORT_INTERVAL_MS,
    ...buttons.map(button => button.lastSeenAtMs + BATTERY_READ_DELAY_MS),
  );
}

/** A failed report waits for the next interval: only the user's other phones read these values. */
function reportConnectedButtons(): AppThunk<void> {
  return (dispatch, getState, { apiClient }) => {
    dispatch(buttonsReported(Date.now()));
    for (const { id, batteryPercent } of selectConnectedButtons(getState())) {
      triggerDevicesApi
        .updateTriggerDevice(apiClient, id, { isSeen: true, batteryPercent })
        .catch(ignoreApiError);
    }
  };
}

/** Leaves Bluetooth alone until a button is paired on this phone, because any call can prompt. */
export function watchButtons(store: AppStore): void {
  watchConnections(store);
  runAtDeadline(store, selectNextReportTimeMs, () => store.dispatch(reportConnectedButtons()));
}
