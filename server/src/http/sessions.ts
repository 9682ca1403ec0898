import type { Request } from 'express';
import type { Database } from '../db/database.js';
import { createRandomToken } from '../db/random-token.js';
import { ApiError } from './api-error.js';
import { computeSha256 } from './sha256.js';

export interface AuthenticatedSession {
  userId: string;
  tokenHash: string;
}

/** Returns a new bearer token. It has no expiry, so that an SOS never meets a sign-in screen. */
export async function createSession(db: Database, userId: string): Promise<string> {
  const token = createRandomToken();
  await db
    .insertInto('sessions')
    .values({ tokenHash: computeSha256(token), userId, createdAt: new Date() })
    .execute();
  return token;
}

/** Returns the session of the request's bearer token, or throws a 401. */
export async function requireSession(
  db: Database,
  request: Request,
): Promise<AuthenticatedSession> {
  const token = request.get('Authorization')?.replace(/^Bearer /i, '') ?? '';
  const session = await db
    .selectFrom('sessions')
    .select(['userId', 'tokenHash'])
    .where('tokenHash', '=', computeSha256(token))
    .executeTakeFirst();
  if (session === undefined) {
    throw new ApiError(401, 'unauthenticated', 'Sign in again to continue.');
  }
  return session;
}

export async function revokeSession(db: Database, session: AuthenticatedSession): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', session.tokenHash).execute();
}

export async function revokeOtherSessions(
  db: Database,
  { userId, tokenHash }: AuthenticatedSession,
): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('tokenHash', '!=', tokenHash)
    .execute();
}

export async function revokeAllSessions(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
}
