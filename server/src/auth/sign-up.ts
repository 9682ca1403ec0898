import { secondsInHour } from 'date-fns/constants';
import pg from 'pg';
import type { Context } from '../context.js';
import { ApiError } from '../http/api-error.js';
import { consumeRateLimit, type RateLimit } from '../http/rate-limits.js';
import { createSession } from '../http/sessions.js';
import { findUserByEmail } from '../users/get-user.js';
import { insertUser } from '../users/insert-user.js';
import { serializeUser } from '../users/profile.js';
import { getClientSubject } from './limit-subjects.js';
import { hashPassword } from './passwords.js';
import type { Session, SignUpInput } from './schemas.js';

const SIGN_UP_LIMIT: RateLimit = {
  name: 'sign-up',
  maxCount: 100,
  durationSec: secondsInHour,
  message: 'Too many accounts have been created from this network.',
};

function createEmailTakenError(): ApiError {
  const message = 'That email address already has an account. Sign in instead.';
  return new ApiError(409, 'email_taken', message, { email: message });
}

export async function signUp(
  { db, pool }: Context,
  { password, ...profile }: SignUpInput,
  ipAddress: string | undefined,
): Promise<Session> {
  await consumeRateLimit(pool, SIGN_UP_LIMIT, getClientSubject(ipAddress));
  if ((await findUserByEmail(db, profile.email)) !== undefined) {
    throw createEmailTakenError();
  }
  const passwordHash = await hashPassword(password);
  try {
    return await db.transaction().execute(async transaction => {
      const user = await insertUser(transaction, { ...profile, passwordHash });
      return { token: await createSession(transaction, user.id), user: serializeUser(user) };
    });
  } catch (error) {
    // A concurrent request can take the address while the password is being hashed.
    const isEmailTaken =
      error instanceof pg.DatabaseError && error.constraint === 'users_email_key';
    throw isEmailTaken ? createEmailTakenError() : error;
  }
}
