import { formatLocationQuality, formatMapUrl, formatShortName } from '../../messaging/format.js';
import { isCallingUnsafe, listAdvice } from './advice.js';
import { getContactPageUrl, getPhotoPageUrl } from './links.js';
import type { AlertMessageInput } from './message-input.js';
import { outlineMessage } from './outline.js';
import { listQuotes } from './wording.js';

type OptionalLine = string | null | undefined;

/** One character outside the GSM alphabet cuts each part of a text from 153 characters to 67. */
function replaceTypographicQuotes(text: string): string {
  return text.replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
}

function composeLocationLine({ alert: { location }, now }: AlertMessageInput): string {
  return location === null
    ? 'Map: location unavailable'
    : `Map (${formatLocationQuality(location, now)}): ${formatMapUrl(location)}`;
}

function composeCallLine(input: AlertMessageInput): OptionalLine {
  const { user, kind } = input;
  if (isCallingUnsafe(input) && kind !== 'all_clear') {
    const advice = `Call ${user.emergencyNumber}, not ${formatShortName(user)}`;
    return user.phone === null ? advice : `${advice} (${user.phone})`;
  }
  return user.phone && `Phone: ${user.phone}`;
}

function listBodyLines(input: AlertMessageInput): OptionalLine[] {
  if (input.kind === 'all_clear') {
    return [input.alert.location && composeLocationLine(input), composeCallLine(input)];
  }
  const pageUrl = getContactPageUrl(input);
  const linkLines = [composeLocationLine(input), pageUrl && `Details: ${pageUrl}`];
  if (input.kind !== 'sos') {
    return [...linkLines, composeCallLine(input)];
  }
  const photoUrl = getPhotoPageUrl(input);
  return [
    ...linkLines,
    photoUrl && `Photo: ${photoUrl}`,
    composeCallLine(input),
    // Under duress, the call line is the advice.
    isCallingUnsafe(input) ? null : listAdvice(input).join(' '),
    'Automatic text from Holdfast. Reply 1 if you’re responding.',
    // Last, so that the name and the links survive if a carrier drops the later parts.
    ...listQuotes(input).map(({ label, text }) => `${label}: ${text}`),
  ];
}

/** Each link ends its line, so that no punctuation becomes part of it. */
export function composeAlertText(input: AlertMessageInput): string {
  const { subject, summary, notice, detail } = outlineMessage(input);
  const lines = [
    `${subject}. ${summary}`,
    notice && `${notice.title}. ${notice.text}`,
    detail,
    ...listBodyLines(input),
  ];
  return replaceTypographicQuotes(lines.filter(Boolean).join('\n'));
}
