import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { pino } from 'pino';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import type { Alert } from '../../../src/alerts/response-schemas.js';
import { createDatabase, createPool } from '../../../src/db/database.js';
import { grantPlan } from '../../../src/entitlements/grant-plan.js';
import { SmtpListener } from '../../support/smtp-listener.js';
import { createTestDatabase } from '../../support/test-database.js';
import { findFreePort, startProgram } from './programs.js';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '../../..');

type Settings = Record<string, string>;

/** Runs an entry point with `settings` as its only configuration. */
export function startEntry(entryPath: string, settings: Settings) {
  return startProgram(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: SERVER_DIRECTORY,
    env: { PATH: process.env.PATH, ...settings },
  });
}

/** Gives the test a database, an SMTP server and the settings that point to them. */
export async function createDeployment() {
  const database = await createTestDatabase();
  const smtp = new SmtpListener();
  const port = await findFreePort();
  const settings = {
    DATABASE_URL: database.url,
    SMTP_URL: await smtp.start(),
    MAIL_FROM: 'Holdfast <alerts@holdfast.example>',
    PUBLIC_URL: 'https://holdfast.example',
    PORT: String(port),
  };
  onTestFinished(async () => {
    await smtp.stop();
    await database.drop();
  });
  return { url: `http://127.0.0.1:${port}`, settings, smtp };
}

type Deployment = Awaited<ReturnType<typeof createDeployment>>;

export async function startProductionServer(deployment: Deployment, extraSettings: Settings = {}) {
  const server = startEntry('src/main.ts', { ...deployment.settings, ...extraSettings });
  await server.waitForOutput('Server listening');
  return server;
}

async function grantMonthlyPlan({ settings }: Deployment, userId: string) {
  const db = createDatabase(createPool(settings.DATABASE_URL, 1, pino({ level: 'silent' })));
  await grantPlan(db, userId, 'monthly');
  await db.destroy();
}

/** Signs up Maya Lindqvist on the monthly plan, with Sam Okafor as her only contact. */
export async function signUpPaidUser(deployment: Deployment, contactFields: object) {
  const email = 'maya@example.com';
  const api = supertest.agent(deployment.url);
  const session = await api.post('/auth/signup').send({ email, password: 'correct horse battery' });
  const { token, user } = session.body as { token: string; user: { id: string } };
  api.auth(token, { type: 'bearer' });
  await api.patch('/me').send({ name: 'Maya Lindqvist' }).expect(200);
  await api
    .post('/contacts')
    .send({ name: 'Sam Okafor', ...contactFields })
    .expect(201);
  await grantMonthlyPlan(deployment, user.id);

  const alertId = randomUUID();
  const location = { lat: 51.5007, lng: -0.1246, accuracyM: 12 };
  const getAlert = async () => (await api.get(`/alerts/${alertId}`)).body as Alert;
  return {
    /** Posts an alert whose cancel window has already passed. */
    sendAlert: (fields: object = {}) =>
      api
        .post('/alerts')
        .send({ id: alertId, reason: 'button', location, ageMs: 5000, ...fields })
        .expect(200),
    getAlert,
    getStateByChannel: async () =>
      Object.fromEntries(
        (await getAlert()).deliveries.map(({ channel, state }) => [channel, state]),
      ),
  };
}
