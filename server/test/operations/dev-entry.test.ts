import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { expect, it } from 'vitest';
import { createDeployment, startEntry } from './support/production-server.js';
import { findFreePort, POLL_OPTIONS } from './support/programs.js';

async function listMailboxSubjects(webPort: number) {
  const response = await supertest(`http://127.0.0.1:${webPort}`).get('/email');
  return (response.body as { subject: string }[]).map(email => email.subject).sort();
}

it('shows the emails, texts and calls of the paid seed account in the mailbox', async () => {
  const { url, settings } = await createDeployment();
  const webPort = await findFreePort();
  const server = startEntry('dev/main.ts', {
    DATABASE_URL: settings.DATABASE_URL,
    PORT: settings.PORT,
    MAILBOX_WEB_PORT: String(webPort),
    MAILBOX_SMTP_PORT: String(await findFreePort()),
  });
  await server.waitForOutput('Sign in');
  const session = await supertest(url)
    .post('/auth/login')
    .send({ email: 'paid@holdfast.test', password: 'holdfast-dev' });

  await supertest(url)
    .post('/alerts')
    .auth((session.body as { token: string }).token, { type: 'bearer' })
    .send({ id: randomUUID(), reason: 'button', location: null, ageMs: 5000 });

  await expect
    .poll(() => listMailboxSubjects(webPort), POLL_OPTIONS)
    .toEqual([
      'Call to +447700900123',
      'Call to +447700900456',
      'Maya Lindqvist needs help (SOS)',
      'Maya Lindqvist needs help (SOS)',
      'Text to +447700900123',
      'Text to +447700900456',
    ]);
});
