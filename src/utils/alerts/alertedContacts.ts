import type { Alert, Delivery, Recipient } from '../../api/types';

/**
 * One person whom an alert went to. The server stores a further recipient when a contact's address
 * changes during the alert, so a contact can stand for several.
 */
export interface AlertedContact extends Omit<Recipient, 'contactId' | 'firstRecipientId'> {
  /** Those to the first address, then those to each later one. */
  deliveries: Delivery[];
}

export function listAlertedContacts({ recipients, deliveries }: Alert): AlertedContact[] {
  const contactsById = new Map<string, AlertedContact>();
  for (const recipient of recipients) {
    // A deleted contact has no `contactId`, and an alert cached by 1.0.0 no `firstRecipientId`.
    const id = recipient.contactId ?? recipient.firstRecipientId ?? recipient.id;
    const previous = contactsById.get(id);
    contactsById.set(id, {
      id,
      name: recipient.name,
      startsAt: previous?.startsAt ?? recipient.startsAt,
      respondedAt: previous?.respondedAt ?? recipient.respondedAt,
      deliveries: [
        ...(previous?.deliveries ?? []),
        ...deliveries.filter(delivery => delivery.recipientId === recipient.id),
      ],
    });
  }
  return [...contactsById.values()];
}
