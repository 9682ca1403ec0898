import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { cleanUpDatabase } from '../../src/clean-up.js';
import { sendAlert } from '../support/alerts.js';
import { advanceClock, HOUR_MS, runDueJobs } from '../support/clock.js';
import { context, db, smtp } from '../support/server.js';
import { createContact, createUser } from '../support/users.js';
import { createUserWithContact, listCheckIns, postCheckIn, sendCheckIn } from './support.js';

async function optOutAddress(address: string) {
  await db
    .updateTable('contactAddresses')
    .set({ optedOutAt: new Date() })
    .where('address', '=', address)
    .execute();
}

describe('the email', () => {
  it('says "I\'m OK"', async () => {
    const { user } = await createUserWithContact();

    const [email] = await sendCheckIn(user);

    expect(email).toMatchObject({ to: 'sam@example.com', subject: "Maya Lindqvist: I'm OK" });
  });

  it.each([
    ['the time', 'When: 21:00 GMT on 15 January\n'],
    ['the location', 'https://maps.google.com/?q=51.5007%2C-0.1246'],
    ['an opt-out link', 'https://holdfast.example/opt-out/'],
  ])('has %s', async (_description, expected) => {
    const { user } = await createUserWithContact();

    const [email] = await sendCheckIn(user);

    expect(email?.text).toContain(expected);
  });

  it('says "location unavailable" without a fix', async () => {
    const { user } = await createUserWithContact();

    const [email] = await sendCheckIn(user, { location: null });

    expect(email?.text).toContain('location unavailable');
  });

  it('gives the time at which an offline check-in was made', async () => {
    const { user } = await createUserWithContact();

    const [email] = await sendCheckIn(user, { ageMs: 3 * HOUR_MS });

    expect(email?.text).toContain('When: 18:00 GMT on 15 January (reached us 3 hours later)');
  });

  it.each(['button', 'duress'])('does not say "OK" while a %s alert is active', async reason => {
    const { user } = await createUserWithContact();
    await sendAlert(user, { reason });
    smtp.takeEmails();

    const [email] = await sendCheckIn(user);

    expect(email?.subject).toBe('Maya Lindqvist checked in, but their alert is still active');
    expect(email?.text).not.toContain('OK');
  });
});

describe('recipients', () => {
  it('emails only the contacts marked for check-ins', async () => {
    const { user } = await createUserWithContact();
    await createContact(user, { email: 'ana@example.com', receivesCheckIn: false });

    expect(await sendCheckIn(user)).toMatchObject([{ to: 'sam@example.com' }]);
  });

  it('emails an address that two contacts share once', async () => {
    const { user } = await createUserWithContact();
    await createContact(user, {
      name: 'Ana Okafor',
      email: 'sam@example.com',
      receivesCheckIn: true,
    });

    expect(await sendCheckIn(user)).toHaveLength(1);
  });

  it('skips a contact who opted out', async () => {
    const { user } = await createUserWithContact();
    await createContact(user, { email: 'ana@example.com', receivesCheckIn: true });
    await optOutAddress('sam@example.com');

    expect(await sendCheckIn(user)).toMatchObject([{ to: 'ana@example.com' }]);
  });

  it('does not retry the email to a contact who has been deleted', async () => {
    const { user, contact } = await createUserWithContact();
    smtp.rejectRecipient('sam@example.com', 451);
    await sendCheckIn(user);
    smtp.acceptAllRecipients();

    await user.api.delete(`/contacts/${contact.id}`);
    await advanceClock(5000);

    expect(smtp.takeEmails()).toEqual([]);
  });

  it('refuses a check-in that no contact is marked for, and stores nothing', async () => {
    const user = await createUser();
    await createContact(user, { receivesCheckIn: false });

    const { status, body } = await postCheckIn(user);

    expect(status).toBe(409);
    expect(body).toEqual({
      code: 'no_check_in_contacts',
      message: 'Choose a contact with an email address to get your check-ins.',
    });
    expect(await listCheckIns(user)).toEqual([]);
  });

  it('names the cause when every check-in contact has opted out', async () => {
    const { user } = await createUserWithContact();
    await optOutAddress('sam@example.com');

    const { body } = await postCheckIn(user);

    expect(body).toEqual({
      code: 'no_check_in_contacts',
      message:
        'Your check-in contacts have opted out of emails. Choose someone else to get your check-ins.',
    });
  });
});

