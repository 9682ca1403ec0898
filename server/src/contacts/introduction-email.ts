import { createCallbackFacts } from '../messaging/email-facts.js';
import type { EmailContent } from '../messaging/email.js';
import { formatShortName, formatUserName } from '../messaging/format.js';
import type { UserRow } from '../users/get-user.js';

export function composeIntroductionEmail(user: UserRow, optOutUrl: string): EmailContent {
  const name = formatUserName(user);
  const shortName = formatShortName(user);
  return {
    subject: `${name} added you as an SOS contact`,
    tone: 'info',
    label: 'Not an alert',
    heading: `${name} added you as an SOS contact`,
    summary: 'There’s nothing you need to do now.',
    paragraphs: [
      `${shortName} uses Holdfast, a personal safety app. If they ever need help, we’ll tell you straight away. You don’t need the app.`,
    ],
    quotes: [{ label: 'An alert starts like this', text: `${name} needs help (SOS)` }],
    facts: createCallbackFacts(user),
    steps: {
      title: 'If you get an alert',
      items: [
        `Open its link to see where ${shortName} is and what has happened.`,
        `Press “I’m responding”, so that ${shortName} knows that you’ve seen it.`,
        `Call ${shortName}, unless the alert says that calling may be unsafe.`,
        'If you can’t reach them, call the emergency services and give them the location.',
      ],
    },
    footnote:
      'Add this sender to your contacts, so that an alert doesn’t land in your spam folder.',
    optOutUrl,
  };
}
