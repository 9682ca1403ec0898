import type { StoredLocation } from '../db/stored-location.js';
import type { EmailFact } from './email.js';
import { formatCoordinates, formatLocationQuality, formatMapUrl, formatPhone } from './format.js';

export function createLocationFact(location: StoredLocation | null, now: Date): EmailFact {
  return location === null
    ? { label: 'Where', value: 'Not known', detail: 'location unavailable' }
    : {
        label: 'Where',
        value: formatCoordinates(location),
        url: formatMapUrl(location),
        detail: formatLocationQuality(location, now),
      };
}

/** Returns no fact for a user who has not given a number. */
export function createCallbackFacts({ phone }: { phone: string | null }): EmailFact[] {
  return phone === null ? [] : [{ label: 'Phone', value: formatPhone(phone), url: `tel:${phone}` }];
}
