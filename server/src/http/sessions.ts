import { createHash } from 'node:crypto';
import type { Request } from 'express';
import type { Database } from '../db/database.js';
import { createRandomToken } from '../db/random-token.js';
import { ApiError } from './api-error.js';

export interface AuthenticatedSession {
  userId: string;
  tokenHash: string;
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** Returns a new bearer token. It has no expiry, so that an SOS never meets a sign-in screen. */
export async function createSession(db: Database, userId: string): Promise<string> {
  const token = createRandomToken();
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, createdAt: new Date() })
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
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirst();
  if (session === undefined) {
    throw new ApiError(401, 'unauthenticated', 'Sign in again to continue.');
  }
  return session;
}
