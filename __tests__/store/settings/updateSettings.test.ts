import { selectSettings } from '../../../src/store/settings/alertSettingsSlice';
import { refreshSettings, updateSettings } from '../../../src/store/settings/settingsThunks';
import { startThunk } from '../../support/alerts';
import { replyAfter } from '../../support/delayedReply';
import { createSettings } from '../../support/fixtures';
import { listRequestBodies } from '../../support/mockApi';
import { advanceTime, startApplication } from '../../support/startApplication';

it('applies an update before the server answers', async () => {
  const app = await startApplication();
  app.api.onPatch('/settings').reply(replyAfter(1_000, 200, createSettings({ autodial: true })));

  await startThunk(app, updateSettings({ autodial: true }));

  expect(selectSettings(app.store.getState())?.autodial).toBe(true);
});

it('sends an update only after the previous one is answered', async () => {
  const app = await startApplication();
  app.api.onPatch('/settings').reply(replyAfter(1_000, 200, createSettings()));

  await startThunk(app, updateSettings({ updateIntervalMin: 6 }));
  await startThunk(app, updateSettings({ updateIntervalMin: 7 }));
  await startThunk(app, updateSettings({ updateIntervalMin: 8 }));
  await advanceTime(1_000);

  expect(listRequestBodies(app.api, 'patch', '/settings')).toEqual([
    { updateIntervalMin: 6 },
    { updateIntervalMin: 7 },
  ]);
});

it('keeps the latest value when an earlier update is confirmed', async () => {
  const app = await startApplication();
  app.api
    .onPatch('/settings')
    .reply(replyAfter(1_000, 200, createSettings({ updateIntervalMin: 6 })));
  await startThunk(app, updateSettings({ updateIntervalMin: 6 }));
  await startThunk(app, updateSettings({ updateIntervalMin: 7 }));

  await advanceTime(1_000);

  expect(selectSettings(app.store.getState())?.updateIntervalMin).toBe(7);
});

it('ignores a slow refresh that predates a confirmed update', async () => {
  const app = await startApplication();
  app.api.onGet('/settings').reply(replyAfter(1_000, 200, createSettings({ autodial: false })));
  await startThunk(app, refreshSettings());
  await startThunk(app, updateSettings({ autodial: true }));

  await advanceTime(1_000);

  expect(selectSettings(app.store.getState())?.autodial).toBe(true);
});

it('rolls back to the last confirmed value', async () => {
  const { store, server } = await startApplication();
  await store.dispatch(updateSettings({ updateIntervalMin: 6 }));
  server.network = 'offline';

  await Promise.allSettled([store.dispatch(updateSettings({ updateIntervalMin: 7 }))]);

  expect(selectSettings(store.getState())?.updateIntervalMin).toBe(6);
});

it('rejects the updates behind a failed one without sending them', async () => {
  const { store, api } = await startApplication();
  api.onPatch('/settings').timeout();

  const results = await Promise.allSettled([
    store.dispatch(updateSettings({ autodial: true })),
    store.dispatch(updateSettings({ message: 'Call me' })),
  ]);

  expect(results.map(result => result.status)).toEqual(['rejected', 'rejected']);
  expect(listRequestBodies(api, 'patch', '/settings')).toEqual([{ autodial: true }]);
});
