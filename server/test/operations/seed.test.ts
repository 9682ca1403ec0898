import { expect, it } from 'vitest';
import { seedDatabase } from '../../dev/seed/seed-database.js';
import { anonymousApi, createApiClient } from '../support/api-client.js';
import { db } from '../support/server.js';

async function signIn(email: string) {
  const response = await anonymousApi.post<{ token: string }>('/auth/login', {
    email,
    password: 'holdfast-dev',
  });
  return createApiClient(response.body.token);
}

it.each([
  ['free@holdfast.test', 'free'],
  ['paid@holdfast.test', 'monthly'],
])('creates %s on the %s plan', async (email, plan) => {
  await seedDatabase(db);

  const api = await signIn(email);

  expect((await api.get('/entitlement')).body).toMatchObject({ plan });
});

it('creates the history once when it runs twice', async () => {
  await seedDatabase(db);
  await seedDatabase(db);

  const api = await signIn('paid@holdfast.test');

  expect((await api.get('/alerts')).body).toMatchObject({
    alerts: [
      { reason: 'button' },
      { reason: 'timer' },
      { reason: 'bluetooth' },
      { reason: 'test' },
    ],
  });
  expect((await api.get('/checkins')).body).toMatchObject([
    { state: 'sent' },
    { state: 'sent' },
    { state: 'sent' },
  ]);
});
