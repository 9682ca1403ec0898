import {
  createCallbackFacts,
  createLocationFact,
  renderEmail,
  type EmailContent,
  type EmailFact,
  type RenderedEmail,
} from '../../messaging/email.js';
import {
  formatDateTime,
  formatMapUrl,
  formatOptOutUrl,
  formatUserName,
} from '../../messaging/format.js';
import { getContactPageUrl, getPhotoPageUrl } from './links.js';
import type { AlertMessageInput } from './message-input.js';
import { outlineMessage } from './outline.js';
import { getAdviceReason, listMessageAdvice, listQuotes } from './wording.js';

type EmailBody = Pick<EmailContent, 'quotes' | 'buttons' | 'facts' | 'steps'>;

function listButtons(input: AlertMessageInput): EmailContent['buttons'] {
  const pageUrl = getContactPageUrl(input);
  const { location } = input.alert;
  const pageLabel = input.kind === 'contact_resolution' ? 'See the alert' : 'See alert and respond';
  return [
    ...(pageUrl === null ? [] : [{ label: pageLabel, url: pageUrl }]),
    ...(location === null ? [] : [{ label: 'Open in Maps', url: formatMapUrl(location) }]),
  ];
}

function createPhotoFacts(input: AlertMessageInput): EmailFact[] {
  const url = getPhotoPageUrl(input);
  return url === null ? [] : [{ label: 'Photo', value: 'See the photo', url }];
}

/** Under duress the number is not a link, so that nobody calls it by reflex. */
function createPhoneFacts(input: AlertMessageInput): EmailFact[] {
  const facts = createCallbackFacts(input.user);
  return getAdviceReason(input) === 'duress'
    ? facts.map(({ label, value }) => ({ label, value, detail: 'calling may be unsafe' }))
    : facts;
}

function composeSosBody(input: AlertMessageInput): EmailBody {
  const { user, alert, now } = input;
  return {
    quotes: listQuotes(input),
    buttons: listButtons(input),
    facts: [
      ...createPhoneFacts(input),
      createLocationFact(alert.location, now),
      { label: 'When', value: formatDateTime(alert.triggeredAt, user.timeZone) },
      ...createPhotoFacts(input),
    ],
    steps: {
      title: 'What to do',
      items: [
        ...listMessageAdvice(input),
        'Open the alert and press “I’m responding”, so that the others know.',
      ],
    },
  };
}

function composeBody(input: AlertMessageInput): EmailBody {
  const { user, alert, now } = input;
  if (input.kind === 'sos') {
    return composeSosBody(input);
  }
  if (input.kind === 'all_clear') {
    const locationFacts = alert.location === null ? [] : [createLocationFact(alert.location, now)];
    return { facts: [...createCallbackFacts(user), ...locationFacts] };
  }
  return {
    buttons: listButtons(input),
    facts: [...createPhoneFacts(input), createLocationFact(alert.location, now)],
  };
}

export function composeAlertEmail(input: AlertMessageInput): RenderedEmail {
  const { user, publicUrl, optOutToken } = input;
  const { detail, ...opening } = outlineMessage(input);
  return renderEmail({
    ...opening,
    paragraphs: detail === null ? [] : [detail],
    ...composeBody(input),
    footnote: `${formatUserName(user)} chose you as an emergency contact in Holdfast, a personal safety app. Holdfast doesn’t contact the emergency services.`,
    optOutUrl: optOutToken === null ? null : formatOptOutUrl(publicUrl, optOutToken),
  });
}
