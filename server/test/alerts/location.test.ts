import { describe, expect, it } from 'vitest';
import { recordResponse } from '../../src/alerts/contact-responses.js';
import type { Alert } from '../../src/alerts/response-schemas.js';
import { endAlert, getAlert, LOCATION, sendAlert, triggerAlert } from '../support/alerts.js';
import { advanceClock, HOUR_MS, MINUTE_MS, runDueJobs } from '../support/clock.js';
import { db, gateway, smtp } from '../support/server.js';
import type { TestUser } from '../support/users.js';
import {
  ANA,
  createUserWithContacts,
  getRecipientId,
  SAFE_SUBJECT,
  SAM,
  startAlert,
  takeDestinations,
  takeSubjects,
} from './fixtures.js';

const NEW_LOCATION = { lat: 51.5101, lng: -0.1342, accuracyM: 8 };
const LAST_KNOWN_LOCATION = { ...LOCATION, ageMs: 3 * HOUR_MS };
const UPDATE_SUBJECT = 'Maya Lindqvist: location update';
const NOTHING_NEW_SUBJECT = 'Maya Lindqvist: no new location';

async function postFix(user: TestUser, alertId: string, location: object) {
  const response = await user.api.post<Alert>(`/alerts/${alertId}/location`, { location });
  await runDueJobs();
  return response.body;
}

describe('a posted fix', () => {
  it('applies to every active alert', async () => {
    const user = await createUserWithContacts();
    const first = await startAlert(user);
    const second = await startAlert(user, { reason: 'timer' });

    await postFix(user, second.id, NEW_LOCATION);

    expect(await getAlert(user, first.id)).toMatchObject({ location: NEW_LOCATION });
  });

  it('reaches a duress alert through the id of an alert that has ended', async () => {
    const user = await createUserWithContacts();
    const { id } = await startAlert(user);
    const duressAlert = await startAlert(user, { reason: 'duress' });
    await endAlert(user, id, 'safe');

    const endedAlert = await postFix(user, id, NEW_LOCATION);

    expect(endedAlert).toMatchObject({ location: LOCATION });
    expect(await getAlert(user, duressAlert.id)).toMatchObject({ location: NEW_LOCATION });
  });

  it('never replaces a newer one', async () => {
    const user = await createUserWithContacts();
    const { id } = await startAlert(user);

    const alert = await postFix(user, id, { ...NEW_LOCATION, ageMs: 6000 });

    expect(alert).toMatchObject({ location: LOCATION });
  });

  it('is refused if it is impossible', async () => {
    const user = await createUserWithContacts();
    const { id } = await startAlert(user);

    expect(await postFix(user, id, { ...LOCATION, lng: 181 })).toMatchObject({
      code: 'invalid_input',
    });
  });
});

describe('the first fresh fix', () => {
  it('is preceded by the last known one, marked approximate with its age', async () => {
    await sendAlert(await createUserWithContacts(), { location: LAST_KNOWN_LOCATION });

    expect(smtp.takeEmails()[0]?.text).toContain('approximate, 3 hours old');
  });

  it('goes in the SOS when it arrives in the cancel window', async () => {
    const user = await createUserWithContacts();
    const { id } = await triggerAlert(user, { location: LAST_KNOWN_LOCATION });

    await postFix(user, id, NEW_LOCATION);
    await advanceClock(5000);

    expect(smtp.takeEmails().map(email => email.text)).toEqual([
      expect.stringContaining('51.5101%2C-0.1342'),
    ]);
  });

  it.each([null, LAST_KNOWN_LOCATION])(
    'is sent at once after an SOS with %j, with live updates off',
    async location => {
      const user = await createUserWithContacts({ plan: 'monthly', contacts: [SAM] });
      const { id } = await startAlert(user, { location });

      await postFix(user, id, NEW_LOCATION);

      expect(smtp.takeEmails()[0]?.text).toContain('51.5101%2C-0.1342');
      expect(gateway.takeTexts()[0]?.text).toContain('51.5101%2C-0.1342');
    },
  );

  it('is sent when network delay has made the last known fix look newer', async () => {
    const user = await createUserWithContacts();
    const location = { ...LOCATION, ageMs: 2000, isApproximate: true };
    const { id } = await startAlert(user, { location, ageMs: 5000 });

    await postFix(user, id, { ...NEW_LOCATION, ageMs: 7000 });

    expect(smtp.takeEmails()[0]?.text).toContain('51.5101%2C-0.1342');
  });

  it('is the only fix that is sent at once', async () => {
    const user = await createUserWithContacts();
    const { id } = await startAlert(user, { location: null });

    await postFix(user, id, LAST_KNOWN_LOCATION);
    await postFix(user, id, LOCATION);
    await postFix(user, id, NEW_LOCATION);

    expect(takeSubjects()).toEqual([UPDATE_SUBJECT]);
  });

  it('is not texted to a contact who is waiting for their turn', async () => {
    const user = await createUserWithContacts({
      plan: 'monthly',
      contacts: [SAM, ANA],
      settings: { mode: 'sequential' },
    });
    const { id } = await startAlert(user, { location: null });

    await postFix(user, id, NEW_LOCATION);

    expect(takeDestinations()).toEqual([
      `email ${ANA.email}`,
      `email ${SAM.email}`,
      `text ${SAM.phone}`,
    ]);
  });
});

