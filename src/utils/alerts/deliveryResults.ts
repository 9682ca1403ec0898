import type { Alert, Delivery, DeliveryState, Recipient } from '../../api/types';
import { CHANNELS } from '../labels';

/** A later attempt never hides that an earlier one got through. */
const STATES_BY_PRECEDENCE: DeliveryState[] = ['delivered', 'sent', 'queued', 'failed', 'skipped'];

/** One contact's result on one channel, across redials and rounds. */
export interface ChannelResult extends Pick<Delivery, 'channel' | 'state' | 'error'> {
  failureCount: number;
}

export function listChannelResults(alert: Alert, recipientId: string): ChannelResult[] {
  return CHANNELS.flatMap(channel => {
    const deliveries = alert.deliveries
      .filter(delivery => delivery.recipientId === recipientId && delivery.channel === channel)
      .reverse();
    const [shownDelivery] = STATES_BY_PRECEDENCE.flatMap(state =>
      deliveries.filter(delivery => delivery.state === state),
    );
    if (!shownDelivery) {
      return [];
    }
    const failureCount = deliveries.filter(delivery => delivery.state === 'failed').length;
    return { channel, state: shownDelivery.state, error: shownDelivery.error, failureCount };
  });
}

function filterRecipients(alert: Alert, isMatch: (delivery: Delivery) => boolean): Recipient[] {
  const recipientIds = new Set(
    alert.deliveries.filter(isMatch).map(({ recipientId }) => recipientId),
  );
  return alert.recipients.filter(recipient => recipientIds.has(recipient.id));
}

export function countReachedRecipients(alert: Alert): number {
  return filterRecipients(alert, ({ state }) => state === 'sent' || state === 'delivered').length;
}

/** The recipients who get the all-clear. */
export function listAttemptedRecipients(alert: Alert): Recipient[] {
  return filterRecipients(alert, delivery => delivery.attemptedAt !== null);
}

export function listResponders(alert: Alert): Recipient[] {
  return alert.recipients.filter(recipient => recipient.respondedAt !== null);
}

/** Email has no delivery report, so `sent` counts for it. A text that is only `sent` may be stuck. */
export function hasConfirmedDelivery(alert: Alert): boolean {
  return (
    listResponders(alert).length > 0 ||
    alert.deliveries.some(
      ({ channel, state }) => state === 'delivered' || (channel === 'email' && state === 'sent'),
    )
  );
}

export function getCurrentRound(alert: Alert): number {
  return Math.max(1, ...alert.deliveries.map(delivery => delivery.round));
}
