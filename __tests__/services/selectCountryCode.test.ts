import { selectCountryCode } from '../../src/services/device/selectCountryCode';

it('returns the first code in upper case', () => {
  expect(selectCountryCode(['de', 'GB'])).toBe('DE');
});

it('skips a source that has no country', () => {
  expect(selectCountryCode(['', 'GB'])).toBe('GB');
});

it.each(['', '419', 'UN', '--'])('returns null for the code %p', code => {
  expect(selectCountryCode([code])).toBeNull();
});
