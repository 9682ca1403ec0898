import { describe, expect, it } from 'vitest';
import { composeAlertEmail } from '../../../src/alerts/messages/compose-email.js';
import { createMessageInput, DELIVERY_KINDS, FIX, MAP_URL, PAGE_URL } from './message-input.js';

describe.each(DELIVERY_KINDS)('%s email', kind => {
  const email = composeAlertEmail(createMessageInput({ kind }));

  it('leads with the name of the user', () => {
    expect(email.subject).toMatch(/^Maya Lindqvist/);
    expect(email.text).toMatch(/^Maya Lindqvist/);
  });

  it('holds the time', () => {
    expect(email.text).toContain('21:00 GMT');
  });

  it('holds the callback number', () => {
    expect(email.text).toContain('+44 7700 900001');
  });

  it('links the location', () => {
    expect(email.text).toContain(MAP_URL);
  });

  it('has an opt-out link', () => {
    expect(email.optOutUrl).toBe('https://holdfast.example/opt-out/4567ef89');
  });
});

describe('SOS email', () => {
  it.each([
    ['button', 'Pressed the SOS button at 21:00 GMT.'],
    ['voice', 'Asked their phone to send an SOS at 21:00 GMT.'],
    ['earphone', 'Sent a discreet SOS with their earphones at 21:00 GMT.'],
    ['bluetooth', 'Pressed their Bluetooth SOS button at 21:00 GMT.'],
    ['widget', 'Pressed the SOS shortcut on their phone at 21:00 GMT.'],
    ['message_ext', 'Sent an SOS from a messaging app at 21:00 GMT.'],
    ['timer', 'Their safety timer ran out at 21:00 GMT.'],
  ] as const)('says how a %s alert was raised', (reason, expected) => {
    const email = composeAlertEmail(createMessageInput({ alert: { reason } }));

    expect(email.subject).toBe('Maya Lindqvist needs help (SOS)');
    expect(email.text).toContain(expected);
  });

  it.each([MAP_URL, PAGE_URL, `${PAGE_URL}/photo`])('links %s in both parts', url => {
    const email = composeAlertEmail(createMessageInput({ alert: { photoId: 'photo-1' } }));

    expect(email.text).toContain(`\n${url}\n`);
    expect(email.html).toContain(`href="${url}"`);
  });

  it('uses the email address of a user who has no name', () => {
    const email = composeAlertEmail(createMessageInput({ user: { name: null } }));

    expect(email.subject).toBe('maya@example.com needs help (SOS)');
  });

  it('quotes the note of a timer', () => {
    const email = composeAlertEmail(
      createMessageInput({ alert: { reason: 'timer', note: 'On the roof' } }),
    );

    expect(email.text).toContain('Maya’s timer note:\n“On the roof”');
  });

  it('does not call a missed check-in an SOS', () => {
    const email = composeAlertEmail(createMessageInput({ alert: { reason: 'missed_checkin' } }));

    expect(email.subject).toBe('Maya Lindqvist missed a check-in');
    expect(email.text).not.toContain('SOS');
  });

  it('warns against calling under duress', () => {
    const email = composeAlertEmail(createMessageInput({ alert: { reason: 'duress' } }));

    expect(email.text).toContain('Calling Maya may be unsafe\nThey may have been forced to cancel');
  });

  it('does not link the callback number under duress', () => {
    const email = composeAlertEmail(createMessageInput({ alert: { reason: 'duress' } }));

    expect(email.html).not.toContain('tel:+447700900001');
  });

  it('marks a test in the subject and the body', () => {
    const email = composeAlertEmail(createMessageInput({ alert: { reason: 'test' } }));

    expect(email.subject).toBe('Maya Lindqvist sent a test alert (TEST)');
    expect(email.text).toContain('This is only a test');
  });

  it('says "location unavailable" without a fix', () => {
    const email = composeAlertEmail(createMessageInput({ alert: { location: null } }));

    expect(email.text).toContain('location unavailable');
    expect(email.text).not.toContain('maps.google.com');
  });

  it('gives the age of an old fix', () => {
    const location = { ...FIX, capturedAt: '2027-01-15T18:00:00.000Z' };

    const email = composeAlertEmail(createMessageInput({ alert: { location } }));

    expect(email.text).toContain('approximate, 3 hours old');
  });

  it('says when a late alert was raised', () => {
    const triggeredAt = new Date('2027-01-14T23:00:00Z');

    const email = composeAlertEmail(createMessageInput({ alert: { triggeredAt } }));

    expect(email.text).toContain('Pressed the SOS button at 23:00 GMT on 14 January.');
    expect(email.text).toContain('raised 22 hours ago and is only reaching you now');
  });

  it('says that nobody has responded in a repeat round', () => {
    const email = composeAlertEmail(createMessageInput({ round: 2 }));

    expect(email.subject).toBe('Maya Lindqvist still needs help (SOS)');
    expect(email.text).toContain('nobody has responded yet');
  });
});

describe('location email', () => {
  it('keeps the last location when nothing is new', () => {
    const email = composeAlertEmail(
      createMessageInput({ kind: 'location_update', hasNewLocation: false }),
    );

    expect(email.subject).toBe('Maya Lindqvist: no new location');
    expect(email.text).toContain(MAP_URL);
  });

  it('says why updates have stopped', () => {
    const email = composeAlertEmail(createMessageInput({ kind: 'updates_stopped' }));

    expect(email.text).toContain('Location updates stop after 2 hours.');
  });

  it('says that a test is a test in the summary, which inboxes preview', () => {
    const email = composeAlertEmail(
      createMessageInput({ kind: 'location_update', alert: { reason: 'test' } }),
    );

    expect(email.text).toContain('Their test alert from 21:00 GMT is still active.');
  });
});

describe.each(['location_update', 'updates_stopped'] as const)('%s email read first', kind => {
  const email = composeAlertEmail(createMessageInput({ kind }));

  it('opens by saying that the user still needs help', () => {
    expect(email.text.split('\n\n').slice(0, 2)).toEqual([
      'Maya Lindqvist still needs help',
      'Their alert from 21:00 GMT is still active.',
    ]);
  });

  it('says what to do', () => {
    expect(email.text).toContain('1. Call Maya now.\n2. If there’s no answer, call 999');
  });
});

describe('ending email', () => {
  it.each([
    ['safe', `Maya pressed “I'm safe” and ended the alert at 21:00 GMT.`],
    ['stopped', 'Maya ended the alert at 21:00 GMT. It was a false alarm.'],
    ['checked_in', 'Maya checked in at 21:00 GMT, which ended the alert.'],
  ] as const)('says who ended an alert as %s', (resolution, expected) => {
    const email = composeAlertEmail(
      createMessageInput({ kind: 'all_clear', alert: { resolution } }),
    );

    expect(email.text).toContain(expected);
  });

  it('does not report a missing location in an all-clear', () => {
    const email = composeAlertEmail(
      createMessageInput({ kind: 'all_clear', alert: { location: null } }),
    );

    expect(email.text).not.toContain('location unavailable');
  });

  it('names the contact who ended the alert', () => {
    const email = composeAlertEmail(createMessageInput({ kind: 'contact_resolution' }));

    expect(email.text).toContain('Sam Okafor said at 21:00 GMT that Maya is safe.');
  });

  it('says that the user has not confirmed a contact’s resolution', () => {
    const email = composeAlertEmail(createMessageInput({ kind: 'contact_resolution' }));

    expect(email.text).toContain('Maya has not confirmed');
  });
});

it('says whom to call from another country', () => {
  expect(composeAlertEmail(createMessageInput()).text).toContain('call your local police');
});
