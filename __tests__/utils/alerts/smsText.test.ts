import { composeSosText } from '../../../src/utils/alerts/smsText';
import { START_TIME } from '../../support/fixtures';

const INPUT = { userName: 'Maya', triggeredAtMs: Date.parse(START_TIME), message: '', note: '' };

it('says that the location is unavailable without a fix', () => {
  expect(composeSosText({ ...INPUT, fix: null })).toBe(
    'SOS from Maya at 21:00.\n(location unavailable)',
  );
});

it('gives the age of an old fix', () => {
  const fix = { lat: 1, lng: 2, accuracyM: 8, timestampMs: Date.parse('2027-01-15T18:00:00Z') };

  expect(composeSosText({ ...INPUT, fix })).toContain('Location (approximate, 3 hours old)');
});
