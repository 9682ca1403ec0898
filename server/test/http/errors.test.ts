import supertest from 'supertest';
import { expect, it } from 'vitest';
import { anonymousApi } from '../support/api-client.js';
import { httpServer } from '../support/server.js';

it('answers an unknown route with 404', async () => {
  const response = await anonymousApi.get('/unknown');

  expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
});

it('answers malformed JSON with 400', async () => {
  const response = await supertest(httpServer).post('/alerts').type('json').send('{"id":');

  expect(response).toMatchObject({ status: 400, body: { code: 'malformed_request' } });
});

it('answers a body over 32 kB with 413', async () => {
  const response = await anonymousApi.post('/alerts', { message: 'a'.repeat(33_000) });

  expect(response).toMatchObject({ status: 413, body: { code: 'too_large' } });
});

it('sets the API version header even when the body cannot be parsed', async () => {
  const response = await supertest(httpServer).post('/alerts').type('json').send('{"id":');

  expect(response.get('Holdfast-Api-Version')).toBe('1');
});
