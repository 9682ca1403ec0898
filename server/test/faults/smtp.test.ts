import { setTimeout } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { createFaultFixture, MAX_SENDS_IN_FLIGHT } from './support/fault-fixture.js';

it('delivers every email after the SMTP server has been down for 20 s', async () => {
  const fixture = await createFaultFixture({ userCount: 5 });
  const instance = await fixture.startInstance();
  fixture.smtp.stop();

  await fixture.postAlerts(instance);
  await instance.waitForOutput('Delivery attempt failed');
  await setTimeout(20_000);
  await fixture.smtp.start();

  expect(await fixture.waitUntilSettled()).toEqual({ deliveredCount: 25, duplicateCount: 0 });
});

it('times out and repeats the sends on which the SMTP server hangs', async () => {
  const fixture = await createFaultFixture({ userCount: 200 });
  const instance = await fixture.startInstance();
  await fixture.postAlerts(instance);

  const resumeReplies = await fixture.holdSendsInFlight();
  await instance.waitForOutput('ETIMEDOUT');
  resumeReplies();

  const { deliveredCount, duplicateCount } = await fixture.waitUntilSettled();
  expect(deliveredCount).toBe(1000);
  expect(duplicateCount).toBeLessThanOrEqual(MAX_SENDS_IN_FLIGHT);
});

it('delivers every email that the SMTP server twice answers with 451', async () => {
  const fixture = await createFaultFixture({ userCount: 5 });
  const attemptCountByAddress = new Map<string, number>();
  fixture.smtp.getRefusalCode = address => {
    const attemptCount = (attemptCountByAddress.get(address) ?? 0) + 1;
    attemptCountByAddress.set(address, attemptCount);
    return attemptCount <= 2 ? 451 : null;
  };

  await fixture.postAlerts(await fixture.startInstance());

  expect(await fixture.waitUntilSettled()).toEqual({ deliveredCount: 25, duplicateCount: 0 });
});

it('fails only the recipient that the SMTP server refuses with 550', async () => {
  const fixture = await createFaultFixture({ userCount: 5 });
  const [refusedAddress] = fixture.addresses;
  fixture.smtp.getRefusalCode = address => (address === refusedAddress ? 550 : null);

  await fixture.postAlerts(await fixture.startInstance());

  expect(await fixture.waitUntilSettled()).toEqual({ deliveredCount: 24, duplicateCount: 0 });
  expect((await fixture.listDeliveries()).filter(({ state }) => state !== 'sent')).toMatchObject([
    { email: refusedAddress, state: 'failed', error: 'address_rejected', attemptCount: 1 },
  ]);
});
