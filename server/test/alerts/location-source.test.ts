/** The user is signed in on a phone that they carry, and on a tablet that stays at home. */
import { describe, expect, it } from 'vitest';
import { createSession } from '../../src/http/sessions.js';
import { getAlert, LOCATION, triggerAlert } from '../support/alerts.js';
import { createApiClient } from '../support/api-client.js';
import { advanceClock, MINUTE_MS } from '../support/clock.js';
import { db, takeMessages } from '../support/server.js';
import { PASSWORD, type TestUser } from '../support/users.js';
import { createUserWithTimer, putTimer } from '../timers/support.js';
import { createUserWithContacts, startAlert } from './fixtures.js';

const HOME = { lat: 51.5608, lng: -0.1631, accuracyM: 8 };
const STREET = { lat: 51.5101, lng: -0.1342, accuracyM: 8 };

async function signInDevice(user: TestUser): Promise<TestUser> {
  const token = await createSession(db, user.id);
  return { ...user, token, api: createApiClient(token) };
}

function postFix(device: TestUser, alertId: string, location: object) {
  return device.api.post(`/alerts/${alertId}/location`, { location });
}

describe('an alert', () => {
  it('ignores a fix from a device that did not raise it', async () => {
    const phone = await createUserWithContacts();
    const { id } = await startAlert(phone);

    const response = await postFix(await signInDevice(phone), id, HOME);

    expect(response).toMatchObject({ status: 200, body: { location: LOCATION } });
  });

  it('ignores a fix from a device that has only sent a test alert', async () => {
    const phone = await createUserWithContacts();
    const tablet = await signInDevice(phone);
    const { id } = await startAlert(phone);
    const testAlert = await startAlert(tablet, { reason: 'test' });

    await postFix(tablet, testAlert.id, HOME);

    expect(await getAlert(phone, id)).toMatchObject({ location: LOCATION });
  });

  it('takes a fix from a device that has raised another alert', async () => {
    const phone = await createUserWithContacts();
    const tablet = await signInDevice(phone);
    const { id } = await startAlert(phone);
    await advanceClock(MINUTE_MS);
    const secondAlert = await startAlert(tablet);

    await postFix(tablet, secondAlert.id, HOME);

    expect(await getAlert(phone, id)).toMatchObject({ location: HOME });
  });

  it('follows the device that made a duplicate trigger', async () => {
    const phone = await createUserWithContacts();
    const { id } = await startAlert(await signInDevice(phone), { location: HOME });
    await triggerAlert(phone);

    expect((await postFix(phone, id, STREET)).body).toMatchObject({ location: STREET });
  });

  it('takes a fix from any device once its own has been signed out', async () => {
    const phone = await createUserWithContacts();
    const tablet = await signInDevice(phone);
    const { id } = await startAlert(phone);
    await tablet.api.delete('/me/other-sessions');

    expect((await postFix(tablet, id, HOME)).body).toMatchObject({ location: HOME });
  });

  it('takes a fix from its device after a sign-out and a new sign-in', async () => {
    const phone = await createUserWithContacts();
    const { id } = await startAlert(phone);
    await phone.api.post('/auth/logout');

    const response = await postFix(await signInDevice(phone), id, STREET);

    expect(response.body).toMatchObject({ location: STREET });
  });

  it('takes a fix from its device after a password change there', async () => {
    const phone = await createUserWithContacts();
    const { id } = await startAlert(phone);
    await phone.api.put('/me/password', { password: PASSWORD, newPassword: 'a new password' });

    expect((await postFix(phone, id, STREET)).body).toMatchObject({ location: STREET });
  });

  it('takes a fix from any device if it was stored without one', async () => {
    const phone = await createUserWithContacts();
    const { id } = await startAlert(phone);
    await db.updateTable('alerts').set({ sourceTokenHash: null }).execute();

    const response = await postFix(await signInDevice(phone), id, HOME);

    expect(response.body).toMatchObject({ location: HOME });
  });
});

describe('a timer', () => {
  async function advanceToFiring(durationMs = 10 * MINUTE_MS) {
    await advanceClock(durationMs);
    takeMessages();
  }

  it('ignores a fix from a device that did not start it', async () => {
    const { user: phone, timer } = await createUserWithTimer();

    await putTimer(await signInDevice(phone), timer.id, { location: HOME });
    await advanceToFiring();

    expect(await getAlert(phone, timer.id)).toMatchObject({ location: LOCATION });
  });

  it('follows the device that extends it', async () => {
    const { user: phone, timer } = await createUserWithTimer();
    const tablet = await signInDevice(phone);

    await putTimer(tablet, timer.id, { durationSec: 1500, location: HOME });
    await putTimer(phone, timer.id, { location: STREET });
    await advanceToFiring(25 * MINUTE_MS);

    expect(await getAlert(phone, timer.id)).toMatchObject({ location: HOME });
  });

  it('passes its device on to its alert', async () => {
    const { user: phone, timer } = await createUserWithTimer();
    await advanceToFiring();

    const response = await postFix(await signInDevice(phone), timer.id, HOME);

    expect(response.body).toMatchObject({ location: LOCATION });
  });

  it.each([
    ['before', 10 * MINUTE_MS - 1],
    ['after', 10 * MINUTE_MS],
  ])('keeps its location when another device fires it %s the server', async (_order, delayMs) => {
    const { user: phone, timer } = await createUserWithTimer();
    await advanceToFiring(delayMs);

    const fields = { id: timer.id, reason: 'timer', location: HOME };
    const alert = await triggerAlert(await signInDevice(phone), fields);

    expect(alert).toMatchObject({ location: LOCATION });
  });
});
