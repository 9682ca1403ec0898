import type { Database } from '../db/database.js';
import { getUser } from '../users/get-user.js';
import { runWithUserLock } from '../users/lock-user.js';
import { applyContactUpdate } from './contact-fields.js';
import { registerAddresses } from './register-addresses.js';
import type { Contact, ContactUpdate } from './schemas.js';
import { getSerializedContact } from './serialized-contacts.js';

export function updateContact(
  db: Database,
  userId: string,
  contactId: string,
  update: ContactUpdate,
): Promise<Contact> {
  return runWithUserLock(db, userId, async transaction => {
    const current = await getSerializedContact(transaction, userId, contactId);
    const { countryCode } = await getUser(transaction, userId);
    const fields = applyContactUpdate(current, update, countryCode);
    await registerAddresses(transaction, userId, fields);
    await transaction.updateTable('contacts').set(fields).where('id', '=', contactId).execute();
    return getSerializedContact(transaction, userId, contactId);
  });
}
