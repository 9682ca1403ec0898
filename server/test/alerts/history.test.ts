import { describe, expect, it } from 'vitest';
import type { AlertPage } from '../../src/alerts/response-schemas.js';
import { endAlert, sendAlert, triggerAlert } from '../support/alerts.js';
import { advanceClock, advanceClockWithoutJobs, HOUR_MS, MINUTE_MS } from '../support/clock.js';
import { db, takeMessages } from '../support/server.js';
import { createContact, createUser, type TestUser } from '../support/users.js';
import { createUserWithContacts, insertPendingPhoto } from './fixtures.js';

async function listAlerts(user: TestUser, query = '') {
  return (await user.api.get<AlertPage>(`/alerts?${query}`)).body;
}

async function storeCancelledAlerts(user: TestUser, count: number, intervalMs: number) {
  const ids = [];
  for (let index = 0; index < count; index += 1) {
    ids.push((await triggerAlert(user, { resolution: 'cancelled' })).id);
    advanceClockWithoutJobs(intervalMs);
  }
  return ids;
}

async function sendAndEndAlert(user: TestUser, fields: object = {}) {
  const { id } = await sendAlert(user, fields);
  await endAlert(user, id, 'safe');
  takeMessages();
  return id;
}

describe('listing', () => {
  it('returns 20 alerts to a page, newest first', async () => {
    const user = await createUserWithContacts();
    const ids = await storeCancelledAlerts(user, 21, 1000);

    const firstPage = await listAlerts(user);
    const secondPage = await listAlerts(user, `cursor=${firstPage.nextCursor}`);

    expect(firstPage.alerts.map(alert => alert.id)).toEqual(ids.slice(1).reverse());
    expect(secondPage).toMatchObject({ alerts: [{ id: ids[0] }], nextCursor: null });
  });

  it('pages through alerts that share one timestamp', async () => {
    const user = await createUserWithContacts();
    const ids = await storeCancelledAlerts(user, 22, 0);

    const firstPage = await listAlerts(user);
    const secondPage = await listAlerts(user, `cursor=${firstPage.nextCursor}`);

    expect([...firstPage.alerts, ...secondPage.alerts].map(alert => alert.id).sort()).toEqual(
      ids.sort(),
    );
  });

  it('answers a malformed cursor with 400', async () => {
    const user = await createUserWithContacts();

    expect(await user.api.get('/alerts?cursor=yesterday')).toMatchObject({ status: 400 });
  });

  it('filters the active alerts', async () => {
    const user = await createUserWithContacts();
    await sendAndEndAlert(user);
    const { id } = await triggerAlert(user);

    expect(await listAlerts(user, 'filter=active')).toMatchObject({ alerts: [{ id }] });
  });

  it('shows no other user’s alerts', async () => {
    await triggerAlert(await createUserWithContacts());

    expect(await listAlerts(await createUser())).toEqual({ alerts: [], nextCursor: null });
  });

  it('keeps the name and result of a contact who was deleted', async () => {
    const user = await createUser();
    const contact = await createContact(user);
    await sendAndEndAlert(user);

    await user.api.delete(`/contacts/${contact.id}`);

    expect((await listAlerts(user)).alerts).toMatchObject([
      {
        recipients: [{ name: 'Sam Okafor', contactId: null }],
        deliveries: [{ state: 'sent', contactId: null }],
      },
    ]);
  });
});

describe('deleting', () => {
  it('removes one alert', async () => {
    const user = await createUserWithContacts();
    const [deletedId, keptId] = await storeCancelledAlerts(user, 2, 1000);

    await user.api.delete(`/alerts/${deletedId}`);

    expect(await listAlerts(user)).toMatchObject({ alerts: [{ id: keptId }] });
    expect(await user.api.get(`/alerts/${deletedId}`)).toMatchObject({ status: 404 });
  });

  it('refuses an active alert', async () => {
    const user = await createUserWithContacts();
    const { id } = await triggerAlert(user);

    expect(await user.api.delete(`/alerts/${id}`)).toMatchObject({
      status: 409,
      body: { code: 'alert_active' },
    });
  });

  it('removes all alerts but the active ones', async () => {
    const user = await createUserWithContacts();
    await storeCancelledAlerts(user, 2, 1000);
    const { id } = await triggerAlert(user);

    await user.api.delete('/alerts');

    expect(await listAlerts(user)).toMatchObject({ alerts: [{ id }] });
  });

  it('erases the locations, the text and the recipients at once', async () => {
    const user = await createUserWithContacts();
    const id = await sendAndEndAlert(user, { message: 'Walking home', note: 'Canal path' });

    await user.api.delete(`/alerts/${id}`);

    expect(await db.selectFrom('alerts').selectAll().execute()).toMatchObject([
      { location: null, initialLocation: null, message: '', note: '' },
    ]);
    expect(await db.selectFrom('recipients').selectAll().execute()).toEqual([]);
  });

  it('deletes the alert’s photo and keeps the pending one', async () => {
    const user = await createUserWithContacts();
    await insertPendingPhoto(user);
    await sendAndEndAlert(user);
    const pendingPhotoId = await insertPendingPhoto(user);

    await user.api.delete('/alerts');

    expect(await db.selectFrom('photos').select('id').execute()).toEqual([{ id: pendingPhotoId }]);
  });

  it('leaves no row after a day', async () => {
    const user = await createUserWithContacts();
    await sendAndEndAlert(user);

    await user.api.delete('/alerts');
    await advanceClock(24 * HOUR_MS);

    expect(await db.selectFrom('alerts').selectAll().execute()).toEqual([]);
  });

  it('sends nothing when the alert’s request is retried afterwards', async () => {
    const user = await createUserWithContacts();
    const id = await sendAndEndAlert(user);
    await user.api.delete(`/alerts/${id}`);

    const alert = await triggerAlert(user, { id });
    await advanceClock(MINUTE_MS);

    expect(alert).toMatchObject({ state: 'resolved', location: null });
  });
});
