import type { Context } from '../context.js';
import { loadDelivery } from './deliveries/load-delivery.js';
import { recordFailure, recordSuccess } from './deliveries/record-result.js';

/** Applies a provider's delivery report. One that would move the state backwards is ignored. */
export async function applyTextReport(
  context: Context,
  messageId: string,
  state: 'sent' | 'delivered' | 'failed',
): Promise<void> {
  const delivery = await loadDelivery(context.pool, messageId);
  if (delivery?.channel !== 'sms' || delivery.attemptCount === 0) {
    return;
  }
  await (state === 'failed'
    ? recordFailure(context, delivery, { state, error: 'undelivered' })
    : recordSuccess(context, delivery, { state, providerId: null }));
}