describe('state', () => {
  it('is queued until an email is sent', async () => {
    const { user } = await createUserWithContact();

    const { body } = await postCheckIn(user);

    expect(body).toMatchObject({
      state: 'queued',
      checkedInAt: '2027-01-15T21:00:00.000Z',
      sentAt: null,
    });
  });

  it('becomes sent when a retry succeeds', async () => {
    const { user } = await createUserWithContact();
    smtp.rejectRecipient('sam@example.com', 451);
    await sendCheckIn(user);
    expect(await listCheckIns(user)).toMatchObject([{ state: 'queued' }]);

    smtp.acceptAllRecipients();
    await advanceClock(5000);

    expect(smtp.takeEmails()).toHaveLength(1);
    expect(await listCheckIns(user)).toMatchObject([
      { state: 'sent', sentAt: '2027-01-15T21:00:05.000Z' },
    ]);
  });

  it('is sent when one of two addresses is refused', async () => {
    const { user } = await createUserWithContact();
    await createContact(user, { email: 'ana@example.com', receivesCheckIn: true });
    smtp.rejectRecipient('sam@example.com', 550);

    await sendCheckIn(user);

    expect(await listCheckIns(user)).toMatchObject([{ state: 'sent' }]);
  });

  it('is failed when every address is refused', async () => {
    const { user } = await createUserWithContact();
    smtp.rejectRecipient('sam@example.com', 550);

    await sendCheckIn(user);

    expect(await listCheckIns(user)).toMatchObject([{ state: 'failed', sentAt: null }]);
  });
});

describe('records', () => {
  it('makes one check-in of concurrent requests with the same id', async () => {
    const { user } = await createUserWithContact();
    const id = randomUUID();

    const [first, second] = await Promise.all([
      postCheckIn(user, { id }),
      postCheckIn(user, { id }),
    ]);
    await runDueJobs();

    expect(second.body).toEqual(first.body);
    expect(smtp.takeEmails()).toHaveLength(1);
  });

  it('lists check-ins by the time they were made, newest first', async () => {
    const { user } = await createUserWithContact();
    await sendCheckIn(user);
    await advanceClock(HOUR_MS);

    await sendCheckIn(user, { ageMs: 2 * HOUR_MS });

    expect(await listCheckIns(user)).toMatchObject([
      { checkedInAt: '2027-01-15T21:00:00.000Z' },
      { checkedInAt: '2027-01-15T20:00:00.000Z' },
    ]);
  });

  it('deletes check-ins older than 30 days in the daily clean-up', async () => {
    const { user } = await createUserWithContact();
    await sendCheckIn(user);
    await advanceClock(2 * 24 * HOUR_MS);
    await sendCheckIn(user);
    await advanceClock(29 * 24 * HOUR_MS);

    await cleanUpDatabase(context);

    expect(await listCheckIns(user)).toMatchObject([{ checkedInAt: '2027-01-17T21:00:00.000Z' }]);
  });

  it('answers 404 for the id of another user’s check-in', async () => {
    const { user } = await createUserWithContact();
    const { user: otherUser } = await createUserWithContact();
    const { body: checkIn } = await postCheckIn(user);

    const { status } = await postCheckIn(otherUser, { id: checkIn.id });

    expect(status).toBe(404);
    expect(await listCheckIns(otherUser)).toEqual([]);
  });
});

it('accepts a check-in with an invalid age', async () => {
  const { user } = await createUserWithContact();

  expect(await sendCheckIn(user, { ageMs: null })).toHaveLength(1);
});

it('does not send a delayed "I\'m OK" after a later SOS', async () => {
  const { user } = await createUserWithContact();
  smtp.rejectRecipient('sam@example.com', 451);
  await postCheckIn(user);
  await advanceClock(40_000);
  smtp.acceptAllRecipients();

  await sendAlert(user);
  await advanceClock(120_000);

  expect(smtp.takeEmails()).toMatchObject([{ subject: 'Maya Lindqvist needs help (SOS)' }]);
});
