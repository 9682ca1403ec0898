import { selectCancellingTimer } from '../../../src/store/timer/timerSelectors';
import { selectIsTimerRunning, selectTimerNotice } from '../../../src/store/timer/timerSlice';
import {
  cancelTimer,
  extendTimer,
  refreshTimer,
  startTimer,
} from '../../../src/store/timer/timerThunks';
import { getCurrentPhase, startThunk } from '../../support/alerts';
import { createTimer } from '../../support/fakeTimerServer';
import {
  advanceTime,
  crashAndRestartApplication,
  startApplication,
} from '../../support/startApplication';
import {
  getRunningTimer,
  listTimerRequests,
  MINUTE_MS,
  startWithTimer,
} from '../../support/timers';

describe('start', () => {
  it('is confirmed once the server has it', async () => {
    const app = await startWithTimer();

    expect(getRunningTimer(app)).toMatchObject({
      status: 'confirmed',
      note: 'Along the canal',
      alertsAtMs: Date.parse('2027-01-15T21:10:00Z'),
    });
  });

  it('is not confirmed by JSON from another service', async () => {
    const app = await startApplication();
    app.server.network = 'captivePortal';

    await startThunk(app, startTimer(600));

    expect(getRunningTimer(app)?.status).toBe('starting');
  });

  it('keeps its deadline when it reaches the server late', async () => {
    const app = await startApplication();
    app.server.network = 'offline';
    await startThunk(app, startTimer(600));
    await advanceTime(3 * MINUTE_MS);

    app.server.network = 'online';
    await advanceTime(4_000);

    expect(app.server.timers).toMatchObject([{ endsAt: '2027-01-15T21:10:00.000Z' }]);
  });

  it('survives a crash while unconfirmed', async () => {
    const app = await startApplication();
    await advanceTime(100);
    app.server.network = 'offline';
    await startThunk(app, startTimer(600));

    const restarted = await crashAndRestartApplication(app);

    expect(getRunningTimer(restarted)?.status).toBe('starting');
  });

  it('survives a crash right after its confirmation', async () => {
    const app = await startApplication();
    await advanceTime(100);
    await startThunk(app, startTimer(600));
    app.server.network = 'offline';

    const restarted = await crashAndRestartApplication(app);

    expect(getRunningTimer(restarted)?.durationSec).toBe(600);
  });

  it('is replaced by the timer of another phone when the server refuses it', async () => {
    const app = await startApplication();
    app.server.timers.push(createTimer({ id: 'other-phone' }));

    await startThunk(app, startTimer(1_800));

    expect(getRunningTimer(app)?.id).toBe('other-phone');
  });
});

describe('extension', () => {
  it('adds 15 minutes', async () => {
    const app = await startWithTimer();

    await startThunk(app, extendTimer());

    expect(getRunningTimer(app)?.alertsAtMs).toBe(Date.parse('2027-01-15T21:25:00Z'));
  });

  it('keeps the previous deadline until it is confirmed', async () => {
    const app = await startWithTimer();
    app.server.network = 'offline';

    await startThunk(app, extendTimer());

    expect(getRunningTimer(app)).toMatchObject({
      status: 'extending',
      alertsAtMs: Date.parse('2027-01-15T21:10:00Z'),
    });
  });

  it('stops at a total of 24 hours', async () => {
    const app = await startApplication({ timers: [createTimer({ durationSec: 86_100 })] });

    await startThunk(app, extendTimer());

    expect(app.server.timers).toMatchObject([{ durationSec: 86_400 }]);
  });

  it('shows the alert when it arrives after the deadline', async () => {
    const app = await startWithTimer();
    app.server.network = 'offline';
    await startThunk(app, extendTimer());
    await advanceTime(11 * MINUTE_MS);

    app.server.network = 'online';
    await advanceTime(4_000);

    expect(getRunningTimer(app)).toBeNull();
    expect(getCurrentPhase(app)).toBe('active');
  });
});

