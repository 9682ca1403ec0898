import { createMapUrl } from '../../../src/utils/location';
import { composeSosText } from '../../../src/utils/alerts/smsText';
import { START_TIME } from '../../support/fixtures';

const INPUT = { userName: 'Maya', triggeredAtMs: Date.parse(START_TIME), message: '', note: '' };

it.each([
  [{ lat: 48.1372, lng: 11.5756 }, 'https://maps.google.com/?q=48.1372%2C11.5756'],
  [{ lat: 51.5007, lng: -0.1246 }, 'https://maps.google.com/?q=51.5007%2C-0.1246'],
  [{ lat: 51.47781234, lng: 0.0000001 }, 'https://maps.google.com/?q=51.47781%2C0'],
])('links %j as %s', (coordinates, expectedUrl) => {
  expect(createMapUrl(coordinates)).toBe(expectedUrl);
});

it('says that the location is unavailable without a fix', () => {
  expect(composeSosText({ ...INPUT, fix: null })).toBe(
    'SOS from Maya at 21:00.\n(location unavailable)',
  );
});

it('gives the age of an old fix', () => {
  const fix = { lat: 1, lng: 2, accuracyM: 8, timestampMs: Date.parse('2027-01-15T18:00:00Z') };

  expect(composeSosText({ ...INPUT, fix })).toContain('Location (approximate, 3 hours old)');
});
