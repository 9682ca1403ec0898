import { hashPassword } from '../auth/passwords.js';
import { replacePassword } from '../auth/replace-password.js';
import type { Context } from '../context.js';
import { revokeOtherSessions, type AuthenticatedSession } from '../http/sessions.js';
import { findUser } from '../users/get-user.js';
import { runWithUserLock } from '../users/lock-user.js';
import { createWrongPasswordError, requirePassword } from './require-password.js';
import type { PasswordChange } from './schemas.js';

export async function changePassword(
  context: Context,
  session: AuthenticatedSession,
  { password, newPassword }: PasswordChange,
): Promise<void> {
  const { userId } = session;
  const verifiedHash = await requirePassword(context, userId, password);
  const newHash = await hashPassword(newPassword);
  await runWithUserLock(context.db, userId, async transaction => {
    // A password that was replaced during the comparison must not undo that replacement.
    if ((await findUser(transaction, userId))?.passwordHash !== verifiedHash) {
      throw createWrongPasswordError();
    }
    await replacePassword(transaction, userId, newHash);
    await revokeOtherSessions(transaction, session);
  });
}
