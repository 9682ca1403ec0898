import { secondsInDay } from 'date-fns/constants';
import type { Context } from '../context.js';
import type { Database } from '../db/database.js';
import { ApiError } from '../http/api-error.js';
import type { RateLimit } from '../http/rate-limits.js';
import { createSession, revokeAllSessions } from '../http/sessions.js';
import { findUserByEmail } from '../users/get-user.js';
import { runWithUserLock } from '../users/lock-user.js';
import { serializeUser } from '../users/profile.js';
import { getAccountSubject } from './limit-subjects.js';
import { hashPassword, verifySecret } from './passwords.js';
import { replacePassword } from './replace-password.js';
import type { ResetConfirmation, Session } from './schemas.js';

const WRONG_CODE_LIMIT: RateLimit = {
  name: 'wrong-reset-code',
  maxCount: 10,
  durationSec: secondsInDay,
  message: 'Too many wrong codes.',
};

function createInvalidCodeError(): ApiError {
  const message = 'That code is wrong or has expired. Use the latest one, or ask for a new one.';
  return new ApiError(400, 'invalid_code', message, { code: message });
}

async function findValidCodeHash(db: Database, email: string): Promise<string | undefined> {
  const reset = await db
    .selectFrom('passwordResets')
    .innerJoin('users', 'users.id', 'passwordResets.userId')
    .select('codeHash')
    .where('email', '=', email)
    .where('expiresAt', '>', new Date())
    .executeTakeFirst();
  return reset?.codeHash;
}

export async function confirmReset(
  { db, pool }: Context,
  { email, code, password }: ResetConfirmation,
): Promise<Session> {
  const user = await findUserByEmail(db, email);
  const codeHash = await findValidCodeHash(db, email);
  const isMatch = await verifySecret(pool, {
    secret: code,
    hash: codeHash,
    failureLimit: WRONG_CODE_LIMIT,
    limitSubject: getAccountSubject(email, user),
  });
  if (user === undefined || !isMatch) {
    throw createInvalidCodeError();
  }

  const passwordHash = await hashPassword(password);
  return runWithUserLock(db, user.id, async transaction => {
    // A concurrent request can use the code during the comparison.
    if ((await findValidCodeHash(transaction, email)) !== codeHash) {
      throw createInvalidCodeError();
    }
    await replacePassword(transaction, user.id, passwordHash);
    await revokeAllSessions(transaction, user.id);
    return { token: await createSession(transaction, user.id), user: serializeUser(user) };
  });
}
