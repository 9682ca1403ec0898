import { expect, it } from 'vitest';
import { createFaultFixture, MAX_SENDS_IN_FLIGHT } from './support/fault-fixture.js';

it('repeats the sends that SIGKILL interrupted within 10 s of a restart', async () => {
  const fixture = await createFaultFixture({ userCount: 200 });
  const instance = await fixture.startInstance();
  await fixture.postAlerts(instance);
  const resumeReplies = await fixture.holdSendsInFlight();

  await instance.stop('SIGKILL');
  resumeReplies();
  await fixture.startInstance();
  const restartTimeMs = Date.now();

  const { deliveredCount, duplicateCount } = await fixture.waitUntilSettled();
  expect(deliveredCount).toBe(1000);
  expect(duplicateCount).toBeLessThanOrEqual(MAX_SENDS_IN_FLIGHT);
  expect(await fixture.measureRecoveryMs(restartTimeMs)).toBeLessThan(10_000);
});

it('repeats the sends that SIGKILL interrupted within 10 s on a second instance', async () => {
  const fixture = await createFaultFixture({ userCount: 200 });
  const [instance] = await Promise.all([fixture.startInstance(), fixture.startInstance()]);
  await fixture.postAlerts(instance);
  // More than one instance can hold, so the killed one has some.
  const resumeReplies = await fixture.holdSendsInFlight(MAX_SENDS_IN_FLIGHT * 1.5);

  await instance.stop('SIGKILL');
  const killTimeMs = Date.now();
  resumeReplies();

  const { deliveredCount, duplicateCount } = await fixture.waitUntilSettled();
  expect(deliveredCount).toBe(1000);
  expect(duplicateCount).toBeLessThanOrEqual(MAX_SENDS_IN_FLIGHT);
  expect(await fixture.measureRecoveryMs(killTimeMs)).toBeLessThan(10_000);
});

it('sends no duplicate when two healthy instances share a burst', async () => {
  const fixture = await createFaultFixture({ userCount: 200 });
  const [first, second] = await Promise.all([fixture.startInstance(), fixture.startInstance()]);

  await fixture.postAlerts(first);

  expect(await fixture.waitUntilSettled()).toEqual({ deliveredCount: 1000, duplicateCount: 0 });
  expect(first.getOutput()).toContain('"result":"sent"');
  expect(second.getOutput()).toContain('"result":"sent"');
});
