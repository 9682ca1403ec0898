import { expect, it } from 'vitest';
import { renderEmail } from '../../src/messaging/email.js';

const CONTENT = { subject: 'Subject', tone: 'info', heading: 'Heading' } as const;

it('writes every part as plain text', () => {
  const { text } = renderEmail({
    ...CONTENT,
    summary: 'Summary',
    notice: { title: 'Title', text: 'Notice' },
    paragraphs: ['Paragraph'],
    quotes: [{ label: 'Message', text: 'Fox & Hound' }],
    code: '123456',
    buttons: [{ label: 'Open', url: 'https://example.com/open' }],
    facts: [{ label: 'Where', value: 'Here', detail: 'exact', url: 'https://example.com/map' }],
    steps: { title: 'Steps', items: ['First', 'Second'] },
    footnote: 'Footnote',
    optOutUrl: 'https://example.com/stop',
  });

  expect(text.split('\n\n')).toEqual([
    'Heading',
    'Summary',
    'Title\nNotice',
    'Paragraph',
    'Message:\n“Fox & Hound”',
    '123456',
    'Open:\nhttps://example.com/open',
    'Where: Here (exact)\nhttps://example.com/map',
    'Steps\n1. First\n2. Second',
    'Footnote',
    'Stop these emails:\nhttps://example.com/stop\n',
  ]);
});

it('escapes markup in every part of the HTML', () => {
  const markup = '"><img src=x>';

  const { html } = renderEmail({
    subject: markup,
    tone: 'info',
    label: markup,
    heading: markup,
    summary: markup,
    notice: { title: markup, text: markup },
    paragraphs: [markup],
    quotes: [{ label: markup, text: markup }],
    code: markup,
    buttons: [
      { label: markup, url: markup },
      { label: markup, url: markup },
    ],
    facts: [
      { label: markup, value: markup, url: markup, detail: markup },
      { label: markup, value: markup },
    ],
    steps: { title: markup, items: [markup] },
    footnote: markup,
    optOutUrl: markup,
  });

  expect(html).toContain('&quot;&gt;&lt;img src=x&gt;');
  expect(html).not.toContain('<img');
});

it('keeps the line breaks of a quote in the HTML', () => {
  const { html } = renderEmail({ ...CONTENT, quotes: [{ label: 'Message', text: 'One\nTwo' }] });

  expect(html).toContain('“One<br>Two”');
});

it('has no opt-out link unless it is given one', () => {
  const email = renderEmail(CONTENT);

  expect(email.optOutUrl).toBeNull();
  expect(email.html).not.toContain('Stop these emails');
});
