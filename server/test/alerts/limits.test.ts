import { describe, expect, it } from 'vitest';
import { endAlert, postAlert, triggerAlert } from '../support/alerts.js';
import { advanceClock, advanceClockWithoutJobs, HOUR_MS } from '../support/clock.js';
import { countStatuses, sendConcurrently } from '../support/concurrent-requests.js';
import type { TestUser } from '../support/users.js';
import { createUserWithContacts } from './fixtures.js';

/** No job runs between a dispatch and its Stop, so no message is sent. */
async function dispatchAndStopAlerts(user: TestUser, count: number, reason = 'button') {
  for (let index = 1; index <= count; index += 1) {
    const { id } = await triggerAlert(user, { reason, ageMs: 5000 });
    await user.api.post(`/alerts/${id}/stop`);
  }
}

describe('the free plan', () => {
  it('refuses the 31st alert in an hour, even after the history is deleted', async () => {
    const user = await createUserWithContacts();
    await dispatchAndStopAlerts(user, 30);
    await user.api.delete('/alerts');

    const response = await postAlert(user);

    expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
    expect(response.headers['retry-after']).toBe('3600');
  });

  it('accepts alerts again after the hour', async () => {
    const user = await createUserWithContacts();
    await dispatchAndStopAlerts(user, 30);

    advanceClockWithoutJobs(HOUR_MS);

    expect(await postAlert(user)).toMatchObject({ status: 200 });
  });

  it('does not count cancelled alerts or test alerts', async () => {
    const user = await createUserWithContacts();
    await dispatchAndStopAlerts(user, 29);
    await dispatchAndStopAlerts(user, 1, 'test');
    await endAlert(user, (await triggerAlert(user)).id, 'cancel');

    expect(await postAlert(user)).toMatchObject({ status: 200 });
  });

  it('still answers a duplicate trigger at the limit', async () => {
    const user = await createUserWithContacts();
    await dispatchAndStopAlerts(user, 29);
    const { id } = await triggerAlert(user);

    expect(await triggerAlert(user)).toMatchObject({ id });
  });
});

it('sets no limit on a paid plan', async () => {
  const user = await createUserWithContacts({ plan: 'annual' });
  await dispatchAndStopAlerts(user, 30);

  expect(await postAlert(user)).toMatchObject({ status: 200 });
});

describe('test alerts', () => {
  it('accepts 5 of 8 concurrent requests', async () => {
    const user = await createUserWithContacts({ plan: 'annual' });

    const responses = await sendConcurrently(8, () => postAlert(user, { reason: 'test' }));

    expect(countStatuses(responses)).toEqual({ 200: 5, 429: 3 });
  });

  it('stays at the limit for a day, even after the history is deleted', async () => {
    const user = await createUserWithContacts();
    await dispatchAndStopAlerts(user, 5, 'test');
    await user.api.delete('/alerts');

    await advanceClock(24 * HOUR_MS - 1);
    expect(await postAlert(user, { reason: 'test' })).toMatchObject({ status: 429 });

    await advanceClock(1);
    expect(await postAlert(user, { reason: 'test' })).toMatchObject({ status: 200 });
  });

  it('never blocks a real alert', async () => {
    const user = await createUserWithContacts();
    await dispatchAndStopAlerts(user, 5, 'test');

    expect(await postAlert(user)).toMatchObject({ status: 200 });
  });
});
