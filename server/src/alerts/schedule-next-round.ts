import type { Database } from '../db/database.js';
import { enqueueJobs } from '../queue/jobs.js';
import type { AlertRow } from './rows.js';
import { ESCALATE_ALERT_TASK } from './task-names.js';

const MAX_ROUND_COUNT = 3;
const ESCALATION_DELAY_MS = 5 * 60 * 1000;

/** Call this when the last contact of `alert.round` is tried. */
export async function scheduleNextRound(transaction: Database, alert: AlertRow): Promise<void> {
  const { id, userId, reason, round } = alert;
  if (reason === 'test' || round >= MAX_ROUND_COUNT) {
    return;
  }
  const runAt = new Date(Date.now() + ESCALATION_DELAY_MS);
  await transaction
    .updateTable('alerts')
    .set({ nextRoundAt: runAt })
    .where('id', '=', id)
    .execute();
  await enqueueJobs(transaction, [{ task: ESCALATE_ALERT_TASK, rowId: id, userId, runAt }]);
}
