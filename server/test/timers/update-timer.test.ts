import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { getAlert } from '../support/alerts.js';
import { advanceClock, advanceClockWithoutJobs, MINUTE_MS, runDueJobs } from '../support/clock.js';
import { db, smtp } from '../support/server.js';
import { createUserWithTimer, putTimer } from './support.js';

const CAMDEN = { lat: 51.539, lng: -0.1426, accuracyM: 8 };

describe('extending', () => {
  it('moves the alert to the new deadline', async () => {
    const { user, timer } = await createUserWithTimer();

    await putTimer(user, timer.id, { durationSec: 1500 });

    await advanceClock(25 * MINUTE_MS - 1);
    expect(smtp.takeEmails()).toEqual([]);
    await advanceClock(1);
    expect(smtp.takeEmails()).toHaveLength(1);
  });

  it.each([1500, 600])(
    'ignores a later request for %i s after one for 1500 s',
    async durationSec => {
      const { user, timer } = await createUserWithTimer();
      await putTimer(user, timer.id, { durationSec: 1500 });

      const { body } = await putTimer(user, timer.id, { durationSec });

      expect(body).toMatchObject({ durationSec: 1500, endsAt: '2027-01-15T21:25:00.000Z' });
    },
  );

  it('extends an overdue timer that has not fired yet', async () => {
    const { user, timer } = await createUserWithTimer();
    advanceClockWithoutJobs(11 * MINUTE_MS);

    const { body } = await putTimer(user, timer.id, { durationSec: 1500 });
    await runDueJobs();

    expect(body.state).toBe('running');
    expect(smtp.takeEmails()).toEqual([]);
  });

  it('leaves a fired timer and its alert as they are', async () => {
    const { user, timer } = await createUserWithTimer();
    await advanceClock(10 * MINUTE_MS);
    smtp.takeEmails();

    const { body } = await putTimer(user, timer.id, { durationSec: 1500 });

    expect(body).toMatchObject({ state: 'fired', durationSec: 600 });
    expect(await getAlert(user, timer.id)).toMatchObject({ resolution: null });
  });
});

describe('posting a fix', () => {
  it.each([
    { name: 'a newer fix', location: CAMDEN, expectedLat: 51.539 },
    { name: 'an older fix', location: { ...CAMDEN, ageMs: 2 * MINUTE_MS }, expectedLat: 51.5007 },
    { name: 'no fix', location: null, expectedLat: 51.5007 },
  ])('alerts with the newest fix after $name', async ({ location, expectedLat }) => {
    const { user, timer } = await createUserWithTimer();
    await advanceClock(MINUTE_MS);

    await putTimer(user, timer.id, { location });
    await advanceClock(9 * MINUTE_MS);

    expect(smtp.takeEmails()[0]?.text).toContain(`?q=${expectedLat}%2C`);
  });

  it('keeps the age of a fix that is posted again as the last known one', async () => {
    const { user, timer } = await createUserWithTimer({ location: CAMDEN });
    await advanceClock(2 * MINUTE_MS);

    const location = { ...CAMDEN, ageMs: 110_000 };
    await putTimer(user, timer.id, { location });
    await advanceClock(8 * MINUTE_MS);

    expect(smtp.takeEmails()[0]?.text).toContain('approximate, 10 minutes old');
  });

  it('keeps the note when the request has none', async () => {
    const { user, timer } = await createUserWithTimer({ note: 'On the roof' });

    const { body } = await putTimer(user, timer.id, { location: CAMDEN });

    expect(body.note).toBe('On the roof');
  });

  it('adds no job', async () => {
    const { user, timer } = await createUserWithTimer();

    await putTimer(user, timer.id, { location: CAMDEN });

    const { rows } = await sql`select task_identifier from graphile_worker.jobs`.execute(db);
    expect(rows).toEqual([{ taskIdentifier: 'fire_timer' }]);
  });
});
