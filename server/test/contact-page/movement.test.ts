import { expect, it } from 'vitest';
import { describeMovement } from '../../src/contact-page/movement.js';

const INITIAL = {
  lat: 60,
  lng: 10,
  accuracyM: 10,
  capturedAt: '2027-01-15T21:00:00.000Z',
  isApproximate: false,
  batteryPercent: null,
};
const LATEST = { ...INITIAL, capturedAt: '2027-01-15T21:05:00.000Z' };

it.each([
  [60.001, 10, '111 m north'],
  [60, 10.002, '111 m east'],
  [59.98, 10, '2.2 km south'],
  [59.999, 9.998, '157 m south-west'],
  [60.001, 9.998, '157 m north-west'],
])('describes a move to %d, %d as %s', (lat, lng, expected) => {
  expect(describeMovement(INITIAL, { ...LATEST, lat, lng })).toBe(
    `Moved ${expected} since the alert`,
  );
});

it('measures the short way across the antimeridian', () => {
  const movement = describeMovement({ ...INITIAL, lng: 179.999 }, { ...LATEST, lng: -179.999 });

  expect(movement).toBe('Moved 111 m east since the alert');
});

it('does not report a difference within the accuracy of the fixes as a move', () => {
  expect(describeMovement(INITIAL, { ...LATEST, lat: 60.0001 })).toBe('Near where the alert began');
});

it('says nothing until a second fix arrives', () => {
  expect(describeMovement(INITIAL, INITIAL)).toBeNull();
});

it('says nothing when the first fix was approximate', () => {
  expect(describeMovement({ ...INITIAL, isApproximate: true }, { ...LATEST, lat: 61 })).toBeNull();
});
