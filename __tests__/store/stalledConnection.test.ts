// Android's HTTP client runs 5 requests to a host at a time, and an alert must not queue behind them.

import { checkIn } from '../../src/store/checkIns/checkInsThunks';
import { listPostedAlerts, startThunk, triggerSos } from '../support/alerts';
import { replyAfter } from '../support/delayedReply';
import { createAlert } from '../support/fixtures';
import { advanceTime, startApplication, type StartOptions } from '../support/startApplication';
import { setForeground } from '../support/triggers';

/** After start-up, each request takes 10 s to fail. */
async function startWithStalledConnection(options?: StartOptions) {
  const app = await startApplication(options);
  app.api.reset();
  app.api.onAny().reply(replyAfter(10_000, 504));
  return app;
}

it('starts two refreshes at a time', async () => {
  const app = await startWithStalledConnection();
  await setForeground(app, false);

  await setForeground(app, true);

  expect(app.api.history.get.map(({ url }) => url)).toEqual(['/alerts', '/contacts']);
});

it('polls an alert again only after the previous poll has settled', async () => {
  const app = await startWithStalledConnection({ alerts: [createAlert()] });

  await advanceTime(9_000);

  expect(app.api.history.get.map(({ url }) => url)).toEqual(['/alerts/alert-1']);
});

it('retries a check-in one attempt at a time', async () => {
  const app = await startWithStalledConnection();
  await startThunk(app, checkIn());
  app.api.resetHistory();

  await advanceTime(13_000);

  expect(app.api.history.post.map(({ url }) => url)).toEqual(['/checkins']);
});

it('retries an alert without waiting for the previous attempt', async () => {
  const app = await startWithStalledConnection();
  await triggerSos(app);

  await advanceTime(9_000);

  expect(listPostedAlerts(app)).toHaveLength(3);
});
