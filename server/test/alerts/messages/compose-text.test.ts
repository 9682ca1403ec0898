import { expect, it } from 'vitest';
import { composeAlertText } from '../../../src/alerts/messages/compose-text.js';
import { alertReasonSchema } from '../../../src/alerts/response-schemas.js';
import { createMessageInput, DELIVERY_KINDS, MAP_URL, PAGE_URL } from './message-input.js';

/** The ASCII characters of the GSM 03.38 basic alphabet. */
const GSM_TEXT_PATTERN = /^[\w\n !"#$%&'()*+,\-./:;<=>?@]+$/;

it('gives the name, time, links, number and advice before the message', () => {
  const text = composeAlertText(
    createMessageInput({ alert: { message: 'Walking home', photoId: 'photo-1' } }),
  );

  expect(text.split('\n')).toEqual([
    'Maya Lindqvist needs help (SOS). Pressed the SOS button at 21:00 GMT.',
    'Map (accurate to 12 m): https://maps.google.com/?q=51.5007%2C-0.1246',
    'Details: https://holdfast.example/a/0123abcd',
    'Photo: https://holdfast.example/a/0123abcd/photo',
    'Phone: +447700900001',
    "Call Maya now. If there's no answer, call 999 and give them the location.",
    "Automatic text from Holdfast. Reply 1 if you're responding.",
    "Maya's message: Walking home",
  ]);
});

it.each(DELIVERY_KINDS)('writes a %s text in the GSM alphabet for every reason', kind => {
  const texts = alertReasonSchema.options.map(reason =>
    composeAlertText(
      createMessageInput({ kind, round: 2, hasNewLocation: false, alert: { reason } }),
    ),
  );

  expect(texts.join('\n')).toMatch(GSM_TEXT_PATTERN);
});

it('writes the time of a zone west of Greenwich in the GSM alphabet', () => {
  const text = composeAlertText(createMessageInput({ user: { timeZone: 'America/St_Johns' } }));

  expect(text).toContain('at 17:30 GMT-3:30.');
});

it('keeps a long Unicode message whole, after the links', () => {
  const message = `${'ж'.repeat(299)}🆘`;

  const text = composeAlertText(createMessageInput({ alert: { message } }));

  expect(text.slice(text.indexOf(PAGE_URL))).toContain(message);
});

it('says "location unavailable" without a fix', () => {
  const text = composeAlertText(createMessageInput({ alert: { location: null } }));

  expect(text).toContain('location unavailable');
});

it('has no line for a missing callback number', () => {
  const text = composeAlertText(createMessageInput({ user: { phone: null } }));

  expect(text).not.toContain('Phone');
});

it('gives the emergency number under duress', () => {
  const text = composeAlertText(createMessageInput({ alert: { reason: 'duress' } }));

  expect(text).toContain('Call 999, not Maya (+447700900001)');
});

it('warns that the sender of an earphone alert may be overheard', () => {
  const text = composeAlertText(createMessageInput({ alert: { reason: 'earphone' } }));

  expect(text).toContain('Maya may not be able to talk freely.');
});

it.each(DELIVERY_KINDS)('links the location in a %s text', kind => {
  expect(composeAlertText(createMessageInput({ kind }))).toContain(MAP_URL);
});

it('does not report a missing location in an all-clear', () => {
  const text = composeAlertText(
    createMessageInput({ kind: 'all_clear', alert: { location: null } }),
  );

  expect(text).not.toContain('location unavailable');
});
