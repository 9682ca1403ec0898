/** Importing this module gives the test file a running server with its own database. */
import { once } from 'node:events';
import { sql } from 'kysely';
import { pino } from 'pino';
import { afterAll, afterEach, beforeEach, expect, vi } from 'vitest';
import { devPurchaseVerifier } from '../../dev/purchase-verifier.js';
import { createApp } from '../../src/app.js';
import { createDatabase, createPool } from '../../src/db/database.js';
import { createMailer } from '../../src/messaging/mailer.js';
import { createTaskGroups } from '../../src/task-groups.js';
import { FakeMessageGateway } from './fake-message-gateway.js';
import { SmtpListener } from './smtp-listener.js';
import { createTestDatabase } from './test-database.js';

/** `Date` is frozen at this time until a test advances it. */
export const START_TIME = new Date('2027-01-15T21:00:00Z');
const PUBLIC_URL = 'https://holdfast.example';

export const logLines: string[] = [];
export const smtp = new SmtpListener();
export const gateway = new FakeMessageGateway();

const database = await createTestDatabase();
const logger = pino({}, { write: line => logLines.push(line) });
const pool = createPool(database.url, 8, logger);
const mailer = createMailer({
  smtpUrl: await smtp.start(),
  from: 'Holdfast <alerts@holdfast.example>',
  maxConnections: 5,
});

export const db = createDatabase(pool);
export const context = { db, pool, logger, publicUrl: PUBLIC_URL };
export const taskGroups = createTaskGroups(context, {
  alertMailer: mailer,
  routineMailer: mailer,
  gateway,
});
export const httpServer = createApp({
  context,
  purchaseVerifier: devPurchaseVerifier,
  isQueueStalled: () => false,
}).listen(0, '127.0.0.1');
await once(httpServer, 'listening');

/** Returns every message sent since the last take, on all channels. */
export function takeMessages() {
  return { emails: smtp.takeEmails(), texts: gateway.takeTexts(), calls: gateway.takeCalls() };
}

export async function resetServer() {
  vi.useFakeTimers({ toFake: ['Date'], now: START_TIME });
  smtp.acceptAllRecipients();
  gateway.resetOutcomes();
  logLines.length = 0;
  await sql`
    delete from users;
    delete from rate_limits;
    delete from sms_opt_outs;
    select from graphile_worker.complete_jobs(array(select id from graphile_worker.jobs));
  `.execute(db);
}

beforeEach(resetServer);

afterEach(() => {
  expect(takeMessages(), 'unexpected messages').toEqual({ emails: [], texts: [], calls: [] });
});

afterAll(async () => {
  httpServer.close();
  mailer.close();
  await smtp.stop();
  await pool.end();
  await database.drop();
});
