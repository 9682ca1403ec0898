import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { createFieldError } from './api-error.js';
import { normalizeTypedNumber } from './typed-text.js';

const E164_PATTERN = /^\+[1-9]\d{7,14}$/;
const MIN_WHOLE_NUMBER_LENGTH = 10;

/** A slash may follow an area code. After a whole number it starts a second: `07700 900123/4`. */
function hasSecondNumber(text: string): boolean {
  const [beforeSlash = '', afterSlash] = text.split('/').map(normalizeTypedNumber);
  return Boolean(afterSlash) && beforeSlash.replace('+', '').length >= MIN_WHOLE_NUMBER_LENGTH;
}

/**
 * Returns `text` as E.164, reading a national number in `countryCode`, or null if `text` is blank.
 * Throws a 400 for the field `phone` if it is not a phone number.
 */
export function parsePhoneField(text: string | null, countryCode: string | null): string | null {
  const number = normalizeTypedNumber(text ?? '').replace(/^(tel:|['"])|['",;]+$/gi, '');
  if (number === '') {
    return null;
  }
  if (!/^\+?\d+$/.test(number) || hasSecondNumber(text ?? '')) {
    throw createFieldError('phone', 'Enter one phone number, without letters or an extension.');
  }
  const country = countryCode !== null && isSupportedCountry(countryCode) ? countryCode : undefined;
  const parsed = parsePhoneNumberFromString(number, country);
  // People write 00 for + also where the international prefix is another one, as in the US.
  if (number.startsWith('00') && !parsed?.isPossible()) {
    return parsePhoneField(number.replace('00', '+'), countryCode);
  }
  if (country === undefined && !number.startsWith('+')) {
    throw createFieldError('phone', 'Start the number with its country code, like +44.');
  }
  // Only the length decides validity, so a calling code that the library lacks is accepted.
  const phone = parsed?.number ?? number;
  if (!E164_PATTERN.test(phone)) {
    throw createFieldError('phone', 'Enter a phone number with 8 to 15 digits.');
  }
  return phone;
}
