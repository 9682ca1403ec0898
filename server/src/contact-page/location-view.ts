import { getLocationAgeMs, isLocationApproximate } from '../db/stored-location.js';
import {
  formatCoordinates,
  formatDistance,
  formatDuration,
  formatMapUrl,
} from '../messaging/format.js';
import type { AlertLink } from './alert-link.js';
import { describeMovement } from './movement.js';

const MIN_REPORTED_AGE_MS = 5000;

export interface LocationView {
  coordinates: string;
  mapUrl: string;
  movement: string | null;
  isApproximate: boolean;
  /** False until a second fix arrives, since live updates can be off. */
  hasUpdated: boolean;
  age: string;
  accuracy: string;
  battery: string | null;
}

export function createLocationView({ alert, now }: AlertLink): LocationView | null {
  const { location, initialLocation } = alert;
  if (location === null) {
    return null;
  }
  const ageMs = getLocationAgeMs(location, now);
  return {
    coordinates: formatCoordinates(location),
    mapUrl: formatMapUrl(location),
    movement: describeMovement(initialLocation, location),
    isApproximate: isLocationApproximate(location, now),
    hasUpdated: location.capturedAt !== initialLocation?.capturedAt,
    age: ageMs < MIN_REPORTED_AGE_MS ? 'Just now' : `${formatDuration(ageMs)} ago`,
    accuracy: formatDistance(location.accuracyM),
    battery: location.batteryPercent === null ? null : `${Math.round(location.batteryPercent)}%`,
  };
}