describe('live updates', () => {
  /** Sam has responded, so no further round comes between the updates. */
  async function startLiveAlert(updateIntervalMin: number, fields: object = {}) {
    const settings = { liveUpdates: true, updateIntervalMin };
    const user = await createUserWithContacts({ plan: 'monthly', contacts: [SAM], settings });
    const alert = await startAlert(user, fields);
    await recordResponse(db, getRecipientId(alert, SAM.name));
    return { user, alertId: alert.id };
  }

  it('emails the latest fix at the chosen interval', async () => {
    const { user, alertId } = await startLiveAlert(2);
    await postFix(user, alertId, NEW_LOCATION);

    await advanceClock(2 * MINUTE_MS - 1);
    expect(takeSubjects()).toEqual([]);

    await advanceClock(1);
    expect(smtp.takeEmails()[0]?.text).toContain('51.5101%2C-0.1342');
  });

  it('says when nothing new has arrived', async () => {
    const { user, alertId } = await startLiveAlert(5);
    await postFix(user, alertId, NEW_LOCATION);

    await advanceClock(10 * MINUTE_MS);

    expect(takeSubjects()).toEqual([UPDATE_SUBJECT, NOTHING_NEW_SUBJECT]);
  });

  it('does not count the last known fix as new when it is posted again', async () => {
    const { user, alertId } = await startLiveAlert(5, { location: LAST_KNOWN_LOCATION });
    await postFix(user, alertId, LAST_KNOWN_LOCATION);

    await advanceClock(5 * MINUTE_MS);

    expect(takeSubjects()).toEqual([NOTHING_NEW_SUBJECT]);
  });

  it('stops after 2 hours and says so', async () => {
    await startLiveAlert(50);

    await advanceClock(2 * HOUR_MS);
    expect(takeSubjects()).toEqual([
      NOTHING_NEW_SUBJECT,
      NOTHING_NEW_SUBJECT,
      'Maya Lindqvist: location updates have stopped',
    ]);

    await advanceClock(2 * HOUR_MS);
    expect(takeSubjects()).toEqual([]);
  });

  it('stops when the alert ends', async () => {
    const { user, alertId } = await startLiveAlert(5);

    await endAlert(user, alertId, 'safe');
    await advanceClock(3 * HOUR_MS);

    expect(takeSubjects()).toEqual([SAFE_SUBJECT]);
    expect(gateway.takeTexts()).toHaveLength(1);
  });

  it('stops when the setting is turned off', async () => {
    const { user } = await startLiveAlert(60);

    await user.api.patch('/settings', { liveUpdates: false });
    await advanceClock(3 * HOUR_MS);

    expect(takeSubjects()).toEqual([]);
  });

  it('sends one update after an outage of several intervals', async () => {
    await startLiveAlert(1);
    smtp.rejectRecipient(SAM.email, 451);
    await advanceClock(3 * MINUTE_MS);

    smtp.acceptAllRecipients();
    await advanceClock(15_000);

    expect(takeSubjects()).toEqual([NOTHING_NEW_SUBJECT]);
  });
});

it('applies a fix to an active alert when the alert that it names has been deleted', async () => {
  const user = await createUserWithContacts();
  const deletedAlert = await triggerAlert(user, { resolution: 'cancelled' });
  await user.api.delete('/alerts');
  const duressAlert = await startAlert(user, { reason: 'duress' });

  await user.api.post(`/alerts/${deletedAlert.id}/location`, {
    location: { ...LOCATION, lat: 52 },
  });

  expect(await getAlert(user, duressAlert.id)).toMatchObject({ location: { lat: 52 } });
});
