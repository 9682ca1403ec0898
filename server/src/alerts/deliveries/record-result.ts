import { recordAddressResult } from '../../contacts/address-results.js';
import type { Context } from '../../context.js';
import type { DeliveryError, DeliveryState } from '../../db/schema.generated.js';
import type { SendResult } from '../../messaging/message-gateway.js';
import { enqueueJobs } from '../../queue/jobs.js';
import { runWithUserLock } from '../../users/lock-user.js';
import { skipFailedTurn } from '../sequence.js';
import { createSendJob } from './create-deliveries.js';
import { advanceState } from './delivery-state.js';
import type { LoadedDelivery } from './load-delivery.js';
import { scheduleRedial } from './redial-call.js';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_EARLY_RETRY_DELAY_MS = 15_000;
const EARLY_RETRY_PERIOD_MS = 10 * 60 * 1000;
const LATE_RETRY_DELAY_MS = 60_000;

/** The failures that say something about the address, and not about the moment or the server. */
const ADDRESS_ERRORS: DeliveryError[] = ['address_rejected', 'undelivered'];

export interface DeliveryFailure {
  state: 'failed' | 'skipped';
  error: DeliveryError;
}

function getDelayMs({ dueAt, createdAt }: LoadedDelivery): number {
  return Date.now() - (dueAt ?? createdAt).getTime();
}

function logResult(
  { logger }: Context,
  delivery: LoadedDelivery,
  result: DeliveryState | 'retrying',
  error?: DeliveryError,
): void {
  const { id: deliveryId, alertId, kind, channel, attemptCount } = delivery;
  const delayMs = getDelayMs(delivery);
  logger.info(
    { deliveryId, alertId, kind, channel, attemptCount, delayMs, result, error },
    'Delivery result',
  );
}

export async function recordSuccess(
  context: Context,
  delivery: LoadedDelivery,
  { state, providerId }: SendResult,
): Promise<void> {
  if (!(await advanceState(context.db, delivery.id, { state, providerId }))) {
    return;
  }
  logResult(context, delivery, state);
  if (delivery.hasAddressFailed) {
    await recordAddressResult(context.db, { ...delivery, hasFailed: false });
  }
}

/** Ends the delivery for good, and starts what follows from that: a redial, or the next turn. */
export function recordFailure(
  context: Context,
  delivery: LoadedDelivery,
  { state, error }: DeliveryFailure,
): Promise<void> {
  return runWithUserLock(context.db, delivery.userId, async transaction => {
    if (!(await advanceState(transaction, delivery.id, { state, error }))) {
      return;
    }
    logResult(context, delivery, state, error);
    if (ADDRESS_ERRORS.includes(error)) {
      await recordAddressResult(transaction, { ...delivery, hasFailed: true });
    }
    await scheduleRedial(transaction, delivery, error);
    await skipFailedTurn(transaction, delivery.alertId);
  });
}

function getRetryDelayMs(delivery: LoadedDelivery): number {
  return getDelayMs(delivery) < EARLY_RETRY_PERIOD_MS
    ? Math.min(FIRST_RETRY_DELAY_MS * 2 ** (delivery.attemptCount - 1), MAX_EARLY_RETRY_DELAY_MS)
    : LATE_RETRY_DELAY_MS;
}

/** Enqueues the next attempt as a new job, because graphile-worker's own backoff grows too fast. */
export async function scheduleRetry(
  context: Context,
  delivery: LoadedDelivery,
  error: DeliveryError,
): Promise<void> {
  await context.db.transaction().execute(async transaction => {
    const { numUpdatedRows } = await transaction
      .updateTable('deliveries')
      .set({ error, isInFlight: false })
      .where('id', '=', delivery.id)
      .where('state', '=', 'queued')
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) {
      await enqueueJobs(transaction, [
        createSendJob(delivery.userId, delivery, getRetryDelayMs(delivery)),
      ]);
      logResult(context, delivery, 'retrying', error);
    }
  });
}
