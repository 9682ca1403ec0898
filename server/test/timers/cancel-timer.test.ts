import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getAlert, sendAlert } from '../support/alerts.js';
import { advanceClock, advanceClockWithoutJobs, MINUTE_MS, runDueJobs } from '../support/clock.js';
import { db, smtp } from '../support/server.js';
import { createContact, createUser } from '../support/users.js';
import { createUserWithTimer, putTimer } from './support.js';

describe('before firing', () => {
  it('sends nothing at the deadline', async () => {
    const { user, timer } = await createUserWithTimer();

    const { body } = await putTimer(user, timer.id, { state: 'cancelled' });
    await advanceClock(20 * MINUTE_MS);

    expect(body.state).toBe('cancelled');
    expect(smtp.takeEmails()).toEqual([]);
  });

  it('erases the note and the location', async () => {
    const { user, timer } = await createUserWithTimer({ note: 'On the roof' });

    await putTimer(user, timer.id, { state: 'cancelled', note: 'On the roof' });

    expect(await db.selectFrom('timers').select(['note', 'location']).execute()).toEqual([
      { note: '', location: null },
    ]);
  });

  it('is final', async () => {
    const { user, timer } = await createUserWithTimer();
    await putTimer(user, timer.id, { state: 'cancelled' });

    const { body } = await putTimer(user, timer.id, { durationSec: 1500 });

    expect(body).toMatchObject({ state: 'cancelled', durationSec: 600 });
  });

  it('keeps a start that arrives later from running', async () => {
    const user = await createUser();
    await createContact(user);
    const id = randomUUID();
    await putTimer(user, id, { state: 'cancelled' });

    const { body } = await putTimer(user, id);

    expect(body.state).toBe('cancelled');
  });

  it('ignores invalid values in the other fields', async () => {
    const { user, timer } = await createUserWithTimer();
    const invalidFields = { durationSec: 90_000, ageMs: null, note: 'a'.repeat(301) };

    const { body } = await putTimer(user, timer.id, { state: 'cancelled', ...invalidFields });

    expect(body.state).toBe('cancelled');
  });

  it('cancels an overdue timer whose job has not run yet', async () => {
    const { user, timer } = await createUserWithTimer();
    advanceClockWithoutJobs(11 * MINUTE_MS);

    const { body } = await putTimer(user, timer.id, { state: 'cancelled' });
    await runDueJobs();

    expect(body.state).toBe('cancelled');
    expect(smtp.takeEmails()).toEqual([]);
  });

  it('leaves the next timer running when it is repeated', async () => {
    const { user, timer } = await createUserWithTimer();
    await putTimer(user, timer.id, { state: 'cancelled' });
    await putTimer(user, randomUUID());

    await putTimer(user, timer.id, { state: 'cancelled' });
    await advanceClock(10 * MINUTE_MS);

    expect(smtp.takeEmails()).toHaveLength(1);
  });
});

describe('after firing', () => {
  it('stops the alert and sends an all-clear', async () => {
    const { user, timer } = await createUserWithTimer();
    await advanceClock(10 * MINUTE_MS);
    smtp.takeEmails();

    const { body } = await putTimer(user, timer.id, { state: 'cancelled' });
    await runDueJobs();

    expect(body.state).toBe('fired');
    expect(smtp.takeEmails()).toMatchObject([{ subject: 'Maya Lindqvist is safe: false alarm' }]);
  });

  it('leaves another alert active', async () => {
    const { user, timer } = await createUserWithTimer();
    await advanceClock(10 * MINUTE_MS);
    const buttonAlert = await sendAlert(user);
    smtp.takeEmails();

    await putTimer(user, timer.id, { state: 'cancelled' });
    await runDueJobs();

    expect(await getAlert(user, timer.id)).toMatchObject({ resolution: 'stopped' });
    expect(await getAlert(user, buttonAlert.id)).toMatchObject({ resolution: null });
  });

  it('stops an alert that the phone fired for a timer whose start never arrived', async () => {
    const user = await createUser();
    await createContact(user);
    const alert = await sendAlert(user, { reason: 'timer' });
    smtp.takeEmails();

    const { body } = await putTimer(user, alert.id, { state: 'cancelled' });

    expect(body.state).toBe('fired');
    expect(await getAlert(user, alert.id)).toMatchObject({ resolution: 'stopped' });
  });
});

it('alerts nobody when the phone fires a timer that has been cancelled', async () => {
  const { user, timer } = await createUserWithTimer();
  await putTimer(user, timer.id, { state: 'cancelled' });

  const alert = await sendAlert(user, { id: timer.id, reason: 'timer' });

  expect(alert.state).toBe('cancelled');
  expect(smtp.takeEmails()).toEqual([]);
});
