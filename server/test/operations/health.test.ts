import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { expect, it } from 'vitest';
import { getDatabaseUrl } from '../../dev/databases.js';
import { createApp } from '../../src/app.js';
import { createDatabase, createPool } from '../../src/db/database.js';
import { enqueueJobs } from '../../src/queue/jobs.js';
import { getAlert, triggerAlert } from '../support/alerts.js';
import { anonymousApi } from '../support/api-client.js';
import { advanceClockWithoutJobs, runDueJobs } from '../support/clock.js';
import { context, db, smtp } from '../support/server.js';
import { createContact, createUser } from '../support/users.js';
import { POLL_OPTIONS } from './support/programs.js';

const DUE_JOB = { task: 'dispatch_alert', rowId: randomUUID(), userId: randomUUID() };

it('passes while a job has waited for 30 s', async () => {
  await enqueueJobs(db, [DUE_JOB]);
  advanceClockWithoutJobs(30_000);

  expect(await anonymousApi.get('/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
});

it('fails when a job has waited for 31 s and none is in progress', async () => {
  await enqueueJobs(db, [DUE_JOB]);
  advanceClockWithoutJobs(31_000);

  expect(await anonymousApi.get('/health')).toMatchObject({
    status: 503,
    body: { code: 'queue_stalled' },
  });
});

it('passes while a backlog is being worked through', async () => {
  const user = await createUser();
  await createContact(user);
  const resumeReplies = smtp.pauseReplies();
  const alert = await triggerAlert(user, { ageMs: 5000 });
  const jobsFinished = runDueJobs();
  await expect
    .poll(async () => (await getAlert(user, alert.id)).deliveries[0]?.attemptedAt, POLL_OPTIONS)
    .toBeTypeOf('string');
  await enqueueJobs(db, [DUE_JOB]);
  advanceClockWithoutJobs(31_000);

  const response = await anonymousApi.get('/health');

  resumeReplies();
  await jobsFinished;
  smtp.takeEmails();
  expect(response.status).toBe(200);
});

it('fails when the database is unreachable', async () => {
  const pool = createPool(getDatabaseUrl('holdfast_missing'), 1, context.logger);
  const app = createApp({
    context: { ...context, pool, db: createDatabase(pool) },
    purchaseVerifier: null,
  });

  expect(await supertest(app).get('/health')).toMatchObject({
    status: 503,
    body: { code: 'database_unreachable' },
  });
});
