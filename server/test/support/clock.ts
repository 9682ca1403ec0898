import { EventEmitter } from 'node:events';
import { Logger, runOnce, type WorkerEvents } from 'graphile-worker';
import { sql } from 'kysely';
import { vi } from 'vitest';
import { createTaskList } from '../../src/queue/tasks.js';
import { context, db, taskGroups } from './server.js';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const taskList = createTaskList(
  Object.fromEntries(taskGroups.flatMap(group => Object.entries(group.handlers))),
);
const logger = new Logger(() => () => undefined);

/** Runs every job that is due, and the jobs that those enqueue. A job that throws fails the test. */
export async function runDueJobs() {
  const errors: unknown[] = [];
  const events: WorkerEvents = new EventEmitter();
  events.on('job:error', ({ error }) => errors.push(error));
  await runOnce({
    pgPool: context.pool,
    taskList,
    logger,
    events,
    useNodeTime: true,
    noHandleSignals: true,
  });
  if (errors.length > 0) {
    throw errors[0];
  }
}

async function getNextJobTimeMs() {
  const { rows } = await sql<{ runAt: Date | null }>`
    select min(run_at) as run_at from graphile_worker.jobs where attempts = 0
  `.execute(db);
  return rows[0]?.runAt?.getTime() ?? Infinity;
}

/** Advances `Date` by `durationMs`, and runs each job at the time that it becomes due. */
export async function advanceClock(durationMs: number) {
  const endTimeMs = Date.now() + durationMs;
  for (
    let timeMs = await getNextJobTimeMs();
    timeMs <= endTimeMs;
    timeMs = await getNextJobTimeMs()
  ) {
    vi.setSystemTime(Math.max(timeMs, Date.now()));
    await runDueJobs();
  }
  vi.setSystemTime(endTimeMs);
}

/** Advances `Date` and runs no job, as when the server is down. */
export function advanceClockWithoutJobs(durationMs: number) {
  vi.setSystemTime(Date.now() + durationMs);
}
