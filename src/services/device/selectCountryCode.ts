import { isSupportedCountry } from 'libphonenumber-js';

/**
 * Returns the first of `candidates` that names a country, in upper case. A source with no country
 * answers with an empty string, or with a region such as `419` or `UN` (Latin America).
 */
export function selectCountryCode(candidates: readonly string[]): string | null {
  const codes = candidates.map(code => code.toUpperCase());
  return codes.find(code => isSupportedCountry(code)) ?? null;
}
