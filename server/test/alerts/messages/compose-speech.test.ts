import { expect, it } from 'vitest';
import { composeAlertSpeech } from '../../../src/alerts/messages/compose-speech.js';
import { createMessageInput, FIX } from './message-input.js';

it('starts with who needs help', () => {
  expect(composeAlertSpeech(createMessageInput())).toMatch(/^Maya Lindqvist needs help\./);
});

it('says how to respond', () => {
  expect(composeAlertSpeech(createMessageInput())).toContain('Press 1 if you’re responding.');
});

it('reads out the message', () => {
  const speech = composeAlertSpeech(createMessageInput({ alert: { message: 'Walking home' } }));

  expect(speech).toContain('Maya’s message: Walking home.');
});

it('reads phone numbers digit by digit', () => {
  const speech = composeAlertSpeech(createMessageInput());

  expect(speech).toContain('call 9 9 9');
  expect(speech).toContain('plus 4 4 7 7 0 0 9 0 0 0 0 1');
});

it('refers only to the written messages that this contact is sent', () => {
  const speech = composeAlertSpeech(createMessageInput({ channels: ['call', 'email'] }));

  expect(speech).toContain('Their location is in your email.');
});

it('reads out the coordinates to a contact who is only called', () => {
  const speech = composeAlertSpeech(createMessageInput({ channels: ['call'] }));

  expect(speech).toContain('latitude 51.5007, longitude minus 0.1246.');
});

it('gives the age of an old fix', () => {
  const location = { ...FIX, capturedAt: '2027-01-15T18:00:00.000Z' };

  const speech = composeAlertSpeech(createMessageInput({ alert: { location } }));

  expect(speech).toContain('approximate location, from 3 hours ago,');
});

it('marks a test in its first sentence', () => {
  const speech = composeAlertSpeech(createMessageInput({ alert: { reason: 'test' } }));

  expect(speech).toMatch(/^Maya Lindqvist sent a test alert\./);
});

it('says whom to call from another country', () => {
  expect(composeAlertSpeech(createMessageInput())).toContain('call your local police');
});

it('says that the emergency services have not been contacted', () => {
  expect(composeAlertSpeech(createMessageInput())).toContain(
    'Holdfast doesn’t contact the emergency services.',
  );
});

it('ends with a warning against the callback number under duress', () => {
  const speech = composeAlertSpeech(createMessageInput({ alert: { reason: 'duress' } }));

  expect(speech).toMatch(/0 0 0 1\. Don’t call it\.$/);
});

it.each([
  ['America/St_Johns', 'at 17:30 GMT minus 3 30.'],
  ['Asia/Tokyo', 'at 06:00 GMT plus 9.'],
])('reads the offset of %s in words', (timeZone, expected) => {
  expect(composeAlertSpeech(createMessageInput({ user: { timeZone } }))).toContain(expected);
});
