import type { LocationFix } from '../../services/location/LocationService';
import { convertToPhoneTimeMs, type TrackedAlert } from '../../store/alerts/TrackedAlert';
import type { IconLabel } from '../labels';
import { isFixApproximate } from '../location';
import { formatClockTime, formatShortDuration } from '../time';

/** A no-break space keeps the unit on its number's line. */
export function formatAccuracy(accuracyM: number): string {
  return accuracyM < 1000
    ? `${Math.ceil(accuracyM)}\u00a0m`
    : `${Math.ceil(accuracyM / 1000)}\u00a0km`;
}

/** Describes the location that an alert in its cancel window would go out with. */
export function describePendingLocation(
  fix: LocationFix | null,
  triggeredAtMs: number,
  canLocate: boolean,
): IconLabel {
  if (fix === null) {
    return canLocate
      ? { icon: 'location-searching', label: 'Finding your location…' }
      : { icon: 'location-off', label: 'Sending without your location' };
  }
  return isFixApproximate(fix, triggeredAtMs)
    ? { icon: 'location-searching', label: 'Location is approximate so far' }
    : { icon: 'my-location', label: `Location found, within ${formatAccuracy(fix.accuracyM)}` };
}

/** Describes the location that the server has, which is the one that contacts see. */
export function describeSharedLocation(
  alert: TrackedAlert,
  isSharing: boolean,
  nowMs: number,
): IconLabel {
  const location = alert.confirmed?.location;
  if (!location) {
    return { icon: 'location-off', label: 'Your contacts see “location unavailable”' };
  }
  const capturedAtMs = convertToPhoneTimeMs(alert, location.capturedAt);
  const age = formatShortDuration(Math.max(1, (nowMs - capturedAtMs) / 1000));
  if (location.isApproximate) {
    return { icon: 'location-searching', label: `Your location is approximate · ${age} old` };
  }
  return isSharing
    ? { icon: 'share-location', label: `Sharing your location · updated ${age} ago` }
    : {
        icon: 'location-on',
        label: `Location as of ${formatClockTime(capturedAtMs)} · no live updates`,
      };
}
