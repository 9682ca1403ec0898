import { getLocationAgeMs, isLocationApproximate } from '../../db/stored-location.js';
import { formatDuration, formatShortName } from '../../messaging/format.js';
import {
  EMERGENCY_SERVICES_DISCLAIMER,
  isCallingUnsafe,
  listAdviceIncludingAbroad,
} from './advice.js';
import type { AlertMessageInput } from './message-input.js';
import { outlineMessage } from './outline.js';
import { listQuotes } from './wording.js';

/** Four decimals are about ten metres, and short enough to write down. */
const SPOKEN_DECIMAL_COUNT = 4;

/** A speech synthesiser reads "999" as one number, and "9 9 9" as three digits. */
function spellDigits(phoneNumber: string): string {
  return [...phoneNumber].join(' ').replace('+', 'plus');
}

/** A speech synthesiser reads "GMT-3:30" as "GMT three colon thirty". */
function spellZoneOffset(sentence: string): string {
  return sentence.replace(/(?<=GMT)[+-][\d:]+/, offset =>
    offset.replace('+', ' plus ').replace('-', ' minus ').replace(':', ' '),
  );
}

function describeLocation({ alert: { location }, channels, now }: AlertMessageInput): string {
  if (location === null) {
    return 'Their location is unavailable.';
  }
  const subject = isLocationApproximate(location, now)
    ? `Their approximate location, from ${formatDuration(getLocationAgeMs(location, now))} ago,`
    : 'Their location';
  const inboxes = [
    channels.includes('sms') && 'your text messages',
    channels.includes('email') && 'your email',
  ].filter(Boolean);
  if (inboxes.length > 0) {
    return `${subject} is in ${inboxes.join(' and ')}.`;
  }
  const [latitude, longitude] = [location.lat, location.lng].map(degrees =>
    degrees.toFixed(SPOKEN_DECIMAL_COUNT).replace('-', 'minus '),
  );
  return `${subject} is latitude ${latitude}, longitude ${longitude}.`;
}

/** It is the last thing that the listener hears, so under duress it must not invite a call. */
function describeCallbackNumber(input: AlertMessageInput): string | null {
  const { user } = input;
  if (user.phone === null) {
    return null;
  }
  const sentence = `${formatShortName(user)}’s number is ${spellDigits(user.phone)}.`;
  return isCallingUnsafe(input) ? `If the police ask, ${sentence} Don’t call it.` : sentence;
}

export function composeAlertSpeech(input: AlertMessageInput): string {
  const { user } = input;
  const { heading, summary, notice, detail } = outlineMessage(input);
  const spokenUser = { ...user, emergencyNumber: spellDigits(user.emergencyNumber) };
  const sentences = [
    `${heading}.`,
    spellZoneOffset(summary),
    notice && `${notice.title}. ${notice.text}`,
    detail,
    'This is an automatic call from Holdfast, their personal safety app. Press 1 if you’re responding.',
    ...listQuotes(input).map(({ label, text }) => `${label}: ${text}.`),
    describeLocation(input),
    EMERGENCY_SERVICES_DISCLAIMER,
    ...listAdviceIncludingAbroad({ ...input, user: spokenUser }),
    describeCallbackNumber(input),
  ];
  return sentences.filter(Boolean).join(' ');
}
