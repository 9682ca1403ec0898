import { secondsInMinute } from 'date-fns/constants';
import { verifySecret } from '../auth/passwords.js';
import type { Context } from '../context.js';
import { ApiError } from '../http/api-error.js';
import type { RateLimit } from '../http/rate-limits.js';
import { getUser } from '../users/get-user.js';

/** Applies per account, because whoever holds the phone can change its IP address. */
const WRONG_PASSWORD_LIMIT: RateLimit = {
  name: 'wrong-password',
  maxCount: 10,
  durationSec: 15 * secondsInMinute,
  message: 'Too many wrong passwords.',
};

export function createWrongPasswordError(): ApiError {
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
