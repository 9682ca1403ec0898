import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { sendAlert } from '../support/alerts.js';
import { anonymousApi } from '../support/api-client.js';
import { db, logLines, smtp, takeMessages } from '../support/server.js';
import { createContact, createUser } from '../support/users.js';

function formatErrorLine(error: unknown) {
  const lines: string[] = [];
  createLogger('error', { write: line => lines.push(line) }).error({ err: error }, 'Failed');
  return lines.join();
}

it('logs a request with its route pattern and the id that the client receives', async () => {
  const response = await anonymousApi.get('/a/0123456789abcdef');

  expect(JSON.parse(logLines.join())).toMatchObject({
    requestId: response.headers['x-request-id'],
    method: 'GET',
    route: '/a/:token',
    statusCode: 404,
  });
});

it.each(['/a/0123456789abcdef', '/unknown/0123456789abcdef', '/health?t=0123456789abcdef'])(
  'leaves the token in %s out of the log',
  async path => {
    await anonymousApi.get(path);

    expect(logLines).toHaveLength(1);
    expect(logLines[0]).not.toContain('0123456789abcdef');
  },
);

it('logs an alert without its token, coordinates, addresses or message', async () => {
  const user = await createUser({ plan: 'monthly' });
  await createContact(user, { email: 'sam@example.com', phone: '+447700900123' });
  smtp.rejectRecipient('sam@example.com', 550);

  await sendAlert(user, { message: 'Walking home' });

  takeMessages();
  expect(logLines.join()).toContain('address_rejected');
  expect(logLines.join()).not.toContain(user.token);
  expect(logLines.join()).not.toMatch(/51\.5007|sam@example|7700900|Walking home|Maya|Okafor/);
});

it('logs a constraint violation without the failing row', async () => {
  const error = await sql`insert into sms_opt_outs (phone) values ('+447700900123')`
    .execute(db)
    .catch((reason: unknown) => reason);

  const line = formatErrorLine(error);

  expect(JSON.parse(line)).toMatchObject({
    err: { code: '23502', table: 'sms_opt_outs', column: 'created_at' },
  });
  expect(line).not.toContain('7700900123');
});

it('logs a wrapped data exception without the rejected value', async () => {
  const cause = await sql`select 'sam@example.com'::uuid`
    .execute(db)
    .catch((reason: unknown) => reason);

  const line = formatErrorLine(new Error('Query failed', { cause }));

  expect(JSON.parse(line)).toMatchObject({ err: { cause: { code: '22P02' } } });
  expect(line).not.toContain('sam@example.com');
});
