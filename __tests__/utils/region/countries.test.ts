import { getTimeZoneCountryCode, searchCountries } from '../../../src/utils/region/countries';

it.each([
  ['germ', 'DE'],
  [' FRANCE ', 'FR'],
  ['gb', 'GB'],
  ['U.K.', 'GB'],
  ['usa', 'US'],
  ['united states', 'US'],
  ['reunion', 'RE'],
  ['zealand', 'NZ'],
  ['niger', 'NE'],
])('finds "%s" as %s first', (query, expectedCode) => {
  expect(searchCountries(query)[0]?.code).toBe(expectedCode);
});

it.each(['', '  ', 'atlantis'])('finds no country for "%s"', query => {
  expect(searchCountries(query)).toEqual([]);
});

it.each([
  ['Europe/Paris', 'FR'],
  ['Europe/Oslo', 'NO'],
  ['Africa/Accra', 'GH'],
  ['Asia/Calcutta', 'IN'],
  ['UTC', null],
  ['GMT+01:00', null],
])('maps the time zone %s to %s', (timeZone, expectedCode) => {
  expect(getTimeZoneCountryCode(timeZone)).toBe(expectedCode);
});
