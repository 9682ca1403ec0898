import { expect, it } from 'vitest';
import { getClientSubject } from '../../src/auth/limit-subjects.js';

it.each([
  ['2001:db8:0:1::1', '2001:DB8:0:1:a:b:c:d'],
  ['203.0.113.7', '::ffff:203.0.113.7'],
])('counts %s and %s as one client', (firstAddress, secondAddress) => {
  expect(getClientSubject(firstAddress)).toBe(getClientSubject(secondAddress));
});

it.each([
  ['2001:db8:0:1::1', '2001:db8:0:2::1'],
  ['203.0.113.7', '203.0.113.8'],
  ['::ffff:203.0.113.7', '::ffff:203.0.113.8'],
])('counts %s and %s as two clients', (firstAddress, secondAddress) => {
  expect(getClientSubject(firstAddress)).not.toBe(getClientSubject(secondAddress));
});

it.each([undefined, 'unknown'])('returns a hash for the invalid address %s', ipAddress => {
  expect(getClientSubject(ipAddress)).toMatch(/^[0-9a-f]{64}$/);
});
