import { randomBytes } from 'node:crypto';

const TOKEN_BYTE_COUNT = 16;

/** Returns 128 random bits as hexadecimal, so that a link never ends in punctuation. */
export function createRandomToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('hex');
}
