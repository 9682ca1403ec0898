import type { Database } from '../db/database.js';
import { ApiError } from '../http/api-error.js';
import { getUser } from '../users/get-user.js';
import { runWithUserLock } from '../users/lock-user.js';
import { applyContactUpdate, EMPTY_CONTACT_FIELDS } from './contact-fields.js';
import { listContacts } from './list-contacts.js';
import { registerAddresses } from './register-addresses.js';
import type { Contact, ContactInput } from './schemas.js';
import { getSerializedContact } from './serialized-contacts.js';

const MAX_CONTACT_COUNT = 20;

export function addContact(db: Database, userId: string, input: ContactInput): Promise<Contact> {
  return runWithUserLock(db, userId, async transaction => {
    const contacts = await listContacts(transaction, userId);
    if (contacts.length >= MAX_CONTACT_COUNT) {
      throw new ApiError(
        409,
        'contact_limit',
        `You can have up to ${MAX_CONTACT_COUNT} contacts. Delete one to add another.`,
      );
    }
    const { countryCode } = await getUser(transaction, userId);
    const fields = applyContactUpdate(EMPTY_CONTACT_FIELDS, input, countryCode);
    await registerAddresses(transaction, userId, fields);

    const sortOrder = (contacts.at(-1)?.sortOrder ?? -1) + 1;
    const { id } = await transaction
      .insertInto('contacts')
      .values({ ...fields, userId, sortOrder, createdAt: new Date() })
      .returning('id')
      .executeTakeFirstOrThrow();
    return getSerializedContact(transaction, userId, id);
  });
}
