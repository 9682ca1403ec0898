import { expect, it } from 'vitest';
import { handleTimerDeadline } from '../../src/timers/fire-timer.js';
import { getAlert, triggerAlert } from '../support/alerts.js';
import {
  advanceClock,
  advanceClockWithoutJobs,
  DAY_MS,
  MINUTE_MS,
  runDueJobs,
} from '../support/clock.js';
import { db, smtp } from '../support/server.js';
import { createUserWithTimer, listTimers, putTimer } from './support.js';

it('alerts the contacts at the deadline, with no cancel window', async () => {
  await createUserWithTimer({ durationSec: 60 });

  await advanceClock(MINUTE_MS - 1);
  expect(smtp.takeEmails()).toEqual([]);
  await advanceClock(1);

  expect(smtp.takeEmails()).toMatchObject([
    { to: 'sam@example.com', subject: 'Maya Lindqvist needs help (SOS)' },
  ]);
});

it('gives the alert the id and the note of the timer', async () => {
  const { user, timer } = await createUserWithTimer({ note: 'On the roof' });

  await advanceClock(10 * MINUTE_MS);

  expect(await getAlert(user, timer.id)).toMatchObject({ reason: 'timer', note: 'On the roof' });
  expect(smtp.takeEmails()[0]?.text).toContain('On the roof');
});

it('sends the last fix with its age when the app was killed at minute 1', async () => {
  const { user, timer } = await createUserWithTimer();
  await advanceClock(MINUTE_MS);
  await putTimer(user, timer.id);

  await advanceClock(9 * MINUTE_MS);

  expect(smtp.takeEmails()[0]?.text).toContain('approximate, 9 minutes old');
  expect((await getAlert(user, timer.id)).location).toMatchObject({
    capturedAt: '2027-01-15T21:01:00.000Z',
    isApproximate: true,
  });
});

it('erases the note and the location from the timer', async () => {
  await createUserWithTimer({ note: 'On the roof' });

  await advanceClock(10 * MINUTE_MS);
  smtp.takeEmails();

  expect(await db.selectFrom('timers').selectAll().execute()).toMatchObject([
    { state: 'fired', note: '', location: null },
  ]);
});

it('fires at once when the start arrives after the deadline', async () => {
  const { user, timer } = await createUserWithTimer({ ageMs: 15 * MINUTE_MS });
  await runDueJobs();

  expect(timer.state).toBe('fired');
  expect(await getAlert(user, timer.id)).toMatchObject({ triggeredAt: '2027-01-15T20:55:00.000Z' });
  expect(smtp.takeEmails()).toHaveLength(1);
});

it('fires once when the server was down at the deadline', async () => {
  const { user, timer } = await createUserWithTimer();
  advanceClockWithoutJobs(2 * DAY_MS);

  await runDueJobs();

  expect(await getAlert(user, timer.id)).toMatchObject({ triggeredAt: '2027-01-15T21:10:00.000Z' });
  expect(smtp.takeEmails()).toHaveLength(1);
});

it('makes one alert when the phone fires the timer first', async () => {
  const { user, timer } = await createUserWithTimer();
  await advanceClock(10 * MINUTE_MS - 200);

  await triggerAlert(user, { id: timer.id, reason: 'timer' });
  await advanceClock(MINUTE_MS);

  expect(smtp.takeEmails()).toHaveLength(1);
  expect(await listTimers(user)).toMatchObject([{ state: 'fired' }]);
});

it('adds the last fix to an alert that the phone fired without one', async () => {
  const { user, timer } = await createUserWithTimer();
  await advanceClock(10 * MINUTE_MS - 200);

  await triggerAlert(user, { id: timer.id, reason: 'timer', location: null });
  await advanceClock(200);
  smtp.takeEmails();

  expect((await getAlert(user, timer.id)).location).toMatchObject({ lat: 51.5007, lng: -0.1246 });
});

it('makes one alert when two servers and the app repeat their work after a restart', async () => {
  const { user, timer } = await createUserWithTimer();
  await advanceClock(10 * MINUTE_MS);

  await Promise.all([
    handleTimerDeadline(db, timer.id),
    handleTimerDeadline(db, timer.id),
    putTimer(user, timer.id, { ageMs: 10 * MINUTE_MS }),
    triggerAlert(user, { id: timer.id, reason: 'timer', location: null }),
  ]);
  await runDueJobs();

  expect(smtp.takeEmails()).toHaveLength(1);
});

it('records a failed alert when the last contact was deleted meanwhile', async () => {
  const { user, contact, timer } = await createUserWithTimer();
  await user.api.delete(`/contacts/${contact.id}`);

  await advanceClock(10 * MINUTE_MS);

  expect(await getAlert(user, timer.id)).toMatchObject({ state: 'failed' });
});
