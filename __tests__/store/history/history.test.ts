import type { Alert } from '../../../src/api/types';
import { dismissEndedAlerts, endAlerts } from '../../../src/store/alerts/endAlerts';
import { selectHistory } from '../../../src/store/history/historySelectors';
import {
  deleteAlert,
  deleteEndedAlerts,
  loadNextHistoryPage,
  refreshHistory,
} from '../../../src/store/history/historyThunks';
import { sendSos, startThunk } from '../../support/alerts';
import { replyAfter } from '../../support/delayedReply';
import { createAlert } from '../../support/fixtures';
import { createEndedAlert, createPastAlerts, mockHistoryRoutes } from '../../support/history';
import { DURESS_PIN, runWithPin, startWithPins } from '../../support/pins';
import {
  advanceTime,
  restartApplication,
  startApplication,
  type TestApplication,
} from '../../support/startApplication';

async function startWithHistory(alerts: Alert[]) {
  const app = await startApplication({ alerts });
  mockHistoryRoutes(app);
  await startThunk(app, refreshHistory());
  return app;
}

function getHistory({ store }: TestApplication) {
  return selectHistory(store.getState());
}

it('persists only the first page', async () => {
  const app = await startWithHistory(createPastAlerts(50));
  await startThunk(app, loadNextHistoryPage());
  app.server.network = 'offline';

  expect(getHistory(await restartApplication(app))).toHaveLength(20);
});

it('adds a page once when it is requested twice', async () => {
  const app = await startWithHistory(createPastAlerts(50));

  await startThunk(app, dispatch =>
    Promise.all([dispatch(loadNextHistoryPage()), dispatch(loadNextHistoryPage())]),
  );

  expect(getHistory(app)).toHaveLength(40);
});

it('keeps later pages when a refresh finds nothing new', async () => {
  const app = await startWithHistory(createPastAlerts(50));
  await startThunk(app, loadNextHistoryPage());

  await startThunk(app, refreshHistory());

  expect(getHistory(app)).toHaveLength(40);
});

it('drops later pages when a new alert moves the page boundary', async () => {
  const app = await startWithHistory(createPastAlerts(50));
  await startThunk(app, loadNextHistoryPage());
  app.server.alerts.unshift(createEndedAlert({ id: 'new-alert' }));

  await startThunk(app, refreshHistory());

  expect(getHistory(app)).toHaveLength(20);
});

it('includes an alert that started and ended since the last refresh', async () => {
  const app = await startWithHistory([]);

  await sendSos(app);
  await startThunk(app, endAlerts('safe'));
  await startThunk(app, dismissEndedAlerts());

  expect(getHistory(app)).toMatchObject([{ phase: 'ended', confirmed: { resolution: 'safe' } }]);
});

it('drops an alert that another phone deleted', async () => {
  const app = await startWithHistory([createAlert()]);
  await startThunk(app, endAlerts('safe'));
  await advanceTime(1_000);
  app.server.alerts.pop();

  await startThunk(app, refreshHistory());

  expect(getHistory(app)).toEqual([]);
});

it('hides a duress alert', async () => {
  const app = await startWithPins();
  await runWithPin(app, DURESS_PIN);

  await startThunk(app, refreshHistory());

  expect(getHistory(app)).toEqual([]);
});

it.each([
  ['one alert', deleteAlert('alert-0')],
  ['all alerts', deleteEndedAlerts()],
])('waits for the PIN before deleting %s during an alert', async (_name, deletion) => {
  const app = await startWithPins({ alerts: createPastAlerts(1) });
  await sendSos(app);

  await startThunk(app, deletion);

  expect(app.api.history.delete).toEqual([]);
});

it('keeps the active alert when the history is deleted', async () => {
  const app = await startWithHistory([
    createAlert({ id: 'active-alert' }),
    ...createPastAlerts(30),
  ]);

  await startThunk(app, deleteEndedAlerts());

  expect(getHistory(app)).toMatchObject([{ id: 'active-alert' }]);
});

it('keeps an alert whose deletion failed', async () => {
  const app = await startWithHistory(createPastAlerts(1));
  app.server.network = 'offline';

  await expect(app.store.dispatch(deleteAlert('alert-0'))).rejects.toMatchObject({
    code: 'unreachable',
  });

  expect(getHistory(app)).toHaveLength(1);
});

it('removes an alert that the server no longer has', async () => {
  const app = await startWithHistory(createPastAlerts(1));
  app.api.onDelete(/^\/alerts\//).reply(404, { code: 'not_found', message: 'Not found.' });

  await startThunk(app, deleteAlert('alert-0'));

  expect(getHistory(app)).toEqual([]);
});

it('does not restore deleted alerts from a slow refresh that predates the deletion', async () => {
  const app = await startWithHistory(createPastAlerts(1));
  const page = { alerts: createPastAlerts(1), nextCursor: null };
  app.api.onGet('/alerts').reply(replyAfter(1_000, 200, page));
  await startThunk(app, refreshHistory());
  await startThunk(app, deleteEndedAlerts());

  await advanceTime(1_000);

  expect(getHistory(app)).toEqual([]);
});

it('requests the page again when a deletion outdates it', async () => {
  const app = await startWithHistory(createPastAlerts(1));
  const page = { alerts: [createEndedAlert({ id: 'new' })], nextCursor: null };
  app.api.onGet('/alerts').reply(replyAfter(1_000, 200, page));
  await startThunk(app, refreshHistory());
  await startThunk(app, deleteEndedAlerts());

  await advanceTime(2_000);

  expect(getHistory(app)).toMatchObject([{ id: 'new' }]);
});
