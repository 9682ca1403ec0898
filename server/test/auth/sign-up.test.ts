import { expect, it } from 'vitest';
import type { Session } from '../../src/auth/schemas.js';
import { anonymousApi, createApiClient } from '../support/api-client.js';
import { countStatuses, sendConcurrently } from '../support/concurrent-requests.js';
import { db } from '../support/server.js';
import { createUser, PASSWORD } from '../support/users.js';

function signUp(fields: object = {}) {
  return anonymousApi.post<Session>('/auth/signup', {
    email: 'maya@example.com',
    password: PASSWORD,
    ...fields,
  });
}

it('returns a token for the new account', async () => {
  const response = await signUp();

  const profile = await createApiClient(response.body.token).get('/me');

  expect(response.status).toBe(201);
  expect(profile).toMatchObject({ status: 200, body: { email: 'maya@example.com', name: null } });
});

it('stores the region that the phone reports', async () => {
  const region = { countryCode: 'GB', emergencyNumber: '999', timeZone: 'Europe/London' };

  const response = await signUp(region);

  expect(response.body.user).toMatchObject(region);
});

it('uses the defaults in place of an invalid region', async () => {
  const response = await signUp({ countryCode: '419', emergencyNumber: '', timeZone: 'GMT+01:00' });

  expect(response.body.user).toMatchObject({
    countryCode: null,
    emergencyNumber: '112',
    timeZone: 'UTC',
  });
});

it('stores the password as a bcrypt hash', async () => {
  await signUp();

  const user = await db.selectFrom('users').select('passwordHash').executeTakeFirstOrThrow();

  expect(user.passwordHash).toMatch(/^\$2b\$12\$/);
});

it('does not store the token', async () => {
  const response = await signUp();

  const session = await db.selectFrom('sessions').selectAll().executeTakeFirstOrThrow();

  expect(JSON.stringify(session)).not.toContain(response.body.token);
});

it('names every invalid field', async () => {
  const response = await signUp({ email: 'maya@gmail', password: 'short' });

  expect(response).toMatchObject({
    status: 400,
    body: {
      fieldErrors: {
        email: 'Enter an email address like name@example.com.',
        password: 'Use at least 8 characters.',
      },
    },
  });
});

it('refuses an address that has an account, whatever its case', async () => {
  await createUser({ email: 'maya@example.com' });

  const response = await signUp({ email: ' Maya@Example.com ' });

  expect(response).toMatchObject({ status: 409, body: { code: 'email_taken' } });
});

it('creates one account from concurrent requests', async () => {
  const responses = await sendConcurrently(3, () => signUp());

  expect(countStatuses(responses)).toEqual({ 201: 1, 409: 2 });
});

it('allows 100 attempts an hour from one IP address', async () => {
  await createUser({ email: 'maya@example.com' });

  const responses = await sendConcurrently(102, () => signUp());

  expect(countStatuses(responses)).toEqual({ 409: 100, 429: 2 });
});
