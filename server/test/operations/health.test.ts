import supertest from 'supertest';
import { expect, it } from 'vitest';
import { getDatabaseUrl } from '../../dev/databases.js';
import { createApp } from '../../src/app.js';
import { createDatabase, createPool } from '../../src/db/database.js';
import { anonymousApi } from '../support/api-client.js';
import { context } from '../support/server.js';

it('passes while the database answers and the queue takes jobs', async () => {
  expect(await anonymousApi.get('/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
});

it('fails when the queue has stalled', async () => {
  const app = createApp({ context, purchaseVerifier: null, isQueueStalled: () => true });

  expect(await supertest(app).get('/health')).toMatchObject({
    status: 503,
    body: { code: 'queue_stalled' },
  });
});

it('fails when the database is unreachable', async () => {
  const pool = createPool(getDatabaseUrl('holdfast_missing'), 1, context.logger);
  const app = createApp({
    context: { ...context, pool, db: createDatabase(pool) },
    purchaseVerifier: null,
    isQueueStalled: () => false,
  });

  expect(await supertest(app).get('/health')).toMatchObject({
    status: 503,
    body: { code: 'database_unreachable' },
  });
});
