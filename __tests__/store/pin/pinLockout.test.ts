import { selectLockedUntilMs } from '../../../src/store/pin/pinSlice';
import { submitPin } from '../../../src/store/pin/pinThunks';
import { createUser } from '../../support/fixtures';
import { SAFETY_PIN, startWithPins } from '../../support/pins';
import { advanceTime, restartApplication, startApplication } from '../../support/startApplication';
import { setForeground } from '../../support/triggers';

const HOUR_MS = 3_600_000;

async function startWithWrongAttempts(attemptCount: number) {
  const app = await startWithPins();
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex += 1) {
    await app.store.dispatch(submitPin('0000'));
  }
  return app;
}

it.each([
  { attemptCount: 4, elapsedMs: 0, isAccepted: true },
  { attemptCount: 5, elapsedMs: 29_000, isAccepted: false },
  { attemptCount: 5, elapsedMs: 30_000, isAccepted: true },
])(
  '$elapsedMs ms after $attemptCount wrong attempts, isAccepted is $isAccepted',
  async ({ attemptCount, elapsedMs, isAccepted }) => {
    const { store } = await startWithWrongAttempts(attemptCount);

    await advanceTime(elapsedMs);

    expect(await store.dispatch(submitPin(SAFETY_PIN))).toBe(isAccepted);
  },
);

it('doubles after a further wrong attempt', async () => {
  const { store } = await startWithWrongAttempts(5);
  await advanceTime(30_000);

  await store.dispatch(submitPin('0000'));

  expect(selectLockedUntilMs(store.getState())).toBe(Date.parse('2027-01-15T21:01:30Z'));
});

it('continues after a restart of the app', async () => {
  const { store } = await restartApplication(await startWithWrongAttempts(5));

  expect(await store.dispatch(submitPin(SAFETY_PIN))).toBe(false);
});

it('does not end when the clock is set forward', async () => {
  const { store } = await startWithWrongAttempts(5);

  jest.setSystemTime(Date.now() + HOUR_MS);

  expect(await store.dispatch(submitPin(SAFETY_PIN))).toBe(false);
});

it('does not lengthen when the clock is set back', async () => {
  const { store } = await startWithWrongAttempts(5);

  jest.setSystemTime(Date.now() - HOUR_MS);
  await advanceTime(30_000);

  expect(await store.dispatch(submitPin(SAFETY_PIN))).toBe(true);
});

it('shows its end on the changed clock', async () => {
  const app = await startWithWrongAttempts(5);
  await setForeground(app, false);
  jest.setSystemTime(Date.now() + HOUR_MS);

  await setForeground(app, true);

  expect(selectLockedUntilMs(app.store.getState())).toBe(Date.parse('2027-01-15T22:00:30Z'));
});

it('runs out while the phone is in deep sleep', async () => {
  const { services, store } = await startWithWrongAttempts(5);

  // In deep sleep, `performance.now()` and the timers stop.
  jest.setSystemTime(Date.now() + 30_000);
  services.device.setUptimeMs(services.device.getUptimeMs() + 30_000);

  expect(await store.dispatch(submitPin(SAFETY_PIN))).toBe(true);
});

describe('after a reboot', () => {
  async function startWithLockoutAndReboot(clockChangeMs = 0) {
    await advanceTime(HOUR_MS);
    const app = await startWithWrongAttempts(5);
    // A new fake clock restarts the uptime at zero.
    jest.useFakeTimers({ now: Date.now() + clockChangeMs });
    return app;
  }

  it.each([
    { uptimeMs: 29_000, isAccepted: false },
    { uptimeMs: 30_000, isAccepted: true },
  ])('at $uptimeMs ms of uptime, isAccepted is $isAccepted', async ({ uptimeMs, isAccepted }) => {
    const { store } = await startWithLockoutAndReboot();

    await advanceTime(uptimeMs);

    expect(await store.dispatch(submitPin(SAFETY_PIN))).toBe(isAccepted);
  });

  it('does not start again if it had run out', async () => {
    const { store } = await startWithLockoutAndReboot(HOUR_MS);

    expect(await store.dispatch(submitPin(SAFETY_PIN))).toBe(true);
  });

  it('does not lengthen when the clock is set back', async () => {
    const { store } = await startWithLockoutAndReboot(-HOUR_MS);

    await advanceTime(30_000);

    expect(await store.dispatch(submitPin(SAFETY_PIN))).toBe(true);
  });
});

it.each([
  { remainingMs: 1_000, isAccepted: false },
  { remainingMs: -1_000, isAccepted: true },
])(
  'with $remainingMs ms left in a version 1 record, isAccepted is $isAccepted',
  async ({ remainingMs, isAccepted }) => {
    const { services, store } = await startApplication();
    services.device.setUptimeMs(HOUR_MS);
    const record = {
      version: 1,
      userId: createUser().id,
      safetyPin: SAFETY_PIN,
      duressPins: [],
      isEnabled: true,
      failedAttemptCount: 5,
      lockedUntilMs: Date.now() + remainingMs,
    };

    await services.keychain.writeSecret('pins', JSON.stringify(record));

    expect(await store.dispatch(submitPin(SAFETY_PIN))).toBe(isAccepted);
  },
);
