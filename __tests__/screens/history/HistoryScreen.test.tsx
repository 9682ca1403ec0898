import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import type { Alert } from '../../../src/api/types';
import { selectHistory } from '../../../src/store/history/historySelectors';
import { sendSos } from '../../support/alerts';
import { createEndedAlert, createPastAlerts, mockHistoryRoutes } from '../../support/history';
import { openScreen, pressButton, pressControl, renderApp } from '../../support/renderApp';
import { advanceTime } from '../../support/startApplication';

async function openHistory(alerts: Alert[]) {
  const app = await renderApp();
  mockHistoryRoutes(app);
  app.server.alerts.push(...alerts);
  app.api.resetHistory();
  await pressControl('tab', 'History');
  return app;
}

async function scrollToEnd() {
  fireEvent(screen.getByLabelText('Past alerts'), 'endReached');
  await advanceTime();
}

it('groups alerts by month', async () => {
  await openHistory([
    createEndedAlert({ id: 'alert-1', triggeredAt: '2027-01-03T23:14:00.000Z' }),
    createEndedAlert({ id: 'alert-2', triggeredAt: '2027-01-02T17:30:00.000Z' }),
    createEndedAlert({ id: 'alert-3', triggeredAt: '2026-12-28T08:02:00.000Z' }),
  ]);

  expect(screen.getAllByRole('heading').flatMap(heading => heading.children)).toEqual([
    'History',
    'January',
    'December 2026',
  ]);
});

it.each([20, 1_000])('opens with one request and nine rows for %d alerts', async alertCount => {
  const app = await openHistory(createPastAlerts(alertCount));

  expect({
    requestCount: app.api.history.get.length,
    rowCount: screen.getAllByText('SOS button').length,
  }).toEqual({ requestCount: 1, rowCount: 9 });
});

it('loads the next page at the end of the list', async () => {
  const app = await openHistory(createPastAlerts(50));

  await scrollToEnd();

  expect(selectHistory(app.store.getState())).toHaveLength(40);
});

it('retries a page that failed to load', async () => {
  const app = await openHistory(createPastAlerts(50));
  app.server.network = 'offline';
  await scrollToEnd();
  app.server.network = 'online';

  await pressButton('Older alerts didn’t load. Retry');

  expect(selectHistory(app.store.getState())).toHaveLength(40);
});

it('refreshes on a pull', async () => {
  const app = await openHistory([]);
  app.server.alerts.push(createEndedAlert({ reason: 'widget' }));

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime();

  expect(screen.getByText('Widget')).toBeOnTheScreen();
});

it('shows an alert that the server has not confirmed as not sent', async () => {
  const app = await renderApp();
  app.server.network = 'offline';
  await sendSos(app);

  await openScreen(app, { name: 'Tabs', params: { screen: 'History' } });

  expect(screen.getByRole('button', { name: /SOS button/ })).toHaveTextContent(/Not sent/);
});

it('marks the cached list when a refresh fails', async () => {
  const app = await renderApp({ alerts: [createEndedAlert()] });
  app.server.network = 'offline';

  await pressControl('tab', 'History');

  expect(screen.getByText('This list may be out of date')).toBeOnTheScreen();
});

it('deletes all alerts after confirmation', async () => {
  await openHistory(createPastAlerts(3));

  await pressButton('Delete all');
  await pressButton('Delete history');

  expect(screen.getByRole('heading', { name: 'No alerts yet' })).toBeOnTheScreen();
});

it('deletes nothing when the confirmation is cancelled', async () => {
  const app = await openHistory(createPastAlerts(3));

  await pressButton('Delete all');
  await pressButton('Cancel');

  expect(app.server.alerts).toHaveLength(3);
});

it('lists the remaining alerts after one is deleted', async () => {
  await openHistory([
    createEndedAlert({ id: 'widget-alert', reason: 'widget' }),
    ...createPastAlerts(2),
  ]);
  await pressButton(/Widget/);

  await pressButton('Delete alert');
  await pressButton('Delete');

  expect(screen.getAllByText('Sent to 1 of 1')).toHaveLength(2);
});
