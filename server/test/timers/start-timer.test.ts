import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { advanceClock, advanceClockWithoutJobs, MINUTE_MS, runDueJobs } from '../support/clock.js';
import { countStatuses, sendConcurrently } from '../support/concurrent-requests.js';
import { smtp } from '../support/server.js';
import { createContact, createUser } from '../support/users.js';
import { createUserWithTimer, listTimers, putTimer } from './support.js';

it('returns the running timer with its deadline', async () => {
  const { timer } = await createUserWithTimer({ note: ' On the roof ' });

  expect(timer).toEqual({
    id: timer.id,
    state: 'running',
    durationSec: 600,
    note: 'On the roof',
    endsAt: '2027-01-15T21:10:00.000Z',
    createdAt: '2027-01-15T21:00:00.000Z',
    serverTime: '2027-01-15T21:00:00.000Z',
  });
});

it('counts from the press when the start arrives late', async () => {
  const { timer } = await createUserWithTimer({ ageMs: 4 * MINUTE_MS });

  expect(timer.endsAt).toBe('2027-01-15T21:06:00.000Z');
});

it('does not let a negative age postpone the deadline', async () => {
  const { timer } = await createUserWithTimer({ ageMs: -60 * MINUTE_MS });

  expect(timer.endsAt).toBe('2027-01-15T21:10:00.000Z');
});

it('keeps the first start time when the start is repeated', async () => {
  const { user, timer } = await createUserWithTimer();
  await advanceClock(3 * MINUTE_MS);

  const { body } = await putTimer(user, timer.id.toUpperCase());

  expect(body).toMatchObject({ id: timer.id, endsAt: '2027-01-15T21:10:00.000Z' });
});

it('starts without a location when the location is impossible', async () => {
  const { timer } = await createUserWithTimer({ location: { lat: 95, lng: 0, accuracyM: 5 } });

  expect(timer.state).toBe('running');
});

it.each([
  [60, '2027-01-15T21:01:00.000Z'],
  [86_400, '2027-01-16T21:00:00.000Z'],
])('accepts a durationSec of %i', async (durationSec, expected) => {
  const { timer } = await createUserWithTimer({ durationSec });

  expect(timer.endsAt).toBe(expected);
});

it.each([59, 86_401, -1, 1e300, 90.5, '600', null, undefined])(
  'refuses a durationSec of %j',
  async durationSec => {
    const { status, body } = await putTimer(await createUser(), randomUUID(), { durationSec });

    expect(status).toBe(400);
    expect(body).toMatchObject({
      fieldErrors: { durationSec: 'Choose a time between 1 minute and 24 hours.' },
    });
  },
);

it('refuses a note of more than 300 characters', async () => {
  const { body } = await putTimer(await createUser(), randomUUID(), { note: 'a'.repeat(301) });

  expect(body).toMatchObject({ fieldErrors: { note: 'Use 300 characters or fewer.' } });
});

it('refuses a user without contacts and stores nothing', async () => {
  const user = await createUser();

  const { status, body } = await putTimer(user, randomUUID());

  expect(status).toBe(409);
  expect(body).toEqual({ code: 'no_contacts', message: 'Add a contact first' });
  expect(await listTimers(user)).toEqual([]);
});

it('refuses a second timer while one is running', async () => {
  const { user } = await createUserWithTimer();

  const { status, body } = await putTimer(user, randomUUID());

  expect(status).toBe(409);
  expect(body).toMatchObject({ code: 'timer_running' });
});

it('starts one of two concurrent timers', async () => {
  const user = await createUser();
  await createContact(user);

  const responses = await sendConcurrently(2, () => putTimer(user, randomUUID()));

  expect(countStatuses(responses)).toEqual({ 200: 1, 409: 1 });
});

it('fires an overdue timer before it starts the next', async () => {
  const { user, timer } = await createUserWithTimer();
  advanceClockWithoutJobs(11 * MINUTE_MS);

  await putTimer(user, randomUUID());
  await runDueJobs();

  expect(await listTimers(user)).toMatchObject([
    { state: 'running' },
    { id: timer.id, state: 'fired' },
  ]);
  expect(smtp.takeEmails()).toHaveLength(1);
});

it.each(['running', 'cancelled'])('answers 404 to %s for another user’s timer', async state => {
  const { user, timer } = await createUserWithTimer();
  const otherUser = await createUser();
  await createContact(otherUser);

  const { status } = await putTimer(otherUser, timer.id, { state, durationSec: 1500 });

  expect(status).toBe(404);
  expect(await listTimers(user)).toEqual([timer]);
  expect(await listTimers(otherUser)).toEqual([]);
});
