import { isSupportedCountry } from 'libphonenumber-js';
import { z } from 'zod';
import { normalizeTypedNumber } from '../http/typed-text.js';

/** The ISO 3166-1 codes that have no telephone numbering plan, so libphonenumber lacks them. */
const COUNTRIES_WITHOUT_NUMBERING_PLAN = ['AQ', 'BV', 'GS', 'HM', 'PN', 'TF', 'UM'];

function isCountryCode(code: string): boolean {
  return isSupportedCountry(code) || COUNTRIES_WITHOUT_NUMBERING_PLAN.includes(code);
}

function isTimeZoneName(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
  } catch {
    return false;
  }
  // From Node 22, `Intl` also accepts offsets such as +01:00, which ignore daylight saving time.
  return /^[a-z]/i.test(timeZone);
}

export const countryCodeSchema = z
  .string('Choose a country.')
  .trim()
  .toUpperCase()
  .refine(isCountryCode, 'We don’t recognise that country. Use a two-letter code like GB.');

export const timeZoneSchema = z
  .string('Choose a time zone.')
  .trim()
  .refine(isTimeZoneName, 'We don’t recognise that time zone. Use a name like Europe/London.');

/** A slash stays and is refused, because `112/999` is two numbers. */
export const emergencyNumberSchema = z
  .string('Enter an emergency number.')
  .overwrite(text => text.split('/').map(normalizeTypedNumber).join('/'))
  .regex(/^\+?\d{2,15}$/, 'Enter an emergency number with 2 to 15 digits, like 112.');
