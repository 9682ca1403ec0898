import {
  formatDuration,
  formatShortName,
  getLocationAgeMs,
  isLocationApproximate,
} from '../../messaging/format.js';
import type { AlertMessageInput } from './message-input.js';
import { outlineMessage } from './outline.js';
import { listMessageAdvice, listQuotes } from './wording.js';

/** Four decimals are about ten metres, and short enough to write down. */
const SPOKEN_DECIMAL_COUNT = 4;

/** A speech synthesiser reads "999" as one number, and "9 9 9" as three digits. */
function spellDigits(phoneNumber: string): string {
  return [...phoneNumber].join(' ').replace('+', 'plus');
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

export function composeAlertSpeech(input: AlertMessageInput): string {
  const { user } = input;
  const { heading, summary, notice, detail } = outlineMessage(input);
  const spokenUser = { ...user, emergencyNumber: spellDigits(user.emergencyNumber) };
  const sentences = [
    `${heading}.`,
    summary,
    notice && `${notice.title}. ${notice.text}`,
    detail,
    'This is an automatic call from Holdfast. Press 1 if you’re responding.',
    ...listQuotes(input).map(({ label, text }) => `${label}: ${text}.`),
    describeLocation(input),
    ...listMessageAdvice({ ...input, user: spokenUser }),
    user.phone && `${formatShortName(user)}’s number is ${spellDigits(user.phone)}.`,
  ];
  return sentences.filter(Boolean).join(' ');
}
