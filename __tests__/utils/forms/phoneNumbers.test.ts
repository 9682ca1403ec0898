import { describeTypedPhone, suggestCallingCode } from '../../../src/utils/forms/phoneNumbers';

it.each([
  ['07700 900456', 'GB', 'Saved as +44 7700 900456'],
  ['+44 7700 900456', 'GB', null],
  ['07700', 'GB', null],
  ['07700 9004566', 'GB', 'Check for a missing or extra digit.'],
  ['(202) 555-012', 'US', 'Check for a missing or extra digit.'],
])('describes "%s" typed in %s as %j', (text, countryCode, expectedDescription) => {
  expect(describeTypedPhone(text, countryCode)).toBe(expectedDescription);
});

it.each([
  ['06 12 34 56 78', 'FR', 'For a number in France, start with +33.'],
  ['+33 6 12 34 56 78', 'FR', null],
  ['07700 900456', 'FR', null],
  ['07700 900456', 'GB', null],
  ['07700 900456', null, null],
])(
  'for "%s" typed by a British user in %s, suggests %j',
  (text, visitedCountryCode, expectedSuggestion) => {
    expect(suggestCallingCode(text, 'GB', visitedCountryCode)).toBe(expectedSuggestion);
  },
);
