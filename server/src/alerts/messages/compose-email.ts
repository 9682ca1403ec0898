import { createCallbackFacts, createLocationFact } from '../../messaging/email-facts.js';
import {
  renderEmail,
  type EmailContent,
  type EmailFact,
  type RenderedEmail,
} from '../../messaging/email.js';
import { formatMapUrl, formatOptOutUrl, formatUserName } from '../../messaging/format.js';
import {
  EMERGENCY_SERVICES_DISCLAIMER,
  isCallingUnsafe,
  listAdviceIncludingAbroad,
} from './advice.js';
import { getContactPageUrl, getPhotoPageUrl } from './links.js';
import type { AlertMessageInput } from './message-input.js';
import { outlineMessage } from './outline.js';
import { listQuotes } from './wording.js';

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
  return isCallingUnsafe(input)
    ? facts.map(({ label, value }) => ({ label, value, detail: 'calling may be unsafe' }))
    : facts;
}

function composeSteps(input: AlertMessageInput): EmailContent['steps'] {
  return {
    title: 'What to do',
    items: [
      ...listAdviceIncludingAbroad(input),
      'Open the alert and press “I’m responding”, so that the others know.',
    ],
  };
}

function composeBody(input: AlertMessageInput): EmailBody {
  const { user, alert, now } = input;
  const locationFact = createLocationFact(alert.location, now);
  const buttons = listButtons(input);
  const facts = [...createPhoneFacts(input), locationFact];
  switch (input.kind) {
    case 'sos':
      return {
        quotes: listQuotes(input),
        buttons,
        facts: [...facts, ...createPhotoFacts(input)],
        steps: composeSteps(input),
      };
    case 'location_update':
    case 'updates_stopped':
      return { buttons, facts, steps: composeSteps(input) };
    case 'contact_resolution':
      return { buttons, facts };
    case 'all_clear':
      return {
        facts: [...createCallbackFacts(user), ...(alert.location === null ? [] : [locationFact])],
      };
  }
}

export function composeAlertEmail(input: AlertMessageInput): RenderedEmail {
  const { user, publicUrl, optOutToken } = input;
  const { detail, ...opening } = outlineMessage(input);
  return renderEmail({
    ...opening,
    paragraphs: detail === null ? [] : [detail],
    ...composeBody(input),
    footnote: `${formatUserName(user)} chose you as an emergency contact in Holdfast, a personal safety app. ${EMERGENCY_SERVICES_DISCLAIMER}`,
    optOutUrl: optOutToken === null ? null : formatOptOutUrl(publicUrl, optOutToken),
  });
}
