/** Sequential mode: recipients get their text and call in turns. Email never waits for a turn. */
import type { Database } from '../db/database.js';
import { enqueueJobs } from '../queue/jobs.js';
import { getAlertSettings } from '../settings/alert-settings.js';
import { findActiveAlert, runWithActiveAlert } from './active-alerts.js';
import { getNextRoundTime, updateAndScheduleAlert } from './deadlines.js';
import { createSendJob } from './deliveries/create-deliveries.js';
import type { AlertRow, RecipientRow } from './rows.js';
import { START_NEXT_TURN_TASK } from './task-names.js';

function listWaitingRecipients(db: Database, alertId: string): Promise<RecipientRow[]> {
  const waitingRecipientIds = db
    .selectFrom('deliveries')
    .select('recipientId')
    .where('alertId', '=', alertId)
    .where('state', '=', 'queued')
    .where('dueAt', 'is', null);
  return db
    .selectFrom('recipients')
    .selectAll()
    .where('id', 'in', waitingRecipientIds)
    .orderBy('sortOrder')
    .execute();
}

async function setTurnTime(
  transaction: Database,
  recipientId: string,
  startsAt: Date | null,
): Promise<void> {
  await transaction
    .updateTable('recipients')
    .set({ startsAt })
    .where('id', '=', recipientId)
    .execute();
}

async function releaseDeliveries(
  transaction: Database,
  userId: string,
  recipientId: string,
): Promise<void> {
  const deliveries = await transaction
    .updateTable('deliveries')
    .set({ dueAt: new Date() })
    .where('recipientId', '=', recipientId)
    .where('dueAt', 'is', null)
    .returning(['id', 'channel'])
    .execute();
  await enqueueJobs(
    transaction,
    deliveries.map(delivery => createSendJob(userId, delivery)),
  );
}

/** Only the next turn gets a job, so that a turn that starts early or late moves all the others. */
async function scheduleTurns(
  transaction: Database,
  { id, userId }: AlertRow,
  recipients: RecipientRow[],
): Promise<void> {
  const waitMs = (await getAlertSettings(transaction, userId)).sequentialWaitSec * 1000;
  const runAt = new Date(Date.now() + waitMs);
  for (const [index, recipient] of recipients.entries()) {
    await setTurnTime(transaction, recipient.id, new Date(runAt.getTime() + index * waitMs));
  }
  await enqueueJobs(transaction, [{ task: START_NEXT_TURN_TASK, rowId: id, userId, runAt }]);
}

export async function startNextTurn(transaction: Database, alert: AlertRow): Promise<void> {
  const [recipient, ...laterRecipients] = await listWaitingRecipients(transaction, alert.id);
  if (recipient === undefined) {
    return;
  }
  const isLastTurn = laterRecipients.length === 0;
  await updateAndScheduleAlert(transaction, alert, {
    turnSortOrder: recipient.sortOrder,
    nextRoundAt: isLastTurn ? getNextRoundTime(alert) : null,
  });
  await setTurnTime(transaction, recipient.id, null);
  await releaseDeliveries(transaction, alert.userId, recipient.id);
  if (!isLastTurn) {
    await scheduleTurns(transaction, alert, laterRecipients);
  }
}

export function startDueTurn(db: Database, alertId: string): Promise<void> {
  return runWithActiveAlert(db, alertId, async (transaction, alert) => {
    const [recipient] = await listWaitingRecipients(transaction, alertId);
    if (recipient?.startsAt && recipient.startsAt <= new Date()) {
      await startNextTurn(transaction, alert);
    }
  });
}

/** Starts the next turn at once if the current one has only failed or skipped texts and calls. */
export async function skipFailedTurn(transaction: Database, alertId: string): Promise<void> {
  const alert = await findActiveAlert(transaction, alertId);
  if (alert === undefined || alert.turnSortOrder === null) {
    return;
  }
  const remainingDelivery = await transaction
    .selectFrom('deliveries')
    .innerJoin('recipients', 'recipients.id', 'deliveries.recipientId')
    .select('deliveries.id')
    .where('recipients.alertId', '=', alertId)
    .where('sortOrder', '=', alert.turnSortOrder)
    .where('kind', '=', 'sos')
    .where('round', '=', alert.round)
    .where('channel', '!=', 'email')
    .where('state', 'not in', ['failed', 'skipped'])
    .executeTakeFirst();
  if (remainingDelivery === undefined) {
    await startNextTurn(transaction, alert);
  }
}
