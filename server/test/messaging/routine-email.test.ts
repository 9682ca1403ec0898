import { expect, it } from 'vitest';
import { enqueueRoutineEmail, SEND_ROUTINE_EMAIL_TASK } from '../../src/messaging/routine-email.js';
import { enqueueJobs } from '../../src/queue/jobs.js';
import { advanceClock, runDueJobs } from '../support/clock.js';
import { db, logLines, smtp, START_TIME } from '../support/server.js';
import { createContact, createUser, type TestUser } from '../support/users.js';

function enqueueEmail(user: TestUser, optOutUrl: string | null = null) {
  return enqueueRoutineEmail(db, {
    userId: user.id,
    to: 'sam@example.com',
    content: { subject: 'Hello', tone: 'info', heading: 'Hello', optOutUrl },
    expiresAt: new Date('2027-01-15T21:01:00Z'),
  });
}

function getEmailState(id: string) {
  return db
    .selectFrom('routineEmails')
    .select(['state', 'sentAt'])
    .where('id', '=', id)
    .executeTakeFirst();
}

async function createUserWithOptedOutContact() {
  const user = await createUser();
  await createContact(user, { email: 'sam@example.com' });
  await db.updateTable('contactAddresses').set({ optedOutAt: new Date() }).execute();
  return user;
}

it('sends the email and records when', async () => {
  const id = await enqueueEmail(await createUser());

  await runDueJobs();

  expect(smtp.takeEmails()).toMatchObject([{ to: 'sam@example.com', subject: 'Hello' }]);
  expect(await getEmailState(id)).toEqual({ state: 'sent', sentAt: START_TIME });
});

it('erases the address and the content after sending', async () => {
  await enqueueEmail(await createUser());

  await runDueJobs();

  expect(smtp.takeEmails()).toHaveLength(1);
  expect(await db.selectFrom('routineEmailContents').selectAll().execute()).toEqual([]);
});

it('sends once when its job is repeated', async () => {
  const user = await createUser();
  const id = await enqueueEmail(user);
  await runDueJobs();

  await enqueueJobs(db, [{ task: SEND_ROUTINE_EMAIL_TASK, rowId: id, userId: user.id }]);
  await runDueJobs();

  expect(smtp.takeEmails()).toHaveLength(1);
});

it('retries a temporary failure after 5 s, then after 10 s', async () => {
  smtp.rejectRecipient('sam@example.com', 451);
  const id = await enqueueEmail(await createUser());
  await advanceClock(5000);

  smtp.acceptAllRecipients();
  await advanceClock(20_000);

  expect(smtp.takeEmails()).toHaveLength(1);
  expect(await getEmailState(id)).toEqual({
    state: 'sent',
    sentAt: new Date('2027-01-15T21:00:15Z'),
  });
});

it('stops retrying at the expiry', async () => {
  smtp.rejectRecipient('sam@example.com', 451);
  const id = await enqueueEmail(await createUser());

  await advanceClock(60_000);

  expect(await getEmailState(id)).toEqual({ state: 'failed', sentAt: null });
});

it('fails at once when the address is rejected', async () => {
  smtp.rejectRecipient('sam@example.com', 550);
  const id = await enqueueEmail(await createUser());

  await runDueJobs();

  expect(await getEmailState(id)).toEqual({ state: 'failed', sentAt: null });
});

it('logs a failure without the address', async () => {
  smtp.rejectRecipient('sam@example.com', 550);
  await enqueueEmail(await createUser());

  await runDueJobs();

  expect(logLines.join()).toContain('responseCode=550');
  expect(logLines.join()).not.toContain('sam@example.com');
});

it('does not send to a contact who has opted out', async () => {
  const user = await createUserWithOptedOutContact();
  const id = await enqueueEmail(user, 'https://holdfast.example/opt-out/0123');

  await runDueJobs();

  expect(await getEmailState(id)).toEqual({ state: 'failed', sentAt: null });
});

it('sends an account email to an address that has opted out as a contact', async () => {
  await enqueueEmail(await createUserWithOptedOutContact());

  await runDueJobs();

  expect(smtp.takeEmails()).toHaveLength(1);
});
