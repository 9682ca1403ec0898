import { expect, it } from 'vitest';
import { runDueJobs } from '../support/clock.js';
import { sendConcurrently } from '../support/concurrent-requests.js';
import { smtp } from '../support/server.js';
import { createContact, createUser } from '../support/users.js';

async function receiveEmails() {
  await runDueJobs();
  return smtp.takeEmails();
}

it('tells the contact who added them', async () => {
  await createContact(await createUser(), { sendIntroduction: true });

  expect(await receiveEmails()).toMatchObject([
    { to: 'sam@example.com', subject: 'Maya Lindqvist added you as an SOS contact' },
  ]);
});

it('has an opt-out link', async () => {
  await createContact(await createUser(), { sendIntroduction: true });

  const [email] = await receiveEmails();

  expect(email?.text).toMatch(/https:\/\/holdfast\.example\/opt-out\/[0-9a-f]{32}/);
});

it('is not sent unless the user asks', async () => {
  await createContact(await createUser());

  expect(await receiveEmails()).toEqual([]);
});

it('is skipped for a contact without an email address', async () => {
  const user = await createUser();

  await createContact(user, { phone: '+447700900123', email: null, sendIntroduction: true });

  expect(await receiveEmails()).toEqual([]);
});

it('goes to a corrected address', async () => {
  const user = await createUser();
  const { id } = await createContact(user, { email: 'sma@example.com', sendIntroduction: true });
  await receiveEmails();

  await user.api.patch(`/contacts/${id}`, { email: 'sam@example.com', sendIntroduction: true });

  expect(await receiveEmails()).toMatchObject([{ to: 'sam@example.com' }]);
});

it('is not repeated when the contact is deleted and added again', async () => {
  const user = await createUser();
  const { id } = await createContact(user, { sendIntroduction: true });

  await user.api.delete(`/contacts/${id}`);
  await createContact(user, { sendIntroduction: true });

  expect(await receiveEmails()).toHaveLength(1);
});

it('is sent once for concurrent requests', async () => {
  const user = await createUser();
  const { id } = await createContact(user);

  await sendConcurrently(4, () => user.api.patch(`/contacts/${id}`, { sendIntroduction: true }));

  expect(await receiveEmails()).toHaveLength(1);
});

it('reaches one mailbox 5 times a day at most, across accounts and address tags', async () => {
  await sendConcurrently(7, async index =>
    createContact(await createUser(), {
      email: `sam+${index}@example.com`,
      sendIntroduction: true,
    }),
  );

  expect(await receiveEmails()).toHaveLength(5);
});
