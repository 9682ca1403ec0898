import { getCountryName, getTimeZoneCountryCode } from './countries';
import { getEmergencyNumber } from './emergencyNumbers';

export interface Region {
  countryCode: string | null;
  timeZone: string;
}

export interface RegionChange {
  /** iOS reports only the locale's country, so there a journey changes just the time zone. */
  cause: 'country' | 'timeZone';
  /** Null when the new time zone has no country. */
  suggestion: { countryName: string; emergencyNumber: string } | null;
}

/** Returns null unless the phone has moved to where `emergencyNumber` may be wrong. */
export function findRegionChange(
  previous: Region,
  current: Region,
  emergencyNumber: string,
): RegionChange | null {
  const hasCountryChanged =
    current.countryCode !== null && current.countryCode !== previous.countryCode;
  if (!hasCountryChanged && current.timeZone === previous.timeZone) {
    return null;
  }
  const cause = hasCountryChanged ? 'country' : 'timeZone';
  const countryCode = hasCountryChanged
    ? current.countryCode
    : getTimeZoneCountryCode(current.timeZone);
  if (countryCode === null) {
    return { cause, suggestion: null };
  }
  const suggestion = {
    countryName: getCountryName(countryCode),
    emergencyNumber: getEmergencyNumber(countryCode),
  };
  return suggestion.emergencyNumber === emergencyNumber ? null : { cause, suggestion };
}

export function describeRegionChange({ cause, suggestion }: RegionChange): string {
  if (suggestion === null) {
    return 'Your time zone has changed. If you’re in another country, enter its emergency number.';
  }
  const { countryName, emergencyNumber } = suggestion;
  return cause === 'country'
    ? `Your phone’s country is now ${countryName}, where the emergency number is ${emergencyNumber}.`
    : `Your time zone has changed and now matches ${countryName}. If you’re there, the emergency number is ${emergencyNumber}.`;
}
