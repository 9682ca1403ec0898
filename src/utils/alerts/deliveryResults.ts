import type { Alert, Delivery, DeliveryState } from '../../api/types';
import { CHANNELS } from '../labels';
import { listAlertedContacts, type AlertedContact } from './alertedContacts';

/** A later attempt never hides that an earlier one got through. */
const STATES_BY_PRECEDENCE: DeliveryState[] = ['delivered', 'sent', 'queued', 'failed', 'skipped'];

/** One contact's result on one channel, across redials and rounds. */
export interface ChannelResult extends Pick<Delivery, 'channel' | 'state' | 'error'> {
  failureCount: number;
}

/** Only a channel's latest address counts: the one that it replaced may be a stranger's. */
export function listChannelResults(contact: AlertedContact): ChannelResult[] {
  return CHANNELS.flatMap(channel => {
    const newestFirst = contact.deliveries
      .filter(delivery => delivery.channel === channel)
      .reverse();
    const deliveries = newestFirst.filter(
      ({ recipientId }) => recipientId === newestFirst[0]?.recipientId,
    );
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

export function countReachedRecipients(alert: Alert): number {
  return listAlertedContacts(alert).filter(contact =>
    contact.deliveries.some(({ state }) => state === 'sent' || state === 'delivered'),
  ).length;
}

/** The contacts who get the all-clear. */
export function listAttemptedContacts(alert: Alert): AlertedContact[] {
  return listAlertedContacts(alert).filter(contact =>
    contact.deliveries.some(delivery => delivery.attemptedAt !== null),
  );
}

export function listResponders(alert: Alert): AlertedContact[] {
  return listAlertedContacts(alert).filter(contact => contact.respondedAt !== null);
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
