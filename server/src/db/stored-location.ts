import { millisecondsInMinute } from 'date-fns/constants';

/** An older fix is approximate, whatever the phone's provider called it. */
const MAX_EXACT_LOCATION_AGE_MS = millisecondsInMinute;

/** A fix as the `jsonb` location columns hold it and as responses return it. */
export interface StoredLocation {
  lat: number;
  lng: number;
  accuracyM: number;
  /** ISO 8601, on the server's clock. */
  capturedAt: string;
  isApproximate: boolean;
  batteryPercent: number | null;
}

/** A phone with no fresh fix posts its last known one again, and network delay shifts its time. */
export function isNewerFix(fix: StoredLocation, current: StoredLocation | null): boolean {
  if (current === null) {
    return true;
  }
  const isRepeat = fix.isApproximate && fix.lat === current.lat && fix.lng === current.lng;
  return !isRepeat && new Date(fix.capturedAt) >= new Date(current.capturedAt);
}

export function getLocationAgeMs(location: StoredLocation, now: Date): number {
  return now.getTime() - Date.parse(location.capturedAt);
}

export function isLocationApproximate(location: StoredLocation, now: Date): boolean {
  return location.isApproximate || getLocationAgeMs(location, now) > MAX_EXACT_LOCATION_AGE_MS;
}

/** Returns `location` with `isApproximate` set if it is too old to be exact at `now`. */
export function markOldLocation(location: StoredLocation, now: Date): StoredLocation {
  return { ...location, isApproximate: isLocationApproximate(location, now) };
}
