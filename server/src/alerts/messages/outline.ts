import type { EmailContent } from '../../messaging/email.js';
import { formatShortName, formatUserName } from '../../messaging/format.js';
import type { AlertMessageInput } from './message-input.js';
import {
  composeHeadline,
  composeReasonNotice,
  composeUnconfirmedNotice,
  describeDelay,
  describeEnding,
  describeTrigger,
  formatEventTime,
  WORDING_BY_REASON,
  type Notice,
} from './wording.js';

/** The opening of a message, which is the same in an email, a text and a call. */
interface MessageOutline {
  tone: EmailContent['tone'];
  label: string;
  /** Starts with the user's name. */
  subject: string;
  heading: string;
  /** Says what happened, and when. */
  summary: string;
  notice?: Notice;
  detail: string | null;
}

function outlineSos(input: AlertMessageInput): MessageOutline {
  const { tone, label, subjectSuffix } = WORDING_BY_REASON[input.alert.reason];
  const heading = composeHeadline(input, input.round);
  return {
    tone,
    label,
    subject: `${heading}${subjectSuffix}`,
    heading,
    summary: describeTrigger(input),
    notice: composeReasonNotice(input),
    detail: describeDelay(input),
  };
}

function describeLatestFix(input: AlertMessageInput): string {
  const { location } = input.alert;
  const phone = `${formatShortName(input.user)}’s phone`;
  return location === null
    ? `${phone} had sent no location by ${formatEventTime(input.now, input)}.`
    : `${phone} was last located at ${formatEventTime(new Date(location.capturedAt), input)}.`;
}

function outlineUpdate(input: AlertMessageInput, topic: string, detail: string): MessageOutline {
  const subject = `${formatUserName(input.user)}: ${topic}`;
  const alertTime = formatEventTime(input.alert.triggeredAt, input);
  return {
    tone: WORDING_BY_REASON[input.alert.reason].tone,
    label: 'Alert still active',
    subject,
    heading: subject,
    summary: describeLatestFix(input),
    notice: composeReasonNotice(input),
    detail: `${detail} The alert from ${alertTime} is still active.`,
  };
}

function outlineAllClear(input: AlertMessageInput): MessageOutline {
  const heading = `${formatUserName(input.user)} is safe`;
  const { resolution } = input.alert;
  const cause = resolution === 'checked_in' ? 'checked in' : 'false alarm';
  return {
    tone: 'success',
    label: 'All clear',
    subject: resolution === 'safe' ? heading : `${heading}: ${cause}`,
    heading,
    summary: describeEnding(input),
    detail: 'Location sharing has stopped. Thank you for being there.',
  };
}

function outlineContactResolution(input: AlertMessageInput): MessageOutline {
  const heading = `${formatUserName(input.user)}: ${input.alert.resolvedByName} ended the alert`;
  return {
    tone: 'warning',
    label: 'Ended by a contact',
    subject: heading,
    heading,
    summary: describeEnding(input),
    notice: composeUnconfirmedNotice(input),
    detail: null,
  };
}

export function outlineMessage(input: AlertMessageInput): MessageOutline {
  switch (input.kind) {
    case 'sos':
      return outlineSos(input);
    case 'location_update':
      return input.hasNewLocation
        ? outlineUpdate(input, 'location update', 'This is the latest location.')
        : outlineUpdate(
            input,
            'no new location',
            'We’ve heard nothing new. The phone may be off or have no signal.',
          );
    case 'updates_stopped':
      return outlineUpdate(
        input,
        'location updates have stopped',
        'Location updates stop after 2 hours.',
      );
    case 'all_clear':
      return outlineAllClear(input);
    case 'contact_resolution':
      return outlineContactResolution(input);
  }
}
