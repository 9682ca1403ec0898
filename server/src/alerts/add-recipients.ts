import type { ListedContact } from '../contacts/list-contacts.js';
import type { Database } from '../db/database.js';
import { createRandomToken } from '../db/random-token.js';
import type { AlertRow, RecipientRow } from './rows.js';

type Addresses = Pick<RecipientRow, 'phone' | 'email'>;

function selectNewAddresses(contact: ListedContact, recipients: RecipientRow[]): Addresses {
  const ownRecipients = recipients.filter(({ contactId }) => contactId === contact.id);
  return {
    phone: ownRecipients.some(({ phone }) => phone === contact.phone) ? null : contact.phone,
    email: ownRecipients.some(({ email }) => email === contact.email) ? null : contact.email,
  };
}

/**
 * Stores a recipient for each contact with an address that `recipients` lack, and returns all of
 * the alert's recipients. A stored address never changes, because it may be owed an all-clear.
 */
export async function addRecipients(
  transaction: Database,
  alert: AlertRow,
  contacts: ListedContact[],
  recipients: RecipientRow[] = [],
): Promise<RecipientRow[]> {
  const values = contacts
    .map(contact => ({ ...contact, ...selectNewAddresses(contact, recipients) }))
    .filter(({ phone, email }) => phone !== null || email !== null)
    .map(({ id, name, phone, email }, index) => ({
      alertId: alert.id,
      contactId: id,
      firstRecipientId: recipients.find(({ contactId }) => contactId === id)?.id,
      sortOrder: recipients.length + index,
      name,
      phone,
      email,
      linkToken: createRandomToken(),
      isAllClearOwed: alert.reason !== 'test',
    }));
  if (values.length === 0) {
    return recipients;
  }
  const rows = await transaction.insertInto('recipients').values(values).returningAll().execute();
  return [...recipients, ...rows];
}
