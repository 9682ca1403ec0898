import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { advanceClock, MINUTE_MS } from '../support/clock.js';
import { db, smtp } from '../support/server.js';
import { createContact, createUser, type TestUser } from '../support/users.js';
import { createUserWithTimer, putTimer } from './support.js';

/** Stores the 30 dispatched alerts that the free plan allows in an hour. */
async function exhaustAlertLimit(user: TestUser) {
  const now = new Date();
  const times = { triggeredAt: now, createdAt: now, dispatchedAt: now, resolvedAt: now };
  await db
    .insertInto('alerts')
    .values(
      Array.from({ length: 30 }, () => ({
        ...times,
        id: randomUUID(),
        userId: user.id,
        reason: 'button' as const,
        mode: 'simultaneous' as const,
        message: '',
        resolution: 'safe' as const,
      })),
    )
    .execute();
}

it('refuses to start a timer at the alert limit of the free plan', async () => {
  const user = await createUser();
  await createContact(user);
  await exhaustAlertLimit(user);

  const { status, body } = await putTimer(user, randomUUID());

  expect(status).toBe(429);
  expect(body).toMatchObject({ code: 'rate_limited' });
});

it('fires a timer that started before the limit was reached', async () => {
  const { user } = await createUserWithTimer();
  await exhaustAlertLimit(user);

  await advanceClock(10 * MINUTE_MS);

  expect(smtp.takeEmails()).toHaveLength(1);
});
