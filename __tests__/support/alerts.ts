import { act } from '@testing-library/react-native';
import type { AlertInput, AlertReason } from '../../src/api/types';
import { selectCurrentAlert } from '../../src/store/alerts/alertSelectors';
import { getAlertPhase } from '../../src/store/alerts/TrackedAlert';
import { triggerAlert } from '../../src/store/alerts/triggerAlert';
import type { AppThunk } from '../../src/store/types';
import { listRequestBodies } from './mockApi';
import { advanceTime, type TestApplication } from './startApplication';

/** Starts `thunk` and runs it as far as it gets without the clock advancing. */
export async function startThunk({ store }: TestApplication, thunk: AppThunk<unknown>) {
  act(() => {
    void store.dispatch(thunk);
  });
  await advanceTime();
}

export function triggerSos(app: TestApplication, reason: AlertReason = 'button') {
  return startThunk(app, triggerAlert(reason));
}

/** Triggers an alert and waits out its cancel window. */
export async function sendSos(app: TestApplication, reason: AlertReason = 'button') {
  await triggerSos(app, reason);
  await advanceTime(5_000);
}

export function getCurrentPhase({ store }: TestApplication) {
  const alert = selectCurrentAlert(store.getState());
  return alert && getAlertPhase(alert);
}

export function listPostedAlerts({ api }: TestApplication) {
  return listRequestBodies<AlertInput>(api, 'post', '/alerts');
}
