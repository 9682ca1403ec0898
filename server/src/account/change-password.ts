import { secondsInMinute } from 'date-fns/constants';
import { hashPassword, verifySecret } from '../auth/passwords.js';
import { replacePassword } from '../auth/replace-password.js';
import type { Context } from '../context.js';
import { ApiError } from '../http/api-error.js';
import type { RateLimit } from '../http/rate-limits.js';
import { revokeOtherSessions, type AuthenticatedSession } from '../http/sessions.js';
import { findUser, getUser } from '../users/get-user.js';
import { runWithUserLock } from '../users/lock-user.js';
import type { PasswordChange } from './schemas.js';

/** Applies per account, because whoever holds the phone can change its IP address. */
const WRONG_PASSWORD_LIMIT: RateLimit = {
  name: 'wrong-password',
  maxCount: 10,
  durationSec: 15 * secondsInMinute,
  message: 'Too many wrong passwords.',
};

function createWrongPasswordError(): ApiError {
  const message = 'That password isn’t right.';
  return new ApiError(403, 'wrong_password', message, { password: message });
}

/** Returns the hash that `password` matches, or throws a 403. */
export async function requirePassword(
  { db, pool }: Context,
  userId: string,
  password: string,
): Promise<string> {
  const { passwordHash } = await getUser(db, userId);
  const isMatch = await verifySecret(pool, {
    secret: password,
    hash: passwordHash,
    failureLimit: WRONG_PASSWORD_LIMIT,
    limitSubject: userId,
  });
  if (!isMatch) {
    throw createWrongPasswordError();
  }
  return passwordHash;
}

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
