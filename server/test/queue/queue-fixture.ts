import { once } from 'node:events';
import pg from 'pg';
import { pino } from 'pino';
import type { TestContext } from 'vitest';
import { getDatabaseUrl } from '../../dev/databases.js';
import { createDatabase, createPool } from '../../src/db/database.js';
import { enqueueJobs } from '../../src/queue/jobs.js';
import { startRunner } from '../../src/queue/runner.js';
import { createStallDetector } from '../../src/queue/stall-detector.js';
import { startQueue } from '../../src/queue/start-queue.js';
import { createTestDatabase } from '../support/test-database.js';

const logger = pino({ level: 'silent' });

/** A `quick` job finishes at once, and a `blocking` job when the test has finished. */
type TaskName = 'quick' | 'blocking';

/** Gives the test a database, on which it starts instances that record the jobs that they start. */
export async function createQueueFixture({ onTestFinished }: TestContext) {
  const database = await createTestDatabase();
  const databaseName = new URL(database.url).pathname.slice(1);
  const pool = createPool(database.url, 3, logger);
  const adminPool = createPool(getDatabaseUrl('postgres'), 1, logger);
  const finishController = new AbortController();
  const testFinished = once(finishController.signal, 'abort');
  const stopFunctions: (() => Promise<void>)[] = [];
  const startedRowIds: string[] = [];

  onTestFinished(async () => {
    finishController.abort();
    await Promise.all(stopFunctions.map(stop => stop()));
    await Promise.all([pool.end(), adminPool.end()]);
    await database.drop();
  });

  function createGroup(task: TaskName, handleJob: (rowId: string) => Promise<void>) {
    return { name: task, concurrency: 1, pollIntervalMs: 200, handlers: { [task]: handleJob } };
  }

  function enqueueJob(task: TaskName, rowId: string) {
    return enqueueJobs(createDatabase(pool), [{ task, rowId, userId: 'user' }]);
  }

  /** Starts an instance with one worker for each of `tasks`. */
  function startInstance(...tasks: TaskName[]) {
    const groups = tasks.map(task =>
      createGroup(task, async rowId => {
        startedRowIds.push(rowId);
        if (task === 'blocking') {
          await testFinished;
        }
      }),
    );
    const queue = startQueue(database.url, groups, logger);
    let stopped: Promise<void> | undefined;
    const stop = () => (stopped ??= queue.stop());
    stopFunctions.push(stop);
    return { stop, isStalled: queue.isStalled };
  }

  /** Leaves a `quick` job locked by a runner with no heartbeat, as a killed process does. */
  async function createOrphanedJob(rowId: string) {
    await enqueueJob('quick', rowId);
    const startController = new AbortController();
    const jobStarted = once(startController.signal, 'abort');
    const group = createGroup('quick', async () => {
      startController.abort();
      await testFinished;
    });
    const runner = await startRunner(group, {
      pool,
      logger,
      workerPoolIds: new Set(),
      stallDetector: createStallDetector(),
    });
    await jobStarted;
    const stopped = runner.stop();
    stopFunctions.push(() => stopped);
  }

  async function setDatabaseAvailable(isAvailable: boolean) {
    await adminPool.query(
      `alter database ${pg.escapeIdentifier(databaseName)} allow_connections ${isAvailable}`,
    );
    if (!isAvailable) {
      await adminPool.query(
        'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1',
        [databaseName],
      );
    }
  }

  return { startedRowIds, enqueueJob, startInstance, createOrphanedJob, setDatabaseAvailable };
}
