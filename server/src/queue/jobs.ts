import { sql } from 'kysely';
import type { Database } from '../db/database.js';

/**
 * A job names one row and carries no other data. Its handler rereads that row, which makes a
 * repeated or outdated job harmless.
 */
export interface Job {
  task: string;
  rowId: string;
  /** The user whose account deletion removes the job. */
  userId: string;
  /** Defaults to now. */
  runAt?: Date;
  /** The job replaces a waiting job with the same key. */
  key?: string;
  /** The job runs after the other due jobs of its group. */
  isLowPriority?: boolean;
}

/** Pass the transaction of the state change, so that the change and its jobs commit together. */
export async function enqueueJobs(db: Database, jobs: Job[]): Promise<void> {
  if (jobs.length === 0) {
    return;
  }
  const specs = jobs.map(job => ({
    identifier: job.task,
    payload: { rowId: job.rowId },
    run_at: job.runAt ?? new Date(),
    job_key: job.key,
    priority: job.isLowPriority ? 1 : 0,
    flags: [job.userId],
  }));
  await sql`
    select from graphile_worker.add_jobs(array(
      select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(specs)})
    ))
  `.execute(db);
}

export async function deleteUserJobs(db: Database, userId: string): Promise<void> {
  await sql`
    select from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs where flags ? ${userId}
    ))
  `.execute(db);
}
