import { expect, it } from 'vitest';
import { sendPassReminder } from '../../src/entitlements/pass-reminder.js';
import { advanceClock, DAY_MS, runDueJobs } from '../support/clock.js';
import { postReceipt } from '../support/purchases.js';
import { db, smtp } from '../support/server.js';
import { createUser } from '../support/users.js';

it('is emailed 3 days before the pass ends', async () => {
  const user = await createUser({ email: 'maya@example.com' });
  await postReceipt(user, 'pass');
  await advanceClock(28 * DAY_MS - 1);
  expect(smtp.takeEmails()).toEqual([]);

  await advanceClock(1);

  expect(smtp.takeEmails()).toMatchObject([
    { to: 'maya@example.com', subject: 'Your Holdfast pass ends on 15 February' },
  ]);
});

it('is not repeated by a restore', async () => {
  const user = await createUser();
  await postReceipt(user, 'pass', '2027-01-15T21:00Z');
  await advanceClock(29 * DAY_MS);

  await postReceipt(user, 'pass', '2027-01-15T21:00Z');
  await runDueJobs();

  expect(smtp.takeEmails()).toHaveLength(1);
});

it('is not repeated when its job runs again', async () => {
  const user = await createUser();
  await postReceipt(user, 'pass');
  await advanceClock(28 * DAY_MS);

  await sendPassReminder(db, user.id);
  await runDueJobs();

  expect(smtp.takeEmails()).toHaveLength(1);
});

it('concerns only the later of two passes', async () => {
  const user = await createUser();
  await postReceipt(user, 'pass', '2027-01-05T21:00Z');
  await postReceipt(user, 'pass', '2027-01-15T21:00Z');

  await advanceClock(31 * DAY_MS);

  expect(smtp.takeEmails()).toMatchObject([{ subject: 'Your Holdfast pass ends on 15 February' }]);
});

it('is not sent after the user subscribes', async () => {
  const user = await createUser();
  await postReceipt(user, 'pass');
  await postReceipt(user, 'monthly');

  await advanceClock(31 * DAY_MS);

  expect(smtp.takeEmails()).toEqual([]);
});

it('is not sent for a pass that has already ended', async () => {
  await postReceipt(await createUser(), 'pass', '2026-12-01T12:00Z');

  await runDueJobs();

  expect(smtp.takeEmails()).toEqual([]);
});
