import { selectCurrentAlert } from '../../../src/store/alerts/alertSelectors';
import { alertReceived } from '../../../src/store/alerts/trackedAlertsSlice';
import {
  cancelCountdown,
  dismissEndedAlerts,
  endAlerts,
} from '../../../src/store/alerts/endAlerts';
import { getCurrentPhase, startThunk, triggerSos } from '../../support/alerts';
import { createAlert } from '../../support/fixtures';
import { createEndedAlert } from '../../support/history';
import {
  advanceTime,
  startApplication,
  type TestApplication,
} from '../../support/startApplication';

function getCurrentAlert({ store }: TestApplication) {
  return selectCurrentAlert(store.getState());
}

it('keeps a countdown current when a timer alert starts during it', async () => {
  const app = await startApplication();
  await triggerSos(app);
  await advanceTime(1_000);

  await triggerSos(app, 'timer');

  expect(getCurrentPhase(app)).toBe('countdown');
});

it('prefers an SOS to a later test', async () => {
  const app = await startApplication({ alerts: [createAlert()] });
  await advanceTime(1_000);

  app.store.dispatch(alertReceived(createAlert({ id: 'alert-2', reason: 'test' })));

  expect(getCurrentAlert(app)?.reason).toBe('button');
});

it('closes with the alert that went out, and not with a later cancelled one', async () => {
  const app = await startApplication({ alerts: [createAlert()] });
  await advanceTime(60_000);
  await triggerSos(app);
  await startThunk(app, cancelCountdown());

  await startThunk(app, endAlerts('safe'));

  expect(getCurrentAlert(app)?.confirmed?.resolution).toBe('safe');
});

it('dismisses an earlier closing state when an alert starts', async () => {
  const app = await startApplication({ alerts: [createAlert()] });
  await startThunk(app, endAlerts('safe'));

  await triggerSos(app);
  await startThunk(app, cancelCountdown());

  expect(getCurrentAlert(app)?.confirmed?.resolution).toBe('cancelled');
});

it('does not dismiss an unconfirmed ending', async () => {
  const app = await startApplication({ alerts: [createAlert()] });
  app.server.network = 'offline';
  await startThunk(app, endAlerts('safe'));

  await startThunk(app, dismissEndedAlerts());

  expect(getCurrentPhase(app)).toBe('ending');
});

it('keeps the user’s ending when a response with a contact’s ending arrives late', async () => {
  const lateResponse = createEndedAlert({ resolution: 'contact' });
  const app = await startApplication({ alerts: [createAlert()] });
  await advanceTime(1_000);
  await startThunk(app, endAlerts('safe'));

  app.store.dispatch(alertReceived(lateResponse));

  expect(getCurrentAlert(app)?.confirmed?.resolution).toBe('safe');
});
