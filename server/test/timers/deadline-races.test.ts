import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';
import { handleTimerDeadline } from '../../src/timers/fire-timer.js';
import { runWithUserLock } from '../../src/users/lock-user.js';
import { advanceClockWithoutJobs, MINUTE_MS } from '../support/clock.js';
import { db } from '../support/server.js';
import { createUserWithTimer, listTimers, putTimer } from './support.js';

async function countBlockedQueries() {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(db);
  return rows.length;
}

/** Blocks each operation at the user's lock, in order, so that all are in flight when it is released. */
async function runInRace(userId: string, operations: (() => Promise<unknown>)[]) {
  const results: Promise<unknown>[] = [];
  await runWithUserLock(db, userId, async () => {
    for (const operation of operations) {
      results.push(operation());
      await vi.waitUntil(async () => (await countBlockedQueries()) === results.length, 30_000);
    }
  });
  await Promise.all(results);
}

async function createOverdueTimer() {
  const { user, timer } = await createUserWithTimer();
  advanceClockWithoutJobs(10 * MINUTE_MS);
  return {
    user,
    fireTimer: () => handleTimerDeadline(db, timer.id),
    cancelTimer: () => putTimer(user, timer.id, { state: 'cancelled' }),
    extendTimer: () => putTimer(user, timer.id, { durationSec: 1500 }),
  };
}

function listAlerts() {
  return db.selectFrom('alerts').select('resolution').execute();
}

it('raises no alert when a cancel is just ahead of the deadline job', async () => {
  const { user, cancelTimer, fireTimer } = await createOverdueTimer();

  await runInRace(user.id, [cancelTimer, fireTimer]);

  expect(await listTimers(user)).toMatchObject([{ state: 'cancelled' }]);
  expect(await listAlerts()).toEqual([]);
});

it('stops the alert when a cancel is just behind the deadline job', async () => {
  const { user, cancelTimer, fireTimer } = await createOverdueTimer();

  await runInRace(user.id, [fireTimer, cancelTimer]);

  expect(await listTimers(user)).toMatchObject([{ state: 'fired' }]);
  expect(await listAlerts()).toEqual([{ resolution: 'stopped' }]);
});

it('raises no alert when an extension is just ahead of the deadline job', async () => {
  const { user, extendTimer, fireTimer } = await createOverdueTimer();

  await runInRace(user.id, [extendTimer, fireTimer]);

  expect(await listTimers(user)).toMatchObject([{ state: 'running', durationSec: 1500 }]);
  expect(await listAlerts()).toEqual([]);
});

it('keeps the alert active when an extension is just behind the deadline job', async () => {
  const { user, extendTimer, fireTimer } = await createOverdueTimer();

  await runInRace(user.id, [fireTimer, extendTimer]);

  expect(await listTimers(user)).toMatchObject([{ state: 'fired', durationSec: 600 }]);
  expect(await listAlerts()).toEqual([{ resolution: null }]);
});

it('raises one alert when two servers run the deadline job at once', async () => {
  const { user, fireTimer } = await createOverdueTimer();

  await runInRace(user.id, [fireTimer, fireTimer]);

  expect(await listAlerts()).toEqual([{ resolution: null }]);
});
