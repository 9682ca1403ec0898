import type { Database } from '../db/database.js';
import { runWithUserLock } from '../users/lock-user.js';
import { getContactResponse } from './contact-responses.js';

/** Deletes the contact and revokes their links to all of the user's alerts. */
export function deleteContact(db: Database, userId: string, contactId: string): Promise<void> {
  return runWithUserLock(db, userId, async transaction => {
    const { id } = await getContactResponse(transaction, userId, contactId);
    await transaction
      .updateTable('recipients')
      .set({ linkToken: null })
      .where('contactId', '=', id)
      .execute();
    await transaction.deleteFrom('contacts').where('id', '=', id).execute();
  });
}
