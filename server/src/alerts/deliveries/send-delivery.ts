import type { Context } from '../../context.js';
import type { Database } from '../../db/database.js';
import type { SendResult } from '../../messaging/message-gateway.js';
import { SendError } from '../../messaging/send-error.js';
import { ALL_CLEAR_LIFETIME_MS } from '../all-clear.js';
import { isOnFreePlan } from '../plan-limits.js';
import { deferAllClearIfNeeded } from './defer-all-clear.js';
import { recordAttempt } from './delivery-state.js';
import { ENDING_KINDS } from './kinds.js';
import { loadDelivery, type LoadedDelivery } from './load-delivery.js';
import {
  recordFailure,
  recordSuccess,
  scheduleRetry,
  type DeliveryFailure,
} from './record-result.js';

/** Composes the delivery's message and hands it to a provider. Rejects with a `SendError`. */
export type Sender = (delivery: LoadedDelivery) => Promise<SendResult>;

function isOutdated({ kind, alert, createdAt }: LoadedDelivery): boolean {
  if (!ENDING_KINDS.includes(kind)) {
    return alert.resolvedAt !== null;
  }
  const hasUserConfirmed = kind === 'contact_resolution' && alert.resolution !== 'contact';
  return hasUserConfirmed || Date.now() - createdAt.getTime() >= ALL_CLEAR_LIFETIME_MS;
}

/** Returns why the delivery may not be attempted any more, or null if it may. */
async function findBlockingFailure(
  db: Database,
  delivery: LoadedDelivery,
): Promise<DeliveryFailure | null> {
  const { userId, kind, channel, attemptCount } = delivery;
  if (delivery.contactId === null) {
    return { state: 'skipped', error: 'contact_deleted' };
  }
  if (delivery.isOptedOut) {
    return { state: 'skipped', error: 'opted_out' };
  }
  if (isOutdated(delivery)) {
    return attemptCount === 0
      ? { state: 'skipped', error: 'alert_ended' }
      : { state: 'failed', error: 'provider_unavailable' };
  }
  // A plan can end while a text waits for its turn. Whoever got the SOS also gets what follows it.
  const needsPaidPlan = kind === 'sos' && channel !== 'email' && attemptCount === 0;
  return needsPaidPlan && (await isOnFreePlan(db, userId))
    ? { state: 'skipped', error: 'plan_restricted' }
    : null;
}

async function runAttempt(context: Context, delivery: LoadedDelivery, send: Sender): Promise<void> {
  let result: SendResult;
  try {
    result = await send(delivery);
  } catch (error) {
    context.logger.warn({ deliveryId: delivery.id, err: error }, 'Delivery attempt failed');
    // An unexpected error is retried too: a duplicate is better than a lost message.
    await (error instanceof SendError && !error.isTemporary
      ? recordFailure(context, delivery, { state: 'failed', error: error.code })
      : scheduleRetry(context, delivery, 'provider_unavailable'));
    return;
  }
  await recordSuccess(context, delivery, result);
}

/**
 * Makes one attempt at a queued delivery. No connection or lock is held during the send. If the
 * process dies meanwhile, the delivery is still queued, and its job runs again.
 */
export async function sendDelivery(
  context: Context,
  deliveryId: string,
  send: Sender,
): Promise<void> {
  const { db, pool } = context;
  const delivery = await loadDelivery(pool, deliveryId);
  if (delivery?.state !== 'queued') {
    return;
  }
  const failure = await findBlockingFailure(db, delivery);
  if (failure !== null) {
    await recordFailure(context, delivery, failure);
    return;
  }
  if (ENDING_KINDS.includes(delivery.kind) && (await deferAllClearIfNeeded(db, delivery))) {
    return;
  }
  if (await recordAttempt(db, delivery)) {
    await runAttempt(context, { ...delivery, attemptCount: delivery.attemptCount + 1 }, send);
  }
}
