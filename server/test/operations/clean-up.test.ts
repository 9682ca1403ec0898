import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { cleanUpDatabase } from '../../src/clean-up.js';
import type { DB } from '../../src/db/schema.generated.js';
import { sendAlert } from '../support/alerts.js';
import { anonymousApi } from '../support/api-client.js';
import { advanceClockWithoutJobs, DAY_MS, MINUTE_MS, runDueJobs } from '../support/clock.js';
import { context, db, smtp } from '../support/server.js';
import { createContact, createUser, type TestUser } from '../support/users.js';

async function countRows(table: keyof DB) {
  return (await db.selectFrom(table).selectAll().execute()).length;
}

async function requestPasswordReset() {
  const { email } = await createUser();
  await anonymousApi.post('/auth/reset', { email });
  await runDueJobs();
  smtp.takeEmails();
}

async function insertPhoto(user: TestUser, isPending: boolean) {
  const now = new Date();
  await db
    .insertInto('photos')
    .values({ userId: user.id, jpeg: Buffer.alloc(1), isPending, takenAt: now, createdAt: now })
    .execute();
}

it.each([
  [14, 1],
  [16, 0],
])('after %i minutes leaves %i reset codes', async (minuteCount, expectedCount) => {
  await requestPasswordReset();
  advanceClockWithoutJobs(minuteCount * MINUTE_MS);

  await cleanUpDatabase(context);

  expect(await countRows('passwordResets')).toBe(expectedCount);
});

it('deletes only the rate limits that have expired', async () => {
  await db
    .insertInto('rateLimits')
    .values([
      { key: 'expired', expire: Date.now() - 1 },
      { key: 'current', expire: Date.now() + 1 },
    ])
    .execute();

  await cleanUpDatabase(context);

  expect(await db.selectFrom('rateLimits').select('key').execute()).toEqual([{ key: 'current' }]);
});

it.each([
  [29, 200],
  [61, 404],
])('after %i days leaves a contact’s link answering %i', async (dayCount, expectedStatus) => {
  const user = await createUser();
  await createContact(user);
  await sendAlert(user);
  const [linkPath = ''] = /\/a\/\w+/.exec(smtp.takeEmails()[0]?.text ?? '') ?? [];
  advanceClockWithoutJobs(dayCount * DAY_MS);

  await cleanUpDatabase(context);

  expect((await anonymousApi.get(linkPath)).status).toBe(expectedStatus);
});

it('deletes a routine email that has been sent', async () => {
  await requestPasswordReset();

  await cleanUpDatabase(context);

  expect(await countRows('routineEmails')).toBe(0);
});

it('keeps a routine email that is still queued', async () => {
  await createContact(await createUser(), { sendIntroduction: true });

  await cleanUpDatabase(context);

  await runDueJobs();
  expect(smtp.takeEmails()).toHaveLength(1);
});

it('keeps a check-in’s state', async () => {
  const user = await createUser();
  await createContact(user, { receivesCheckIn: true });
  await user.api.post('/checkins', { id: randomUUID(), location: null });
  await runDueJobs();
  smtp.takeEmails();

  await cleanUpDatabase(context);

  expect((await user.api.get('/checkins')).body).toMatchObject([{ state: 'sent' }]);
});

it('deletes a photo that no alert uses', async () => {
  await insertPhoto(await createUser(), false);

  await cleanUpDatabase(context);

  expect(await countRows('photos')).toBe(0);
});

it('keeps the photo of a past alert and the photo for the next one', async () => {
  const user = await createUser();
  await createContact(user);
  await insertPhoto(user, true);
  await sendAlert(user);
  smtp.takeEmails();
  await insertPhoto(user, true);

  await cleanUpDatabase(context);

  expect(await countRows('photos')).toBe(2);
});
