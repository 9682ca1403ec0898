import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createApiClient } from '../support/api-client.js';
import { ROUTES, sendRouteRequest } from '../support/openapi-routes.js';
import { db } from '../support/server.js';
import { createUser } from '../support/users.js';

it('has only these public routes', () => {
  expect(ROUTES.filter(route => route.isPublic).map(route => route.name)).toEqual([
    'POST /auth/signup',
    'POST /auth/login',
    'POST /auth/reset',
    'POST /auth/reset/confirm',
    'GET /health',
  ]);
});

it.each(ROUTES.filter(route => !route.isPublic))('$name needs a token', async route => {
  const response = await sendRouteRequest(route, { id: randomUUID() });

  expect(response).toMatchObject({ status: 401, body: { code: 'unauthenticated' } });
});

it('refuses the stored hash of a token', async () => {
  await createUser();
  const { tokenHash } = await db.selectFrom('sessions').selectAll().executeTakeFirstOrThrow();

  expect(await createApiClient(tokenHash).get('/me')).toMatchObject({ status: 401 });
});
