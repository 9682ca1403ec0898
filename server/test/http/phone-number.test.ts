import { expect, it } from 'vitest';
import { parsePhoneField } from '../../src/http/phone-number.js';

it.each([
  '07700 900123',
  '(07700) 900-123',
  '07700.900.123',
  '07700\u00A0900\u2011123',
  '+44 (0)7700 900123',
  '0044 7700 900123',
  '447700900123',
  "'+447700900123",
  '"07700 900123",',
  'tel:+44-7700-900123',
  '\u202A+44 7700 900123\u202C',
  '٠٧٧٠٠٩٠٠١٢٣',
  '०७७००९००१२३',
  '＋４４７７００９００１２３',
])('reads %j in GB as +447700900123', input => {
  expect(parsePhoneField(input, 'GB')).toBe('+447700900123');
});

it.each([
  ['(202) 555-0123', 'US', '+12025550123'],
  ['011 44 7700 900123', 'US', '+447700900123'],
  ['0044 7700 900123', 'US', '+447700900123'],
  ['0011 44 7700 900123', 'AU', '+447700900123'],
  ['030/123 45678', 'DE', '+493012345678'],
  ['02 1234 5678', 'IT', '+390212345678'],
  ['0044 7700 900123', null, '+447700900123'],
  ['+44 7700 900123', 'AQ', '+447700900123'],
])('reads %j in %s as %s', (input, countryCode, expected) => {
  expect(parsePhoneField(input, countryCode)).toBe(expected);
});

it.each(['+29051234', '+491234567890123', '+99912345678'])('accepts %s by its length', input => {
  expect(parsePhoneField(input, 'GB')).toBe(input);
});

it.each(['', '  ', null])('reads %j as no number', input => {
  expect(parsePhoneField(input, 'GB')).toBeNull();
});

it.each(['+2905123', '+4912345678901234', '999'])('refuses %s for its length', input => {
  expect(() => parsePhoneField(input, 'GB')).toThrow('Enter a phone number with 8 to 15 digits.');
});

it.each(['07700 900123 ext 4', 'call me', '07700 900123, 07700 900124', '07700 900123/4'])(
  'refuses %j',
  input => {
    expect(() => parsePhoneField(input, 'GB')).toThrow(
      'Enter one phone number, without letters or an extension.',
    );
  },
);

it('asks for the calling code when the user has no country', () => {
  expect(() => parsePhoneField('07700 900123', null)).toThrow(
    'Start the number with its country code, like +44.',
  );
});
