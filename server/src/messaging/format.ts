import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInSecond,
} from 'date-fns/constants';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import {
  getLocationAgeMs,
  isLocationApproximate,
  type StoredLocation,
} from '../db/stored-location.js';

/** Five decimals are about one metre. */
const COORDINATE_DECIMAL_COUNT = 5;

const TITLE_OR_INITIAL_PATTERN =
  /^(aunt|auntie|dr|miss|mr|mrs|ms|mx|my|prof|rev|sir|the|uncle|.|.*\.)$/iu;

interface NamedUser {
  name: string | null;
  email: string;
}

type Position = Pick<StoredLocation, 'lat' | 'lng'>;

export function formatUserName({ name, email }: NamedUser): string {
  return name ?? email;
}

/** Returns the first word of the name, or the whole name if that word is a title or an initial. */
export function formatShortName(user: NamedUser): string {
  const fullName = formatUserName(user);
  const [firstWord = fullName] = fullName.split(' ');
  return TITLE_OR_INITIAL_PATTERN.test(firstWord) ? fullName : firstWord;
}

export function formatPhone(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}

/** Constructing an `Intl.DateTimeFormat` is slow, so the returned function keeps one per zone. */
function createZonedFormatter(
  options: Intl.DateTimeFormatOptions,
): (date: Date, timeZone: string) => string {
  const formatterByTimeZone = new Map<string, Intl.DateTimeFormat>();
  return (date, timeZone) => {
    const formatter =
      formatterByTimeZone.get(timeZone) ??
      new Intl.DateTimeFormat('en-GB', { ...options, timeZone });
    formatterByTimeZone.set(timeZone, formatter);
    return formatter.format(date);
  };
}

/** Returns, for example, "21:41 GMT". The zone is named because the reader may be in another. */
export const formatTime = createZonedFormatter({
  hour: '2-digit',
  minute: '2-digit',
  timeZoneName: 'short',
});

/** Returns, for example, "15 January". */
export const formatCalendarDate = createZonedFormatter({ day: 'numeric', month: 'long' });

export function formatDateTime(date: Date, timeZone: string): string {
  return `${formatTime(date, timeZone)} on ${formatCalendarDate(date, timeZone)}`;
}

function formatCount(value: number, unit: string): string {
  const count = Math.floor(value);
  return count === 1 ? `1 ${unit}` : `${count} ${unit}s`;
}

/** Returns `durationMs` rounded down to one unit, for example "90 minutes" or "3 hours". */
export function formatDuration(durationMs: number): string {
  if (durationMs < millisecondsInMinute) {
    return formatCount(Math.max(durationMs, 0) / millisecondsInSecond, 'second');
  }
  if (durationMs < 2 * millisecondsInHour) {
    return formatCount(durationMs / millisecondsInMinute, 'minute');
  }
  if (durationMs < 2 * millisecondsInDay) {
    return formatCount(durationMs / millisecondsInHour, 'hour');
  }
  return formatCount(durationMs / millisecondsInDay, 'day');
}

export function formatDistance(distanceM: number): string {
  const roundedM = Math.max(Math.round(distanceM), 1);
  return roundedM < 1000 ? `${roundedM} m` : `${Number((roundedM / 1000).toFixed(1))} km`;
}

export function formatCoordinates({ lat, lng }: Position): string {
  return `${lat.toFixed(COORDINATE_DECIMAL_COUNT)}, ${lng.toFixed(COORDINATE_DECIMAL_COUNT)}`;
}

/** The comma is encoded and there is no `&`, because messaging apps end a link at either. */
export function formatMapUrl({ lat, lng }: Position): string {
  const query = [lat, lng].map(degrees => Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT)));
  return `https://maps.google.com/?q=${query.join('%2C')}`;
}

/** Returns, for example, "accurate to 8 m" or "approximate, 3 hours old". */
export function formatLocationQuality(location: StoredLocation, now: Date): string {
  return isLocationApproximate(location, now)
    ? `approximate, ${formatDuration(getLocationAgeMs(location, now))} old`
    : `accurate to ${formatDistance(location.accuracyM)}`;
}

export function formatOptOutUrl(publicUrl: string, optOutToken: string): string {
  return `${publicUrl}/opt-out/${optOutToken}`;
}
