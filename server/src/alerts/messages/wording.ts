/** What happened, in the sentences that emails, texts, calls and the contact page share. */
import { millisecondsInMinute } from 'date-fns/constants';
import {
  formatCalendarDate,
  formatDateTime,
  formatDuration,
  formatShortName,
  formatTime,
  formatUserName,
} from '../../messaging/format.js';
import type { AlertMessageInput, AlertSnapshot } from './message-input.js';
import { WORDING_BY_REASON } from './reason-wording.js';

/** An SOS that goes out later than this says how long ago it was raised. */
const LATE_ALERT_AGE_MS = 2 * millisecondsInMinute;

export interface LabelledText {
  label: string;
  text: string;
}

/** Returns the time in the user's zone, with the date unless it is today there. */
export function formatEventTime(date: Date, { user: { timeZone }, now }: AlertSnapshot): string {
  const isToday = formatCalendarDate(date, timeZone) === formatCalendarDate(now, timeZone);
  return isToday ? formatTime(date, timeZone) : formatDateTime(date, timeZone);
}

export function composeHeadline({ user, alert }: AlertSnapshot): string {
  return `${formatUserName(user)} ${WORDING_BY_REASON[alert.reason].headline}`;
}

export function composeRepeatHeadline({ user, alert }: AlertSnapshot): string {
  return `${formatUserName(user)} ${WORDING_BY_REASON[alert.reason].repeatHeadline}`;
}

export function composeContactResolutionHeadline({ user }: AlertSnapshot): string {
  return `${formatUserName(user)}’s alert was ended by a contact`;
}

export function describeTrigger(snapshot: AlertSnapshot): string {
  const { reason, triggeredAt } = snapshot.alert;
  return `${WORDING_BY_REASON[reason].trigger} at ${formatEventTime(triggeredAt, snapshot)}.`;
}

/** Returns null for an SOS that goes out on time. */
export function describeDelay({
  alert,
  now,
  round,
  hasResponse,
}: AlertMessageInput): string | null {
  const ageMs = now.getTime() - alert.triggeredAt.getTime();
  const sentence = `This alert was raised ${formatDuration(ageMs)} ago`;
  if (round > 1) {
    return hasResponse
      ? `${sentence} and is still active.`
      : `${sentence}, and nobody has responded yet.`;
  }
  return ageMs > LATE_ALERT_AGE_MS ? `${sentence} and is only reaching you now.` : null;
}

export function listQuotes({ user, alert }: AlertSnapshot): LabelledText[] {
  const name = formatShortName(user);
  return [
    { label: `${name}’s timer note`, text: alert.note },
    { label: `${name}’s message`, text: alert.message },
  ].filter(quote => quote.text !== '');
}

/** Says who ended the alert, and when. */
export function describeEnding(snapshot: AlertSnapshot): string {
  const { user, alert, now } = snapshot;
  const name = formatShortName(user);
  const time = formatEventTime(alert.endingPressedAt ?? alert.resolvedAt ?? now, snapshot);
  switch (alert.resolution) {
    case 'safe':
      return `${name} pressed “I'm safe” and ended the alert at ${time}.`;
    case 'cancelled':
    case 'stopped':
      return `${name} ended the alert at ${time}. It was a false alarm.`;
    case 'checked_in':
      return `${name} checked in at ${time}, which ended the alert.`;
    case 'contact':
      return `${alert.resolvedByName} said at ${time} that ${name} is safe.`;
    default:
      return `The alert expired at ${time}.`;
  }
}
