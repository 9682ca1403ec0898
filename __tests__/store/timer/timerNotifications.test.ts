import { clearSession } from '../../../src/store/session/sessionThunks';
import { cancelTimer, extendTimer, startTimer } from '../../../src/store/timer/timerThunks';
import { startThunk } from '../../support/alerts';
import { TIMER_PATH_PATTERN } from '../../support/fakeTimerServer';
import { advanceTime, startApplication } from '../../support/startApplication';
import { MINUTE_MS, startWithTimer } from '../../support/timers';

it('warns 2 minutes before the end', async () => {
  const app = await startWithTimer();

  expect(app.services.notifications.listScheduled()).toMatchObject([
    { target: 'timer', timestampMs: Date.parse('2027-01-15T21:08:00Z') },
  ]);
});

it('warns 30 seconds before the end of a 1-minute timer', async () => {
  const app = await startApplication();

  await startThunk(app, startTimer(60));

  expect(app.services.notifications.listScheduled()).toMatchObject([
    { timestampMs: Date.parse('2027-01-15T21:00:30Z') },
  ]);
});

it('replaces a displayed warning with a later one after an extension', async () => {
  const app = await startWithTimer();
  const { notifications } = app.services;
  await advanceTime(9 * MINUTE_MS);
  expect(notifications.listDisplayed()).toHaveLength(1);

  await startThunk(app, extendTimer());

  expect(notifications.listDisplayed()).toEqual([]);
  expect(notifications.listScheduled()).toMatchObject([
    { timestampMs: Date.parse('2027-01-15T21:23:00Z') },
  ]);
});

it.each([
  ['a cancel', cancelTimer],
  ['a sign-out', clearSession],
])('removes the warning after %s', async (_name, createThunk) => {
  const app = await startWithTimer();

  await startThunk(app, createThunk());

  expect(app.services.notifications.listScheduled()).toEqual([]);
});

describe('the warning of an offline start', () => {
  async function startTimerOffline() {
    const app = await startApplication();
    app.server.network = 'offline';
    await startThunk(app, startTimer(600));
    return app;
  }

  it('does not promise an SOS', async () => {
    const { services } = await startTimerOffline();

    expect(services.notifications.listScheduled()).toMatchObject([
      { body: 'It isn’t confirmed, so its SOS at 21:10 may not go out without a connection.' },
    ]);
  });

  it('promises the SOS once the server has the timer', async () => {
    const { services, server } = await startTimerOffline();

    server.network = 'online';
    await advanceTime(4_000);

    expect(services.notifications.listScheduled()).toMatchObject([
      { body: 'An SOS goes out at 21:10. Tap to add time or cancel.' },
    ]);
  });
});

it('warns that an extension is still unconfirmed', async () => {
  const app = await startWithTimer();
  app.server.network = 'offline';

  await startThunk(app, extendTimer());

  expect(app.services.notifications.listScheduled()).toMatchObject([
    { title: 'Extra time isn’t confirmed yet', timestampMs: Date.parse('2027-01-15T21:08:00Z') },
  ]);
});

it('warns that a cancel is still unconfirmed', async () => {
  const app = await startWithTimer();
  app.server.network = 'offline';

  await startThunk(app, cancelTimer());
  await advanceTime(8 * MINUTE_MS);

  expect(app.services.notifications.listDisplayed()).toMatchObject([
    { title: 'Your last timer isn’t cancelled yet' },
  ]);
});

it('reports a start that is refused in the background', async () => {
  const app = await startApplication();
  app.server.network = 'offline';
  await startThunk(app, startTimer(600));
  app.services.appState.setForeground(false);
  app.api
    .onPut(TIMER_PATH_PATTERN)
    .reply(409, { code: 'no_contacts', message: 'Add a contact first' });

  app.server.network = 'online';
  await advanceTime(4_000);

  expect(app.services.notifications.listDisplayed()).toMatchObject([
    { title: 'Timer didn’t start', body: 'Add a contact first' },
  ]);
});
