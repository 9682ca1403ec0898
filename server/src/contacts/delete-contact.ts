import type { Database } from '../db/database.js';
import { runWithUserLock } from '../users/lock-user.js';
import { getSerializedContact } from './serialized-contacts.js';

/** Deletes the contact and revokes their links to all of the user's alerts. */
export function deleteContact(db: Database, userId: string, contactId: string): Promise<void> {
  return runWithUserLock(db, userId, async transaction => {
    const { id } = await getSerializedContact(transaction, userId, contactId);
    await transaction
      .updateTable('recipients')
      .set({ linkToken: null })
      .where('contactId', '=', id)
      .execute();
    await transaction.deleteFrom('contacts').where('id', '=', id).execute();
  });
}
