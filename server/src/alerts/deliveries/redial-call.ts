import type { Context } from '../../context.js';
import type { Database } from '../../db/database.js';
import type { DeliveryError } from '../../db/schema.generated.js';
import { enqueueJobs } from '../../queue/jobs.js';
import { runWithActiveAlert } from '../active-alerts.js';
import { REDIAL_CALL_TASK } from '../task-names.js';
import { createDeliveries } from './create-deliveries.js';
import { loadDelivery, type LoadedDelivery } from './load-delivery.js';

const REDIAL_DELAY_MS = 60_000;

/** Do Not Disturb can show as any of these, and phones let a repeated call through it. */
const UNANSWERED_CALL_ERRORS: DeliveryError[] = ['no_answer', 'busy', 'call_rejected'];

/** Schedules one more call if `error` means that a first call went unanswered. */
export async function scheduleRedial(
  transaction: Database,
  delivery: LoadedDelivery,
  error: DeliveryError,
): Promise<void> {
  const { id, userId, alert, channel, isRedial } = delivery;
  const isUnansweredCall = channel === 'call' && UNANSWERED_CALL_ERRORS.includes(error);
  if (isUnansweredCall && !isRedial && alert.reason !== 'test') {
    const runAt = new Date(Date.now() + REDIAL_DELAY_MS);
    await enqueueJobs(transaction, [{ task: REDIAL_CALL_TASK, rowId: id, userId, runAt }]);
  }
}

/** Repeats the unanswered call `deliveryId`, unless its recipient has responded meanwhile. */
export async function redialCall({ db, pool }: Context, deliveryId: string): Promise<void> {
  const call = await loadDelivery(pool, deliveryId);
  if (call === undefined || call.contactId === null) {
    return;
  }
  const { alertId, recipientId, round } = call;
  await runWithActiveAlert(db, alertId, async (transaction, alert) => {
    const latestCall = await transaction
      .selectFrom('deliveries')
      .innerJoin('recipients', 'recipients.id', 'deliveries.recipientId')
      .select(['deliveries.id', 'respondedAt'])
      .where('recipientId', '=', recipientId)
      .where('channel', '=', 'call')
      .orderBy('createdAt', 'desc')
      .executeTakeFirstOrThrow();
    if (latestCall.id === deliveryId && latestCall.respondedAt === null) {
      await createDeliveries(transaction, alert, [
        { recipientId, kind: 'sos', channel: 'call', round, isRedial: true },
      ]);
    }
  });
}
