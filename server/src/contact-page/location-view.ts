import {
  formatCoordinates,
  formatDistance,
  formatDuration,
  formatMapUrl,
  getLocationAgeMs,
  isLocationApproximate,
} from '../messaging/format.js';
import type { AlertLink } from './alert-link.js';
import { describeMovement } from './movement.js';

export interface LocationView {
  coordinates: string;
  mapUrl: string;
  movement: string | null;
  isApproximate: boolean;
  age: string;
  accuracy: string;
  battery: string | null;
}

export function createLocationView({ alert, now }: AlertLink): LocationView | null {
  const { location, initialLocation } = alert;
  if (location === null) {
    return null;
  }
  return {
    coordinates: formatCoordinates(location),
    mapUrl: formatMapUrl(location),
    movement: describeMovement(initialLocation, location),
    isApproximate: isLocationApproximate(location, now),
    age: `${formatDuration(getLocationAgeMs(location, now))} ago`,
    accuracy: formatDistance(location.accuracyM),
    battery: location.batteryPercent === null ? null : `${Math.round(location.batteryPercent)}%`,
  };
}
