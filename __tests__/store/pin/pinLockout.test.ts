import { selectLockedUntilMs } from '../../../src/store/pin/pinSlice';
import { submitPin } from '../../../src/store/pin/pinThunks';
import { SAFETY_PIN, startWithPins } from '../../support/pins';
import { advanceTime, restartApplication } from '../../support/startApplication';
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

it.each([
  { uptimeMs: 29_000, isAccepted: false },
  { uptimeMs: 30_000, isAccepted: true },
])('$uptimeMs ms after a reboot, isAccepted is $isAccepted', async ({ uptimeMs, isAccepted }) => {
  await advanceTime(HOUR_MS);
  const app = await startWithWrongAttempts(5);
  // A new fake clock restarts `performance.now()` at zero.
  jest.useFakeTimers({ now: Date.now() });

  await advanceTime(uptimeMs);

  expect(await app.store.dispatch(submitPin(SAFETY_PIN))).toBe(isAccepted);
});
