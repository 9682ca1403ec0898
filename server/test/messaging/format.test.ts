import { expect, it } from 'vitest';
import {
  formatDateTime,
  formatDistance,
  formatDuration,
  formatMapUrl,
  formatShortName,
} from '../../src/messaging/format.js';

it.each([
  [48.1372, 11.5756, '48.1372%2C11.5756'],
  [51.5007, -0.1246, '51.5007%2C-0.1246'],
  [51.477928123, -0.0000001, '51.47793%2C0'],
])('links the position %d, %d as %s', (lat, lng, expected) => {
  expect(formatMapUrl({ lat, lng })).toBe(`https://maps.google.com/?q=${expected}`);
});

it.each([
  ['Europe/London', '00:05 BST on 2 July'],
  ['UTC', '23:05 UTC on 1 July'],
  ['Asia/Kolkata', '04:35 GMT+5:30 on 2 July'],
])('gives a time in %s as %s', (timeZone, expected) => {
  expect(formatDateTime(new Date('2027-07-01T23:05:00Z'), timeZone)).toBe(expected);
});

it.each([
  [-500, '0 seconds'],
  [59_999, '59 seconds'],
  [60_000, '1 minute'],
  [7_199_999, '119 minutes'],
  [7_200_000, '2 hours'],
  [172_800_000, '2 days'],
])('gives %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

it.each([
  [0, '1 m'],
  [999.6, '1 km'],
  [1540, '1.5 km'],
])('gives %d metres as %s', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});

it.each([
  ['Maya Lindqvist', 'Maya'],
  ['Dr Lindqvist', 'Dr Lindqvist'],
  ['Aunt May', 'Aunt May'],
  ['M. Lindqvist', 'M. Lindqvist'],
  [null, 'maya@example.com'],
])('shortens the name %s to %s', (name, expected) => {
  expect(formatShortName({ name, email: 'maya@example.com' })).toBe(expected);
});
