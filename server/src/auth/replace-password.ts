import type { Database } from '../db/database.js';

/** Stores `passwordHash` and revokes the user's reset code. The caller revokes the sessions. */
export async function replacePassword(
  transaction: Database,
  userId: string,
  passwordHash: string,
): Promise<void> {
  await transaction.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  await transaction.deleteFrom('passwordResets').where('userId', '=', userId).execute();
}
