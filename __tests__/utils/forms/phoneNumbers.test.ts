import { describeTypedPhone } from '../../../src/utils/forms/phoneNumbers';

it.each([
  ['07700 900456', 'GB', 'Saved as +44 7700 900456'],
  ['+44 7700 900456', 'GB', null],
  ['07700', 'GB', null],
  ['07700 9004566', 'GB', 'Check for a missing or extra digit.'],
  ['(202) 555-012', 'US', 'Check for a missing or extra digit.'],
])('describes "%s" typed in %s as %j', (text, countryCode, expectedDescription) => {
  expect(describeTypedPhone(text, countryCode)).toBe(expectedDescription);
});
