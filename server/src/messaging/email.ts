import path from 'node:path';
import { Eta } from 'eta';
import type { Email } from './mailer.js';

export interface EmailFact {
  label: string;
  value: string;
  /** Makes `value` a link. */
  url?: string;
  detail?: string;
}

/** Every string is plain text. The parts appear in the order of these fields. */
export interface EmailContent {
  subject: string;
  tone: 'danger' | 'warning' | 'success' | 'info';
  /** A word or two above the heading. */
  label?: string;
  heading: string;
  /** One line under the heading, which inboxes also show as the preview. */
  summary?: string;
  notice?: { title: string; text: string };
  paragraphs?: string[];
  /** The user's own words. */
  quotes?: { label: string; text: string }[];
  code?: string;
  /** The first button is the primary one. */
  buttons?: { label: string; url: string }[];
  facts?: EmailFact[];
  steps?: { title: string; items: string[] };
  /** Says why the reader received the email. */
  footnote?: string;
  /** Every email to a contact has one. */
  optOutUrl?: string | null;
}

export type RenderedEmail = Omit<Email, 'to'>;

const eta = new Eta({
  views: path.join(import.meta.dirname, '../../templates/email'),
  cache: true,
  rmWhitespace: true,
});

function renderFactText({ label, value, url, detail }: EmailFact): string {
  const line = detail === undefined ? `${label}: ${value}` : `${label}: ${value} (${detail})`;
  // A `tel:` link would only repeat the value.
  return url?.startsWith('http') ? `${line}\n${url}` : line;
}

function renderText(content: EmailContent): string {
  const { notice, paragraphs = [], quotes = [], buttons = [], facts = [], steps } = content;
  const blocks = [
    content.heading,
    content.summary,
    notice && `${notice.title}\n${notice.text}`,
    ...paragraphs,
    ...quotes.map(({ label, text }) => `${label}:\n“${text}”`),
    content.code,
    ...buttons.map(({ label, url }) => `${label}:\n${url}`),
    ...facts.map(renderFactText),
    steps && [steps.title, ...steps.items.map((item, index) => `${index + 1}. ${item}`)].join('\n'),
    content.footnote,
    content.optOutUrl && `Stop these emails:\n${content.optOutUrl}`,
  ];
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}

export function renderEmail(content: EmailContent): RenderedEmail {
  return {
    subject: content.subject,
    text: renderText(content),
    html: eta.render('/email', content),
    optOutUrl: content.optOutUrl ?? null,
  };
}
