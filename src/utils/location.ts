import type { LocationInput } from '../api/types';
import type { LocationFix } from '../services/location/LocationService';

const MAX_FRESH_FIX_AGE_MS = 15_000;
/** Five decimals locate a point to about a metre. */
const COORDINATE_DECIMAL_COUNT = 5;

interface Coordinates {
  lat: number;
  lng: number;
}

export function isFixApproximate(fix: LocationFix, nowMs: number): boolean {
  return nowMs - fix.timestampMs > MAX_FRESH_FIX_AGE_MS;
}

export function createLocationInput(fix: LocationFix, nowMs: number): LocationInput {
  const { lat, lng, accuracyM, timestampMs } = fix;
  return {
    lat,
    lng,
    accuracyM,
    ageMs: nowMs - timestampMs,
    isApproximate: isFixApproximate(fix, nowMs),
  };
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return [lat, lng].map(degrees => degrees.toFixed(COORDINATE_DECIMAL_COUNT)).join(', ');
}

/** The comma is encoded because some messaging apps end a link at a comma. */
export function createMapUrl({ lat, lng }: Coordinates): string {
  const query = [lat, lng].map(degrees => Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT)));
  return `https://maps.google.com/?q=${query.join('%2C')}`;
}
