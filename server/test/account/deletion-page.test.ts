import supertest from 'supertest';
import { expect, it } from 'vitest';
import { triggerAlert } from '../support/alerts.js';
import { anonymousApi } from '../support/api-client.js';
import { sendConcurrently } from '../support/concurrent-requests.js';
import { listDatabaseRows } from '../support/database-rows.js';
import { httpServer } from '../support/server.js';
import { createContact, createUser, PASSWORD } from '../support/users.js';

function submitForm(email: string, password = PASSWORD) {
  return supertest(httpServer).post('/delete-account').type('form').send({ email, password });
}

it('shows a form that needs no script', async () => {
  const { text } = await anonymousApi.get('/delete-account');

  expect(text).toContain('method="post" action="/delete-account"');
  expect(text).not.toContain('<script');
});

it('deletes the account', async () => {
  await createUser({ email: 'maya@example.com' });

  const { text } = await submitForm(' Maya@example.com');

  expect(text).toContain('Your account has been deleted');
  expect(await listDatabaseRows()).toEqual([]);
});

it('deletes nothing with a wrong password', async () => {
  const user = await createUser();

  const { text } = await submitForm(user.email, 'wrong password');

  expect(text).toContain('That email address and password don’t match.');
  expect(await user.api.get('/me')).toMatchObject({ status: 200 });
});

it('keeps a refused email address in its field, as text', async () => {
  const { text } = await submitForm('"><b>maya');

  expect(text).toContain('value="&quot;&gt;&lt;b&gt;maya"');
});

it('shows an error beside an empty field', async () => {
  const { text } = await submitForm('maya@example.com', '');

  expect(text).toContain('id="password-error">Enter your password.');
});

it('answers a request without a form with 400', async () => {
  expect(await anonymousApi.post('/delete-account')).toMatchObject({
    status: 400,
    type: 'text/html',
  });
});

it('shares the limit on failed sign-ins', async () => {
  const { email } = await createUser();
  await sendConcurrently(10, () => anonymousApi.post('/auth/login', { email, password: 'wrong' }));

  const response = await submitForm(email);

  expect(response).toMatchObject({ status: 429, headers: { 'retry-after': '900' } });
});

it('says that the deletion waits for an active alert', async () => {
  const user = await createUser();
  await createContact(user);
  await triggerAlert(user);

  const { text } = await submitForm(user.email);

  expect(text).toContain('An alert is still active');
});

it('shows the same page during a duress alert as with no alert', async () => {
  const userWithoutAlert = await createUser();
  const user = await createUser();
  await createContact(user);
  await triggerAlert(user, { reason: 'duress' });

  const { status, text } = await submitForm(userWithoutAlert.email);

  expect(await submitForm(user.email)).toMatchObject({ status, text });
});
