import { secondsInMinute } from 'date-fns/constants';
import type { Context } from '../context.js';
import { ApiError } from '../http/api-error.js';
import type { RateLimit } from '../http/rate-limits.js';
import { createSession } from '../http/sessions.js';
import { findUserByEmail, type UserRow } from '../users/get-user.js';
import { runWithUserLock } from '../users/lock-user.js';
import { serializeUser } from '../users/profile.js';
import { getAccountSubject, getClientSubject } from './limit-subjects.js';
import { verifySecret } from './passwords.js';
import type { Session, SignInInput } from './schemas.js';

/** Applies per account and IP address, so that an attacker elsewhere can't lock the user out. */
const FAILED_SIGN_IN_LIMIT: RateLimit = {
  name: 'failed-sign-in',
  maxCount: 10,
  durationSec: 15 * secondsInMinute,
  message: 'Too many wrong passwords.',
};

function createCredentialsError(): ApiError {
  return new ApiError(401, 'invalid_credentials', 'That email address and password don’t match.');
}

/** Returns the user with these credentials, or throws a 401. */
export async function authenticateUser(
  { db, pool }: Context,
  { email, password }: SignInInput,
  ipAddress: string | undefined,
): Promise<UserRow> {
  const user = await findUserByEmail(db, email);
  const isMatch = await verifySecret(pool, {
    secret: password,
    hash: user?.passwordHash,
    failureLimit: FAILED_SIGN_IN_LIMIT,
    limitSubject: `${getAccountSubject(email, user)}:${getClientSubject(ipAddress)}`,
  });
  if (user === undefined || !isMatch) {
    throw createCredentialsError();
  }
  return user;
}

export async function signIn(
  context: Context,
  input: SignInInput,
  ipAddress: string | undefined,
): Promise<Session> {
  const { id, passwordHash } = await authenticateUser(context, input, ipAddress);
  return runWithUserLock(context.db, id, async transaction => {
    const user = await findUserByEmail(transaction, input.email);
    // A password that was replaced during the comparison must not yield a token.
    if (user?.passwordHash !== passwordHash) {
      throw createCredentialsError();
    }
    return { token: await createSession(transaction, id), user: serializeUser(user) };
  });
}
