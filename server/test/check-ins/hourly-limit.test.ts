import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { HOUR_MS } from '../support/clock.js';
import { countStatuses, sendConcurrently } from '../support/concurrent-requests.js';
import { db } from '../support/server.js';
import type { TestUser } from '../support/users.js';
import {
  advanceClockTo,
  createUserWithContact,
  createUserWithSchedule,
  listAlerts,
  listCheckIns,
  postCheckIn,
  sendCheckIn,
} from './support.js';

/** Stores `count` check-ins that arrived now and were made `ageMs` ago. */
async function insertCheckIns(user: TestUser, count: number, ageMs = 0) {
  const values = {
    userId: user.id,
    checkedInAt: new Date(Date.now() - ageMs),
    createdAt: new Date(),
  };
  await db
    .insertInto('checkIns')
    .values(Array.from({ length: count }, () => ({ ...values, id: randomUUID() })))
    .execute();
}

it('accepts the 30th check-in in an hour, but not a concurrent 31st', async () => {
  const { user } = await createUserWithContact();
  await insertCheckIns(user, 29);

  const responses = await sendConcurrently(2, () => postCheckIn(user));

  expect(countStatuses(responses)).toEqual({ 200: 1, 429: 1 });
});

it('names the limit and the wait', async () => {
  const { user } = await createUserWithContact();
  await insertCheckIns(user, 30);
  await advanceClockTo('2027-01-15T21:40Z');

  const response = await postCheckIn(user);

  expect(response.status).toBe(429);
  expect(response.get('Retry-After')).toBe('1200');
  expect(response.body).toEqual({
    code: 'rate_limited',
    message: 'You can check in up to 30 times an hour. Try again in 20 minutes.',
  });
});

it('accepts check-ins again after an hour', async () => {
  const { user } = await createUserWithContact();
  await insertCheckIns(user, 30);
  await advanceClockTo('2027-01-15T22:00Z');

  expect((await postCheckIn(user)).status).toBe(200);
});

it('answers a repeated check-in at the limit', async () => {
  const { user } = await createUserWithContact();
  await insertCheckIns(user, 30);
  const [checkIn] = await listCheckIns(user);

  const { body } = await postCheckIn(user, { id: checkIn?.id });

  expect(body).toEqual(checkIn);
});

it('exempts only the one check-in that prevents a missed check-in alert', async () => {
  const { user } = await createUserWithSchedule();
  await advanceClockTo('2027-01-16T05:59Z');
  await insertCheckIns(user, 30);
  await advanceClockTo('2027-01-16T06:00Z');

  expect((await postCheckIn(user)).status).toBe(200);
  expect((await postCheckIn(user)).status).toBe(429);
});

it('exempts a check-in that ends a missed check-in alert', async () => {
  const { user } = await createUserWithSchedule();
  await advanceClockTo('2027-01-16T11:00Z');
  await insertCheckIns(user, 30, 6 * HOUR_MS);

  await sendCheckIn(user);

  expect(await listAlerts(user)).toMatchObject([{ resolution: 'checked_in' }]);
});
