import type { Database } from '../../db/database.js';
import { enqueueJobs } from '../../queue/jobs.js';
import { runWithUserLock } from '../../users/lock-user.js';
import { hasActiveRealAlert } from '../active-alerts.js';
import { withdrawAllClear } from '../all-clear.js';
import { createSendJob } from './create-deliveries.js';
import { ENDING_KINDS } from './kinds.js';
import type { LoadedDelivery } from './load-delivery.js';

const IN_FLIGHT_POLL_INTERVAL_MS = 500;

async function hasSendInFlight(db: Database, contactId: string | null): Promise<boolean> {
  const delivery = await db
    .selectFrom('deliveries')
    .innerJoin('recipients', 'recipients.id', 'deliveries.recipientId')
    .select('deliveries.id')
    .where('contactId', '=', contactId)
    .where('kind', 'not in', ENDING_KINDS)
    .where('isInFlight', '=', true)
    .executeTakeFirst();
  return delivery !== undefined;
}

/**
 * Returns true if the all-clear `delivery` must not be sent now. It is withdrawn if a new real
 * alert is active, and tried again shortly if it could overtake another message to its contact.
 */
export function deferAllClearIfNeeded(db: Database, delivery: LoadedDelivery): Promise<boolean> {
  const { id, userId, contactId } = delivery;
  return runWithUserLock(db, userId, async transaction => {
    if (await hasActiveRealAlert(transaction, userId)) {
      // The flag is still set if a crash interrupted the previous attempt.
      await transaction
        .updateTable('deliveries')
        .set({ isInFlight: false })
        .where('id', '=', id)
        .execute();
      await withdrawAllClear(transaction, userId);
      return true;
    }
    if (await hasSendInFlight(transaction, contactId)) {
      await enqueueJobs(transaction, [createSendJob(userId, delivery, IN_FLIGHT_POLL_INTERVAL_MS)]);
      return true;
    }
    return false;
  });
}
