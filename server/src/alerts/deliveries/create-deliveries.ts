import type { Database } from '../../db/database.js';
import type { Channel, DeliveryError, DeliveryKind } from '../../db/schema.generated.js';
import { enqueueJobs, type Job } from '../../queue/jobs.js';
import type { AlertRow, DeliveryRow } from '../rows.js';
import { SEND_TASK_BY_CHANNEL } from '../task-names.js';

export interface Destination {
  recipientId: string;
  channel: Channel;
}

export interface NewDelivery extends Destination {
  kind: DeliveryKind;
  round?: number;
  isRedial?: boolean;
  hasNewLocation?: boolean;
  /** Stores the delivery as skipped, so that the user sees why it was not sent. */
  skipReason?: DeliveryError | null;
  /** The delivery gets its job when its recipient's turn starts. */
  waitsForTurn?: boolean;
}

export function excludeDestinations<Item extends Destination>(
  items: Item[],
  excluded: Destination[],
): Item[] {
  return items.filter(
    item =>
      !excluded.some(
        ({ recipientId, channel }) => recipientId === item.recipientId && channel === item.channel,
      ),
  );
}

export function createSendJob(
  userId: string,
  delivery: Pick<DeliveryRow, 'id' | 'channel'>,
  delayMs = 0,
): Job {
  const runAt = new Date(Date.now() + delayMs);
  return { task: SEND_TASK_BY_CHANNEL[delivery.channel], rowId: delivery.id, userId, runAt };
}

/** Stores a row and a job per delivery, so that a slow recipient delays nobody else. */
export async function createDeliveries(
  transaction: Database,
  alert: AlertRow,
  deliveries: NewDelivery[],
): Promise<void> {
  if (deliveries.length === 0) {
    return;
  }
  const now = new Date();
  const rows = await transaction
    .insertInto('deliveries')
    .values(
      deliveries.map(({ skipReason, waitsForTurn, ...delivery }) => ({
        ...delivery,
        alertId: alert.id,
        state: skipReason ? 'skipped' : 'queued',
        error: skipReason,
        dueAt: waitsForTurn ? null : now,
        createdAt: now,
      })),
    )
    .returning(['id', 'channel', 'state', 'dueAt'])
    .execute();
  const dueRows = rows.filter(({ state, dueAt }) => state === 'queued' && dueAt !== null);
  await enqueueJobs(
    transaction,
    dueRows.map(row => createSendJob(alert.userId, row)),
  );
}
