import type { EmailContent } from '../../messaging/email.js';
import { formatShortName, formatUserName } from '../../messaging/format.js';
import { composeReasonNotice, composeUnconfirmedNotice, type Notice } from './advice.js';
import type { AlertMessageInput } from './message-input.js';
import { WORDING_BY_REASON } from './reason-wording.js';
import {
  composeContactResolutionHeadline,
  composeHeadline,
  composeRepeatHeadline,
  describeDelay,
  describeEnding,
  describeTrigger,
  formatEventTime,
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
  const heading = input.round > 1 ? composeRepeatHeadline(input) : composeHeadline(input);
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

/** An update sorts above the SOS in an inbox, so it must make sense to a reader who starts there. */
function outlineUpdate(input: AlertMessageInput, topic: string, detail: string): MessageOutline {
  const alertName = input.alert.reason === 'test' ? 'test alert' : 'alert';
  const alertTime = formatEventTime(input.alert.triggeredAt, input);
  return {
    tone: WORDING_BY_REASON[input.alert.reason].tone,
    label: topic,
    subject: `${formatUserName(input.user)}: ${topic}`,
    heading: composeRepeatHeadline(input),
    summary: `Their ${alertName} from ${alertTime} is still active.`,
    notice: composeReasonNotice(input),
    detail,
  };
}

function outlineLocationUpdate(input: AlertMessageInput): MessageOutline {
  const latestFix = describeLatestFix(input);
  return input.hasNewLocation
    ? outlineUpdate(input, 'location update', latestFix)
    : outlineUpdate(input, 'no new location', `${latestFix} It may be off or have no signal.`);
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
  return {
    tone: 'warning',
    label: 'Not confirmed',
    subject: `${formatUserName(input.user)}: ${input.alert.resolvedByName} ended the alert`,
    heading: composeContactResolutionHeadline(input),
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
      return outlineLocationUpdate(input);
    case 'updates_stopped':
      return outlineUpdate(
        input,
        'location updates have stopped',
        `Location updates stop after 2 hours. ${describeLatestFix(input)}`,
      );
    case 'all_clear':
      return outlineAllClear(input);
    case 'contact_resolution':
      return outlineContactResolution(input);
  }
}