describe('cancel', () => {
  it('prevents the alert', async () => {
    const app = await startWithTimer();

    await startThunk(app, cancelTimer());
    await advanceTime(11 * MINUTE_MS);

    expect(app.server.alerts).toEqual([]);
  });

  it('counts as a running timer until it is confirmed', async () => {
    const app = await startWithTimer();
    app.server.network = 'offline';

    await startThunk(app, cancelTimer());

    expect(selectIsTimerRunning(app.store.getState())).toBe(true);
  });

  it('survives a crash while unconfirmed', async () => {
    const app = await startWithTimer();
    await advanceTime(100);
    app.server.network = 'offline';
    await startThunk(app, cancelTimer());

    const restarted = await crashAndRestartApplication(app);

    expect(getRunningTimer(restarted)).toBeNull();
    expect(selectCancellingTimer(restarted.store.getState())?.id).toBe(app.timerId);
  });

  it('survives a crash right after its confirmation', async () => {
    const app = await startWithTimer();
    await advanceTime(100);
    await startThunk(app, cancelTimer());
    app.server.network = 'offline';

    const restarted = await crashAndRestartApplication(app);

    expect(getRunningTimer(restarted)).toBeNull();
  });

  it('is not undone by an outdated list of timers', async () => {
    const app = await startWithTimer();
    await startThunk(app, cancelTimer());
    app.api.onGet('/timers').reply(200, [createTimer({ id: app.timerId })]);

    await startThunk(app, refreshTimer());

    expect(selectIsTimerRunning(app.store.getState())).toBe(false);
  });

  it('reaches the server before a later start', async () => {
    const app = await startWithTimer();
    app.server.network = 'offline';
    await startThunk(app, cancelTimer());
    await startThunk(app, startTimer(1_800));

    app.server.network = 'online';
    await advanceTime(8_000);

    expect(app.server.timers).toMatchObject([
      { state: 'running', durationSec: 1_800 },
      { state: 'cancelled', durationSec: 600 },
    ]);
  });

  it('is reported as late when the timer has fired', async () => {
    const app = await startWithTimer();
    app.server.network = 'offline';
    await startThunk(app, cancelTimer());
    await advanceTime(11 * MINUTE_MS);

    app.server.network = 'online';
    await advanceTime(4_000);

    expect(selectTimerNotice(app.store.getState())?.type).toBe('lateCancel');
  });
});

describe('location', () => {
  it('is posted as soon as the first fix arrives', async () => {
    const app = await startApplication();
    app.services.location.setPosition(null);
    await startThunk(app, startTimer(600));

    app.services.location.setPosition({ lat: 51.6, lng: -0.2, accuracyM: 8 });
    await advanceTime();

    expect(listTimerRequests(app).at(-1)?.location).toMatchObject({ lat: 51.6, lng: -0.2 });
  });

  it('is posted once a minute', async () => {
    const app = await startWithTimer();
    app.api.resetHistory();
    app.services.location.setPosition({ lat: 51.6, lng: -0.2, accuracyM: 8 });

    await advanceTime(3 * MINUTE_MS);

    expect(listTimerRequests(app).map(({ location }) => location?.lat)).toEqual([51.6, 51.6, 51.6]);
  });

  it('leaves the timer confirmed when it fails to post', async () => {
    const app = await startWithTimer();
    app.server.network = 'offline';

    await advanceTime(2 * MINUTE_MS);

    expect(getRunningTimer(app)?.status).toBe('confirmed');
  });

  it('is not posted for the timer of another phone', async () => {
    const app = await startApplication({ timers: [createTimer()] });

    await advanceTime(2 * MINUTE_MS);

    expect(listTimerRequests(app)).toEqual([]);
  });

  it('is not tracked for the timer of another phone', async () => {
    const { services } = await startApplication({ timers: [createTimer()] });

    expect(services.location.isWatching()).toBe(false);
  });

  it('is tracked until a cancel is confirmed', async () => {
    const app = await startWithTimer();
    app.server.network = 'offline';

    await startThunk(app, cancelTimer());

    expect(app.services.location.isWatching()).toBe(true);
  });

  it('is no longer tracked after a cancel', async () => {
    const app = await startWithTimer();
    expect(app.services.location.isWatching()).toBe(true);

    await startThunk(app, cancelTimer());

    expect(app.services.location.isWatching()).toBe(false);
  });
});
