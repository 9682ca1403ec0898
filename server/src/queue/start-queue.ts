import type { Logger } from 'pino';
import { createPool } from '../db/database.js';
import { startHeartbeat } from './heartbeat.js';
import { startRunner, type RunnerOptions } from './runner.js';
import { sleepUnlessAborted } from './sleep.js';
import { createStallDetector } from './stall-detector.js';
import type { TaskGroup } from './tasks.js';

const SUPERVISION_INTERVAL_MS = 1000;
/** Shared by the runners. Each runner also holds one connection for notifications. */
const QUERY_CONNECTION_COUNT = 4;

interface SupervisorOptions extends RunnerOptions {
  stopSignal: AbortSignal;
  getLostConnectionCount: () => number;
}

/**
 * Keeps one runner taking the jobs of `group` until `stopSignal` is aborted.
 *
 * A runner is replaced after any lost connection, because it may have locked jobs that it never
 * received. The heartbeat unlocks those once the replaced runner has finished.
 */
async function superviseGroup(group: TaskGroup, options: SupervisorOptions): Promise<void> {
  const { logger, stopSignal, getLostConnectionCount } = options;
  const runnerStops: Promise<void>[] = [];
  while (!stopSignal.aborted) {
    try {
      const initialLostConnectionCount = getLostConnectionCount();
      const runner = await startRunner(group, options);
      do {
        await sleepUnlessAborted(SUPERVISION_INTERVAL_MS, stopSignal);
      } while (
        !stopSignal.aborted &&
        runner.isTakingJobs() &&
        getLostConnectionCount() === initialLostConnectionCount
      );
      runnerStops.push(runner.stop());
    } catch (error) {
      logger.error({ err: error, taskGroup: group.name }, 'Job runner failed to start');
      await sleepUnlessAborted(SUPERVISION_INTERVAL_MS, stopSignal);
    }
  }
  await Promise.all(runnerStops);
}

/**
 * graphile-worker 0.17 leaves rejections unhandled when a runner stops during a database outage.
 * The heartbeat unlocks the jobs concerned. Any other unhandled rejection still ends the process.
 */
function logRunnerRejection(reason: unknown, logger: Logger): void {
  if (!(reason instanceof Error && reason.stack?.includes('graphile-worker'))) {
    throw reason;
  }
  logger.error({ err: reason }, 'Job runner failed to stop');
}

interface Queue {
  /** True if any task group of this instance has stopped taking jobs. */
  isStalled: () => boolean;
  /** Stops taking jobs. Resolves when the jobs in progress have finished. */
  stop: () => Promise<void>;
}

export function startQueue(databaseUrl: string, groups: TaskGroup[], logger: Logger): Queue {
  const handleRejection = (reason: unknown): void => logRunnerRejection(reason, logger);
  process.on('unhandledRejection', handleRejection);
  const heartbeat = startHeartbeat(databaseUrl, logger);
  const pool = createPool(databaseUrl, groups.length + QUERY_CONNECTION_COUNT, logger);
  let lostConnectionCount = 0;
  pool.on('connect', client => client.once('error', () => (lostConnectionCount += 1)));

  const stopController = new AbortController();
  const supervisors = groups.map(group => {
    const stallDetector = createStallDetector();
    const stopped = superviseGroup(group, {
      stallDetector,
      pool,
      logger,
      workerPoolIds: heartbeat.workerPoolIds,
      stopSignal: stopController.signal,
      getLostConnectionCount: () => lostConnectionCount,
    });
    return { stallDetector, stopped };
  });

  return {
    isStalled: () => supervisors.some(({ stallDetector }) => stallDetector.isStalled()),
    stop: async () => {
      stopController.abort();
      await Promise.all(supervisors.map(({ stopped }) => stopped));
      // The heartbeat stops last, or another instance would repeat the jobs in progress.
      await heartbeat.stop();
      await pool.end();
      process.off('unhandledRejection', handleRejection);
    },
  };
}
