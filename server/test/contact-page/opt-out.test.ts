import supertest from 'supertest';
import { expect, it } from 'vitest';
import type { Contact } from '../../src/contacts/schemas.js';
import { sendAlert } from '../support/alerts.js';
import { getPage, postForm } from '../support/pages.js';
import { httpServer, smtp } from '../support/server.js';
import { createContact, createUser, type TestUser } from '../support/users.js';

/** Alerts Sam, and returns the path in the `List-Unsubscribe` header of the email. */
async function receiveOptOutPath(user: TestUser) {
  await createContact(user);
  await sendAlert(user);
  const header = smtp.takeEmails()[0]?.headerLines.find(({ key }) => key === 'list-unsubscribe');
  return header?.line.match(/\/opt-out\/\w+/)?.[0] ?? '';
}

async function getOptedOutChannels(user: TestUser) {
  const { body } = await user.api.get<Contact[]>('/contacts');
  return body[0]?.optedOutChannels;
}

it('asks before it opts out', async () => {
  const user = await createUser();

  const { text } = await getPage(await receiveOptOutPath(user));

  expect(text).toContain('Stop emails from Maya Lindqvist?');
  expect(await getOptedOutChannels(user)).toEqual([]);
});

it('opts out when the form is posted', async () => {
  const user = await createUser();

  const { text } = await postForm(await receiveOptOutPath(user));

  expect(text).toContain('Emails stopped');
  expect(await getOptedOutChannels(user)).toEqual(['email']);
});

it('accepts a mail provider’s one-click request without a redirect', async () => {
  const user = await createUser();
  const path = await receiveOptOutPath(user);

  const response = await supertest(httpServer).post(path).field('List-Unsubscribe', 'One-Click');

  expect(response.status).toBe(200);
  expect(await getOptedOutChannels(user)).toEqual(['email']);
});

it('offers to undo when the link is opened again', async () => {
  const path = await receiveOptOutPath(await createUser());
  await postForm(path);

  const { text } = await getPage(path);

  expect(text).toContain(`action="${path}/undo"`);
});

it('undoes the opt-out', async () => {
  const user = await createUser();
  const path = await receiveOptOutPath(user);
  await postForm(path);

  const { text } = await postForm(`${path}/undo`);

  expect(text).toContain('Emails are back on');
  expect(await getOptedOutChannels(user)).toEqual([]);
});

it('opens a link that was copied with the punctuation after it', async () => {
  const path = await receiveOptOutPath(await createUser());

  const { text } = await getPage(`${path}).`);

  expect(text).toContain(`action="${path}"`);
});
