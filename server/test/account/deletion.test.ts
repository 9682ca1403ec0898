import { describe, expect, it } from 'vitest';
import { endAlert, sendAlert } from '../support/alerts.js';
import { anonymousApi } from '../support/api-client.js';
import { advanceClock, advanceClockWithoutJobs, DAY_MS, runDueJobs } from '../support/clock.js';
import { listDatabaseRows } from '../support/database-rows.js';
import { findPagePath } from '../support/pages.js';
import { createPopulatedUser } from '../support/populated-user.js';
import { smtp, takeMessages } from '../support/server.js';
import { createContact, createUser, PASSWORD, type TestUser } from '../support/users.js';

function deleteAccount(user: TestUser, password = PASSWORD) {
  return user.api.delete('/me', { password });
}

async function createUserWithAlert(reason: string) {
  const user = await createUser();
  await createContact(user, { receivesCheckIn: true });
  const alert = await sendAlert(user, { reason });
  const pagePath = findPagePath(smtp.takeEmails());
  expect(await anonymousApi.get(pagePath)).toMatchObject({ status: 200 });
  return { user, alertId: alert.id, pagePath };
}

describe('with no active alert', () => {
  it('needs the password', async () => {
    const user = await createUser();

    const response = await deleteAccount(user, 'wrong password');

    expect(response.status).toBe(403);
    expect(await user.api.get('/me')).toMatchObject({ status: 200 });
  });

  it('leaves no row and no job', async () => {
    const user = await createPopulatedUser();
    await anonymousApi.post('/auth/login', { email: user.email, password: 'wrong password' });
    await anonymousApi.post('/auth/reset', { email: user.email });
    await endAlert(user, user.alertId, 'safe');
    takeMessages();

    const response = await deleteAccount(user);

    expect(response.status).toBe(204);
    expect(await listDatabaseRows()).toEqual([]);
  });

  it('revokes the contacts’ links', async () => {
    const { user, alertId, pagePath } = await createUserWithAlert('button');
    await endAlert(user, alertId, 'safe');
    takeMessages();

    await deleteAccount(user);

    expect(await anonymousApi.get(pagePath)).toMatchObject({ status: 404 });
  });
});

describe('during an alert', () => {
  it('is pending, and the user stays signed in', async () => {
    const { user } = await createUserWithAlert('button');

    await deleteAccount(user);
    await advanceClock(30_000);

    expect(await user.api.get('/me')).toMatchObject({ body: { isDeletionPending: true } });
  });

  it('takes effect after the all-clear', async () => {
    const { user, alertId } = await createUserWithAlert('button');
    await deleteAccount(user);

    await endAlert(user, alertId, 'safe');
    await advanceClock(10_000);

    expect(smtp.takeEmails()).toMatchObject([{ subject: 'Maya Lindqvist is safe' }]);
    expect(await listDatabaseRows()).toEqual([]);
  });

  it('waits for an all-clear that is being retried', async () => {
    const { user, alertId } = await createUserWithAlert('button');
    await deleteAccount(user);
    smtp.rejectRecipient('sam@example.com', 451);
    await endAlert(user, alertId, 'safe');
    await advanceClock(20_000);

    smtp.acceptAllRecipients();
    await advanceClock(30_000);

    expect(smtp.takeEmails()).toMatchObject([{ subject: 'Maya Lindqvist is safe' }]);
    expect(await listDatabaseRows()).toEqual([]);
  });

  it('takes effect when the alert expires, despite a daily missed check-in alert', async () => {
    const { user } = await createUserWithAlert('button');
    await user.api.patch('/checkins/schedule', { missedAlertEnabled: true });
    await deleteAccount(user);

    advanceClockWithoutJobs(DAY_MS);
    await advanceClock(10_000);

    takeMessages();
    expect(await listDatabaseRows()).toEqual([]);
  });
});

describe('during a duress alert', () => {
  async function listStatusesFromDeletion(user: TestUser) {
    const credentials = { email: user.email, password: PASSWORD };
    return {
      deletion: (await deleteAccount(user)).status,
      profile: (await user.api.get('/me')).status,
      signIn: (await anonymousApi.post('/auth/login', credentials)).status,
      signUp: (await anonymousApi.post('/auth/signup', credentials)).status,
    };
  }

  it('gives the same responses as with no alert', async () => {
    const { user } = await createUserWithAlert('duress');
    const expected = { deletion: 204, profile: 401, signIn: 401, signUp: 201 };

    expect(await listStatusesFromDeletion(await createUser())).toEqual(expected);
    expect(await listStatusesFromDeletion(user)).toEqual(expected);
  });

  it('sends no reset code afterwards', async () => {
    const { user } = await createUserWithAlert('duress');
    await deleteAccount(user);

    await anonymousApi.post('/auth/reset', { email: user.email });
    await runDueJobs();

    expect(smtp.takeEmails()).toEqual([]);
  });

  it('keeps the alert open for the contacts', async () => {
    const { user, pagePath } = await createUserWithAlert('duress');

    await deleteAccount(user);
    await advanceClock(30_000);

    expect((await anonymousApi.get(pagePath)).text).toContain('51.5007');
  });

  it('signs the user out once the alert that they can see has ended', async () => {
    const { user, alertId } = await createUserWithAlert('button');
    await sendAlert(user, { reason: 'duress' });
    takeMessages();
    await deleteAccount(user);

    await endAlert(user, alertId, 'safe');
    await advanceClock(10_000);

    expect(await user.api.get('/me')).toMatchObject({ status: 401 });
  });

  it('takes effect when the alert expires', async () => {
    const { user } = await createUserWithAlert('duress');
    await deleteAccount(user);

    advanceClockWithoutJobs(DAY_MS);
    await advanceClock(10_000);

    takeMessages();
    expect(await listDatabaseRows()).toEqual([]);
  });
});
