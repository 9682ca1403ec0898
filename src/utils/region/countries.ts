import { getAllCountries, getCountry, getCountryForTimezone } from 'countries-and-timezones';
import { isSupportedCountry } from 'libphonenumber-js';

export interface Country {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
}

function normalizeForSearch(text: string): string {
  return text.normalize('NFKD').replace(/\P{L}/gu, '').toLowerCase();
}

/** Returns, for example, `UK` for `United Kingdom`. */
function abbreviateName(name: string): string {
  return name.replace(/[^A-Z]/g, '');
}

/** Returns `code` itself for an unknown country. */
export function getCountryName(code: string): string {
  return getCountry(code)?.name ?? code;
}

/** Returns null for a time zone without a country, such as `UTC`. */
export function getTimeZoneCountryCode(timeZone: string): string | null {
  return getCountryForTimezone(timeZone)?.id ?? null;
}

/**
 * Searches the countries that have a numbering plan. Codes and abbreviations match first, then the
 * start of a name, then any part of it.
 */
export function searchCountries(text: string): Country[] {
  const query = normalizeForSearch(text);
  if (query === '') {
    return [];
  }
  const countries = Object.values(getAllCountries())
    .filter(({ id }) => isSupportedCountry(id))
    .map(({ id, name }) => ({ code: id, name, searchName: normalizeForSearch(name) }))
    .sort((first, second) => (first.searchName < second.searchName ? -1 : 1));
  const matches = new Set([
    ...countries.filter(({ code }) => code === query.toUpperCase()),
    ...countries.filter(
      ({ name }) => query.length > 1 && abbreviateName(name) === query.toUpperCase(),
    ),
    ...countries.filter(({ searchName }) => searchName.startsWith(query)),
    ...countries.filter(({ searchName }) => searchName.includes(query)),
  ]);
  return [...matches].map(({ code, name }) => ({ code, name }));
}
