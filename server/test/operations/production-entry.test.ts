import { randomBytes } from 'node:crypto';
import { expect, it, onTestFinished } from 'vitest';
import { copyDatabase, dropDatabase } from '../../dev/databases.js';
import {
  createDeployment,
  signUpPaidUser,
  startEntry,
  startProductionServer,
} from './support/production-server.js';
import { findFreePort, POLL_OPTIONS } from './support/programs.js';

async function createEmptyDatabase() {
  const name = `holdfast_test_empty_${randomBytes(4).toString('hex')}`;
  onTestFinished(() => dropDatabase(name));
  return copyDatabase('template0', name);
}

it('stops with one line that names DATABASE_URL when PostgreSQL is unreachable', async () => {
  const { settings } = await createDeployment();
  const port = await findFreePort();

  const server = startEntry('src/main.ts', {
    ...settings,
    DATABASE_URL: `postgres://holdfast:secret@127.0.0.1:${port}/holdfast`,
  });

  expect(await server.exited).toEqual({
    exitCode: 1,
    output: `Cannot connect to PostgreSQL at 127.0.0.1:${port} (connect ECONNREFUSED 127.0.0.1:${port}). Start it, or correct DATABASE_URL.\n`,
  });
});

it('refuses to start on a database that is not migrated', async () => {
  const { settings } = await createDeployment();

  const server = startEntry('src/main.ts', {
    ...settings,
    DATABASE_URL: await createEmptyDatabase(),
  });

  expect(await server.exited).toEqual({
    exitCode: 1,
    output: 'The database at DATABASE_URL lacks migration 0001-accounts. Run npm run migrate.\n',
  });
});

it('migrates an empty database with DATABASE_URL as the only setting', async () => {
  const command = startEntry('src/cli/migrate.ts', { DATABASE_URL: await createEmptyDatabase() });

  const { exitCode, output } = await command.exited;

  expect(exitCode).toBe(0);
  expect(output).toMatch(/^Applied 0001-accounts, 0002-alerts, /);
});

it('fails texts and calls as not available when no adapter is configured', async () => {
  const deployment = await createDeployment();
  await startProductionServer(deployment);
  const user = await signUpPaidUser(deployment, { phone: '+447700900123' });

  await user.sendAlert();

  await expect.poll(user.getAlert, POLL_OPTIONS).toMatchObject({
    deliveries: [
      { state: 'failed', error: 'not_available' },
      { state: 'failed', error: 'not_available' },
    ],
  });
});

it('finishes the email in flight before it exits on SIGTERM', async () => {
  const deployment = await createDeployment();
  const server = await startProductionServer(deployment);
  const user = await signUpPaidUser(deployment, { email: 'sam@example.com' });
  const resumeReplies = deployment.smtp.pauseReplies();
  await user.sendAlert();
  await expect
    .poll(async () => (await user.getAlert()).deliveries[0]?.attemptedAt, POLL_OPTIONS)
    .toBeTypeOf('string');

  const exited = server.stop('SIGTERM');
  await server.waitForOutput('Server draining');
  resumeReplies();

  const { exitCode, output } = await exited;
  expect(exitCode).toBe(0);
  expect(output).toMatch(/Server draining.*"sent".*Server stopped/s);
});
