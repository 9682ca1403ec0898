import type { Database } from '../db/database.js';
import { createNotFoundError } from '../http/api-error.js';
import { listContacts } from './list-contacts.js';
import type { Contact } from './schemas.js';

export async function listSerializedContacts(db: Database, userId: string): Promise<Contact[]> {
  const contacts = await listContacts(db, userId);
  return contacts.map((contact, index) => ({
    id: contact.id,
    name: contact.name,
    phone: contact.phone,
    email: contact.email,
    useSms: contact.useSms,
    useCall: contact.useCall,
    useEmail: contact.useEmail,
    receivesCheckIn: contact.receivesCheckIn,
    order: index,
    optedOutChannels: contact.optedOutChannels,
    failedChannels: contact.failedChannels,
    createdAt: contact.createdAt.toISOString(),
  }));
}

/** Throws a 404 unless the contact belongs to the user. */
export async function getSerializedContact(
  db: Database,
  userId: string,
  contactId: string,
): Promise<Contact> {
  const contacts = await listSerializedContacts(db, userId);
  const contact = contacts.find(({ id }) => id === contactId);
  if (contact === undefined) {
    throw createNotFoundError('contact');
  }
  return contact;
}
