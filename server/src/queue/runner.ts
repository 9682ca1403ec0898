import { EventEmitter } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { Logger as WorkerLogger, parseCronItems, run, type WorkerEvents } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { StallDetector } from './stall-detector.js';
import { createTaskList, type TaskGroup } from './tasks.js';

/** A prefetched job that no local worker has started by then is offered to the other instances. */
const PREFETCH_TTL_MS = 2000;
/** How long a stopping runner has to store the results of its last jobs. */
const SHUTDOWN_TIMEOUT_MS = 2000;
const IDLE_CHECK_INTERVAL_MS = 100;
/** Every day at 03:17 UTC. */
const DAILY_SCHEDULE = '17 3 * * *';

export interface RunnerOptions {
  pool: Pool;
  logger: Logger;
  /** Holds the id under which the runner locks jobs, until its last job has finished. */
  workerPoolIds: Set<string>;
  stallDetector: StallDetector;
}

interface GroupRunner {
  /** False once it is stopping. graphile-worker stops it when it cannot record a job's result. */
  isTakingJobs: () => boolean;
  /** Resolves when the jobs in progress have finished. */
  stop: () => Promise<void>;
}

/** graphile-worker's messages quote error messages, which can hold users' data. */
function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (_level, _message, meta) => {
    if (meta?.error !== undefined && meta.job === undefined) {
      logger.error({ err: meta.error }, 'Job runner operation failed');
    }
  });
}

export async function startRunner(group: TaskGroup, options: RunnerOptions): Promise<GroupRunner> {
  const { concurrency, pollIntervalMs, handlers, dailyTasks = {} } = group;
  const logger = options.logger.child({ taskGroup: group.name });
  let workerPoolId: string;
  let isTakingJobs = true;
  let runningJobCount = 0;

  const events: WorkerEvents = new EventEmitter();
  options.stallDetector.observeRunner(events);
  events.on('pool:create', ({ workerPool }) => {
    workerPoolId = workerPool.id;
    options.workerPoolIds.add(workerPoolId);
  });
  events.on('pool:gracefulShutdown', () => (isTakingJobs = false));
  events.on('job:start', () => (runningJobCount += 1));
  events.on('job:complete', () => (runningJobCount -= 1));
  events.on('job:error', ({ job, error }) => {
    const { task_identifier: task, payload, attempts: attemptCount } = job;
    logger.error({ err: error, task, payload, attemptCount }, 'Job failed');
  });

  const runner = await run({
    pgPool: options.pool,
    taskList: { ...createTaskList(handlers), ...dailyTasks },
    parsedCronItems: parseCronItems(
      Object.keys(dailyTasks).map(task => ({ task, match: DAILY_SCHEDULE })),
    ),
    noHandleSignals: true,
    preset: {
      worker: {
        events,
        logger: createWorkerLogger(logger),
        useNodeTime: true,
        concurrentJobs: concurrency,
        pollInterval: pollIntervalMs,
        // One query per poll for the whole group, not one per worker.
        localQueue: {
          size: concurrency,
          ttl: PREFETCH_TTL_MS,
          // Every new job notifies every group, so in a burst the idle ones would query nonstop.
          refetchDelay: { durationMs: pollIntervalMs / 10, maxAbortThreshold: Infinity },
        },
        // Unbatched, a job that finishes during a database outage ends the process.
        completeJobBatchDelay: 0,
        failJobBatchDelay: 0,
      },
    },
  });

  async function waitForShutdownTimeout(): Promise<void> {
    do {
      await setTimeout(IDLE_CHECK_INTERVAL_MS);
    } while (runningJobCount > 0);
    await setTimeout(SHUTDOWN_TIMEOUT_MS);
  }

  return {
    isTakingJobs: () => isTakingJobs,
    stop: async () => {
      // `stop` rejects if the runner has already stopped by itself.
      const stopped = Promise.allSettled([runner.stop(), runner.promise]);
      // graphile-worker 0.17 can stay in its shutdown forever once it has failed to store results.
      await Promise.race([stopped, waitForShutdownTimeout()]);
      options.workerPoolIds.delete(workerPoolId);
    },
  };
}
