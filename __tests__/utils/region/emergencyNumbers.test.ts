import { getEmergencyNumber } from '../../../src/utils/region/emergencyNumbers';

it.each([
  ['GB', '999'],
  ['US', '911'],
  ['AU', '000'],
  ['DE', '112'],
])('returns the general number of %s', (countryCode, expected) => {
  expect(getEmergencyNumber(countryCode)).toBe(expected);
});

it.each([
  ['JP', '110'],
  ['BR', '190'],
])('returns the police number of %s, which has no general one', (countryCode, expected) => {
  expect(getEmergencyNumber(countryCode)).toBe(expected);
});

it.each([null, '', 'ZZ'])('returns 112 for the unknown country %j', countryCode => {
  expect(getEmergencyNumber(countryCode)).toBe('112');
});
