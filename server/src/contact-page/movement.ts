import type { StoredLocation } from '../db/stored-location.js';
import { formatDistance } from '../messaging/format.js';

const METRES_PER_DEGREE = 111_195;
const RADIANS_PER_DEGREE = Math.PI / 180;

const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

/** An equirectangular projection, which is exact enough for the distance covered in an alert. */
function getOffsetM(from: StoredLocation, to: StoredLocation): { northM: number; eastM: number } {
  // Normalised to -180..180, for a move across the antimeridian.
  const eastDegrees = ((to.lng - from.lng + 540) % 360) - 180;
  const meanLatitudeRadians = ((from.lat + to.lat) / 2) * RADIANS_PER_DEGREE;
  return {
    northM: (to.lat - from.lat) * METRES_PER_DEGREE,
    eastM: eastDegrees * METRES_PER_DEGREE * Math.cos(meanLatitudeRadians),
  };
}

/** Returns null unless there are two exact fixes to compare. */
export function describeMovement(
  initial: StoredLocation | null,
  latest: StoredLocation,
): string | null {
  if (initial === null || initial.capturedAt === latest.capturedAt) {
    return null;
  }
  if (initial.isApproximate || latest.isApproximate) {
    return null;
  }
  const { northM, eastM } = getOffsetM(initial, latest);
  const distanceM = Math.hypot(northM, eastM);
  if (distanceM <= initial.accuracyM + latest.accuracyM) {
    return 'Near where the alert began';
  }
  const turnCount = Math.atan2(eastM, northM) / (2 * Math.PI);
  const compassPoint = COMPASS_POINTS.at(Math.round(turnCount * COMPASS_POINTS.length));
  return `Moved ${formatDistance(distanceM)} ${compassPoint} since the alert`;
}
