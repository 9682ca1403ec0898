import type { Database } from '../db/database.js';
import { ApiError } from '../http/api-error.js';

export async function assertHasContact(db: Database, userId: string): Promise<void> {
  const contact = await db
    .selectFrom('contacts')
    .select('id')
    .where('userId', '=', userId)
    .limit(1)
    .executeTakeFirst();
  if (contact === undefined) {
    throw new ApiError(409, 'no_contacts', 'Add a contact first');
  }
}
