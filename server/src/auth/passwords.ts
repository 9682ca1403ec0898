import { availableParallelism } from 'node:os';
import bcrypt from 'bcrypt';
import pLimit from 'p-limit';
import type { Pool } from 'pg';
import { consumeRateLimit, resetRateLimit, type RateLimit } from '../http/rate-limits.js';
import { MAX_PASSWORD_BYTES } from './schemas.js';

const BCRYPT_COST = 12;

/**
 * bcrypt runs on libuv's four threads, which also resolve the SMTP server's name. This cap keeps
 * threads and at least one core free for alerts during a burst of sign-ins.
 */
const runInBcryptQueue = pLimit(availableParallelism() > 2 ? 2 : 1);

interface SecretAttempt {
  /** A password or a reset code. */
  secret: string;
  /** Undefined if there is nothing to match, as for an unknown account. */
  hash: string | undefined;
  failureLimit: RateLimit;
  limitSubject: string;
}

export function hashPassword(password: string): Promise<string> {
  return runInBcryptQueue(() => bcrypt.hash(password, BCRYPT_COST));
}

async function compareSecret(secret: string, hash: string | undefined): Promise<boolean> {
  if (hash === undefined) {
    // Takes as long as a comparison, so that the timing does not reveal an unknown account.
    await bcrypt.hash(secret, BCRYPT_COST);
    return false;
  }
  return (await bcrypt.compare(secret, hash)) && Buffer.byteLength(secret) <= MAX_PASSWORD_BYTES;
}

/**
 * Returns whether `secret` matches `hash`, or throws a 429 after too many failures. The attempt is
 * counted before the comparison, so concurrent guesses can't exceed the limit, and inside the
 * queue, so correct attempts that are still waiting don't use it up.
 */
export function verifySecret(pool: Pool, attempt: SecretAttempt): Promise<boolean> {
  const { secret, hash, failureLimit, limitSubject } = attempt;
  return runInBcryptQueue(async () => {
    await consumeRateLimit(pool, failureLimit, limitSubject);
    const isMatch = await compareSecret(secret, hash);
    if (isMatch) {
      await resetRateLimit(pool, failureLimit, limitSubject);
    }
    return isMatch;
  });
}
