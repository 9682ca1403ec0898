import { sql } from 'kysely';
import type { Database } from '../db/database.js';
import { createNotFoundError } from '../http/api-error.js';
import { runWithUserLock } from '../users/lock-user.js';
import { listContacts } from './list-contacts.js';

/** A contact missing from `contactIds`, such as one added on another phone, moves to the end. */
export function reorderContacts(db: Database, userId: string, contactIds: string[]): Promise<void> {
  return runWithUserLock(db, userId, async transaction => {
    const currentIds = (await listContacts(transaction, userId)).map(contact => contact.id);
    if (contactIds.some(id => !currentIds.includes(id))) {
      throw createNotFoundError('contact');
    }
    const orderedIds = [...new Set([...contactIds, ...currentIds])];
    await transaction
      .updateTable('contacts')
      .set({ sortOrder: sql`array_position(${orderedIds}::uuid[], id) - 1` })
      .where('userId', '=', userId)
      .execute();
  });
}
