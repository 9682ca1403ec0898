import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { LocationFix } from '../../services/location/LocationService';
import { createMapUrl, isFixApproximate } from '../location';
import { formatClockTime } from '../time';

interface SosTextInput {
  userName: string;
  triggeredAtMs: number;
  message: string;
  note: string;
  fix: LocationFix | null;
}

function describeLocation(fix: LocationFix | null, triggeredAtMs: number): string {
  if (!fix) {
    return '(location unavailable)';
  }
  if (isFixApproximate(fix, triggeredAtMs)) {
    const age = formatDistanceStrict(fix.timestampMs, triggeredAtMs);
    return `Location (approximate, ${age} old): ${createMapUrl(fix)}`;
  }
  return createMapUrl(fix);
}

/** The name and the link come first, so that they survive a truncated text. */
export function composeSosText({
  userName,
  triggeredAtMs,
  message,
  note,
  fix,
}: SosTextInput): string {
  const heading = `SOS from ${userName} at ${formatClockTime(triggeredAtMs)}.`;
  return [heading, describeLocation(fix, triggeredAtMs), message, note].filter(Boolean).join('\n');
}

export function composeAllClearText(userName: string): string {
  return `${userName} here. I'm safe and no longer need help.`;
}
