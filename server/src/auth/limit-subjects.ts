import { computeSha256 } from '../http/sha256.js';

/** An unknown address is limited like an account, so that a 429 does not reveal which it is. */
export function getAccountSubject(email: string, user: { id: string } | undefined): string {
  return user?.id ?? computeSha256(email);
}

/** `ipAddress` is undefined once the client has disconnected. */
export function getClientSubject(ipAddress: string | undefined): string {
  return computeSha256(ipAddress ?? '');
}
