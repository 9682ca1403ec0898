import { randomUUID } from 'node:crypto';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { createPool } from '../db/database.js';
import { sleepUnlessAborted } from './sleep.js';

const HEARTBEAT_INTERVAL_MS = 1000;
/** An instance without a heartbeat for this long is taken to have crashed. */
const HEARTBEAT_EXPIRY_MS = 5000;
/** A longer time between two of this instance's heartbeats is taken as a database outage. */
const MAX_HEARTBEAT_GAP_MS = 3000;

// These queries use the database's clock, because they compare times between hosts.

async function writeHeartbeat(
  pool: Pool,
  instanceId: string,
  workerPoolIds: ReadonlySet<string>,
): Promise<void> {
  await pool.query(
    `insert into instance_heartbeats (instance_id, worker_pool_ids, seen_at) values ($1, $2, now())
     on conflict (instance_id) do update set worker_pool_ids = $2, seen_at = now()`,
    [instanceId, [...workerPoolIds]],
  );
}

/** Skips recent locks, because a new worker pool can lock a job before its first heartbeat. */
async function unlockOrphanedJobs(pool: Pool, logger: Logger): Promise<void> {
  const { rows } = await pool.query<{ id: string }>(
    `select distinct locked_by as id from graphile_worker.jobs
     where locked_at < now() - $1::interval and locked_by not in (
       select unnest(worker_pool_ids) from instance_heartbeats where seen_at > now() - $1::interval
     )`,
    [`${HEARTBEAT_EXPIRY_MS} milliseconds`],
  );
  const workerPoolIds = rows.map(row => row.id);
  if (workerPoolIds.length > 0) {
    await pool.query('select graphile_worker.force_unlock_workers($1)', [workerPoolIds]);
    logger.warn({ workerPoolIds }, 'Unlocked interrupted jobs');
  }
}

interface Heartbeat {
  /** The worker pools of this instance. Their jobs stay locked for as long as they are listed. */
  workerPoolIds: Set<string>;
  stop: () => Promise<void>;
}

/**
 * Reports this instance as running, and unlocks the jobs of instances that are not.
 * graphile-worker alone would leave those jobs locked for 4 hours.
 */
export function startHeartbeat(databaseUrl: string, logger: Logger): Heartbeat {
  // A connection of its own, so that a burst of jobs cannot delay a heartbeat.
  const pool = createPool(databaseUrl, 1, logger, {
    connectionTimeoutMillis: MAX_HEARTBEAT_GAP_MS,
    query_timeout: MAX_HEARTBEAT_GAP_MS,
  });
  const instanceId = randomUUID();
  const workerPoolIds = new Set<string>();
  const stopController = new AbortController();

  async function runUntilStopped(): Promise<void> {
    let lastHeartbeatMs = performance.now();
    let connectedSinceMs = lastHeartbeatMs;
    while (!stopController.signal.aborted) {
      try {
        await writeHeartbeat(pool, instanceId, workerPoolIds);
        const nowMs = performance.now();
        if (nowMs - lastHeartbeatMs > MAX_HEARTBEAT_GAP_MS) {
          connectedSinceMs = nowMs;
        }
        lastHeartbeatMs = nowMs;
        // An outage expires every heartbeat, so the other instances get time to renew theirs.
        if (nowMs - connectedSinceMs >= HEARTBEAT_EXPIRY_MS) {
          await unlockOrphanedJobs(pool, logger);
        }
      } catch (error) {
        logger.error({ err: error }, 'Heartbeat failed');
      }
      await sleepUnlessAborted(HEARTBEAT_INTERVAL_MS, stopController.signal);
    }
    await pool.end();
  }

  const stopped = runUntilStopped();
  return {
    workerPoolIds,
    stop: () => {
      stopController.abort();
      return stopped;
    },
  };
}
