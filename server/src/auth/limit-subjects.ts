import ipaddr from 'ipaddr.js';
import { computeSha256 } from '../http/sha256.js';

/** An IPv6 client can use any address of its /64 network, which is four 16-bit parts. */
const IPV6_NETWORK_PART_COUNT = 4;

/** An unknown address is limited like an account, so that a 429 does not reveal which it is. */
export function getAccountSubject(email: string, user: { id: string } | undefined): string {
  return user?.id ?? computeSha256(email);
}

function getClientNetwork(ipAddress: string): string {
  const address = ipaddr.process(ipAddress);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, IPV6_NETWORK_PART_COUNT).join(':')
    : address.toString();
}

/** `ipAddress` is undefined once the client has disconnected, and a proxy can report any text. */
export function getClientSubject(ipAddress = ''): string {
  return computeSha256(ipaddr.isValid(ipAddress) ? getClientNetwork(ipAddress) : ipAddress);
}
