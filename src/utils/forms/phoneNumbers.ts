import {
  getCountryCallingCode,
  isPossiblePhoneNumber,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';
import { getCountryName } from '../region/countries';
import { normalizeTypedNumber } from './typedText';

const E164_PATTERN = /^\+[1-9]\d{7,14}$/;
const MIN_WHOLE_NUMBER_LENGTH = 10;

interface ParsedPhone {
  /** E.164. Null when the text is blank or invalid. */
  phone: string | null;
  errorMessage?: string;
}

/** A slash may follow an area code. After a whole number it starts a second: `07700 900123/4`. */
function hasSecondNumber(text: string): boolean {
  const [beforeSlash = '', afterSlash] = text.split('/').map(normalizeTypedNumber);
  return Boolean(afterSlash) && beforeSlash.replace('+', '').length >= MIN_WHOLE_NUMBER_LENGTH;
}

/** Reads `text` as the server does: a national number belongs to `countryCode`. */
export function parsePhone(text: string, countryCode: string | null): ParsedPhone {
  const number = normalizeTypedNumber(text).replace(/^(tel:|['"])|['",;]+$/gi, '');
  if (number === '') {
    return { phone: null };
  }
  if (!/^\+?\d+$/.test(number) || hasSecondNumber(text)) {
    return {
      phone: null,
      errorMessage: 'Enter one phone number, without letters or an extension.',
    };
  }
  const country = countryCode !== null && isSupportedCountry(countryCode) ? countryCode : undefined;
  const parsed = parsePhoneNumberFromString(number, country);
  // People write 00 for + also where the international prefix is another one, as in the US.
  if (number.startsWith('00') && !parsed?.isPossible()) {
    return parsePhone(number.replace('00', '+'), countryCode);
  }
  if (country === undefined && !number.startsWith('+')) {
    return { phone: null, errorMessage: 'Start the number with its country code, like +44.' };
  }
  // Only the length decides validity, so a calling code that the library lacks is accepted.
  const phone = parsed?.number ?? number;
  return E164_PATTERN.test(phone)
    ? { phone }
    : { phone: null, errorMessage: 'Enter a phone number with 8 to 15 digits.' };
}

/** Returns, for example, `+44 7700 900123` for the E.164 number `+447700900123`. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

/** Returns null if `text` is invalid, or is already a plausible number in international form. */
export function describeTypedPhone(text: string, countryCode: string | null): string | null {
  const { phone } = parsePhone(text, countryCode);
  if (phone === null) {
    return null;
  }
  if (!isPossiblePhoneNumber(phone)) {
    return 'Check for a missing or extra digit.';
  }
  const formattedPhone = formatPhone(phone);
  return formattedPhone === text ? null : `Saved as ${formattedPhone}`;
}

/** Returns null unless `text` is a national number that could also belong to `visitedCountryCode`. */
export function suggestCallingCode(
  text: string,
  homeCountryCode: string | null,
  visitedCountryCode: string | null,
): string | null {
  if (visitedCountryCode === null || !isSupportedCountry(visitedCountryCode)) {
    return null;
  }
  const { phone } = parsePhone(text, visitedCountryCode);
  const isAmbiguous =
    phone !== null &&
    isPossiblePhoneNumber(phone) &&
    phone !== parsePhone(text, homeCountryCode).phone;
  return isAmbiguous
    ? `For a number in ${getCountryName(visitedCountryCode)}, start with +${getCountryCallingCode(visitedCountryCode)}.`
    : null;
}
