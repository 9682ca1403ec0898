import { cancelTimer, extendTimer, startTimer } from '../../../src/store/timer/timerThunks';
import { getCurrentPhase, listPostedAlerts, startThunk } from '../../support/alerts';
import { createTimer, TIMER_PATH_PATTERN, updateServerTimer } from '../../support/fakeTimerServer';
import { advanceTime, restartApplication, startApplication } from '../../support/startApplication';
import {
  getRunningTimer,
  listTimerRequests,
  MINUTE_MS,
  startWithTimer,
} from '../../support/timers';

describe('at zero, online', () => {
  it('shows the alert of the server and opens no composer', async () => {
    const app = await startWithTimer();

    await advanceTime(10 * MINUTE_MS);

    expect(getCurrentPhase(app)).toBe('active');
    expect(app.services.telephony.composedMessages).toEqual([]);
  });

  it('opens no composer when the server answers just before it fires', async () => {
    const app = await startWithTimer();
    await advanceTime(9.5 * MINUTE_MS);
    const endsAt = '2027-01-15T21:10:00.000Z';
    app.api
      .onPut(TIMER_PATH_PATTERN)
      .reply(200, createTimer({ id: app.timerId, endsAt, serverTime: endsAt }));

    await advanceTime(0.5 * MINUTE_MS);

    expect(app.services.telephony.composedMessages).toEqual([]);
  });

  it('adopts an extension that another phone made just before', async () => {
    const app = await startWithTimer();
    await advanceTime(9.5 * MINUTE_MS);
    updateServerTimer(app.server, app.timerId, { state: 'running', durationSec: 1_500 });

    await advanceTime(MINUTE_MS);

    expect(getRunningTimer(app)?.alertsAtMs).toBe(Date.parse('2027-01-15T21:25:00Z'));
  });

  it('raises no alert when another phone cancelled just before', async () => {
    const app = await startWithTimer();
    await advanceTime(9.5 * MINUTE_MS);
    updateServerTimer(app.server, app.timerId, { state: 'cancelled', durationSec: 600 });

    await advanceTime(MINUTE_MS);

    expect(getCurrentPhase(app)).toBeNull();
  });
});

describe('at zero, without an answer', () => {
  it('opens the composer with the note', async () => {
    const app = await startWithTimer();
    app.server.network = 'offline';

    await advanceTime(10 * MINUTE_MS);

    expect(app.services.telephony.composedMessages[0]?.body).toContain('Along the canal');
  });

  it('fires after 5 seconds when the request stalls', async () => {
    const app = await startWithTimer();
    app.api.onPut(TIMER_PATH_PATTERN).reply(() => new Promise(() => undefined));

    await advanceTime(10 * MINUTE_MS + 5_000);

    expect(listPostedAlerts(app)).toMatchObject([
      { id: app.timerId, reason: 'timer', note: 'Along the canal', ageMs: 5_000 },
    ]);
  });

  it('sends the alert in place of an unconfirmed start', async () => {
    const app = await startApplication();
    app.server.network = 'offline';
    await startThunk(app, startTimer(60));
    await advanceTime(MINUTE_MS + 1_000);

    app.server.network = 'online';
    await advanceTime(4_000);

    expect(app.server.alerts).toMatchObject([{ reason: 'timer' }]);
    expect(listTimerRequests(app)).toEqual([]);
  });

  it.each([
    ['a cancel', cancelTimer],
    ['an extension', extendTimer],
  ])('raises no alert while %s is queued', async (_name, createThunk) => {
    const app = await startWithTimer();
    app.server.network = 'losingResponses';
    await startThunk(app, createThunk());

    await advanceTime(11 * MINUTE_MS);

    expect(getCurrentPhase(app)).toBeNull();
  });

  it('leaves the timer of another phone to the server', async () => {
    const app = await startApplication({ timers: [createTimer()] });
    app.server.network = 'offline';

    await advanceTime(11 * MINUTE_MS);

    expect(getCurrentPhase(app)).toBeNull();
  });
});

describe('an hour after zero', () => {
  it('shows the alert of the server and opens no composer', async () => {
    const app = await restartApplication(await startWithTimer(), 70 * MINUTE_MS);

    await advanceTime(10_000);

    expect(getCurrentPhase(app)).toBe('active');
    expect(app.services.telephony.composedMessages).toEqual([]);
  });

  it('raises no alert offline for a timer that another phone cancelled', async () => {
    const previous = await startWithTimer();
    updateServerTimer(previous.server, previous.timerId, { state: 'cancelled', durationSec: 600 });
    previous.server.network = 'offline';
    const app = await restartApplication(previous, 70 * MINUTE_MS);
    await advanceTime(10_000);

    app.server.network = 'online';
    await advanceTime(5_000);

    expect(app.server.alerts).toEqual([]);
    expect(getRunningTimer(app)).toBeNull();
  });

  it('fires a timer that the server never confirmed', async () => {
    const previous = await startApplication();
    previous.server.network = 'offline';
    await startThunk(previous, startTimer(600));

    const app = await restartApplication(previous, 70 * MINUTE_MS);
    await advanceTime(100);

    expect(getCurrentPhase(app)).toBe('offline_sms');
  });
});

it('converts the deadline when the clock of the phone is an hour fast', async () => {
  const app = await startApplication();
  app.api.onPut(TIMER_PATH_PATTERN).reply(({ url }) => [
    200,
    createTimer({
      id: url?.split('/')[2],
      serverTime: '2027-01-15T20:00:00.000Z',
      endsAt: '2027-01-15T20:10:00.000Z',
    }),
  ]);

  await startThunk(app, startTimer(600));

  expect(getRunningTimer(app)).toMatchObject({
    status: 'confirmed',
    alertsAtMs: Date.parse('2027-01-15T21:10:00Z'),
  });
});
