import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  endAlert,
  getAlert,
  LOCATION,
  postAlert,
  sendAlert,
  triggerAlert,
} from '../support/alerts.js';
import { advanceClock, advanceClockWithoutJobs, HOUR_MS } from '../support/clock.js';
import { sendConcurrently } from '../support/concurrent-requests.js';
import { createUserWithContacts, SOS_SUBJECT, startAlert, takeSubjects } from './fixtures.js';

describe('the 30 s rule', () => {
  it('makes one alert from 20 concurrent triggers', async () => {
    const user = await createUserWithContacts();

    const alerts = await sendConcurrently(20, () => triggerAlert(user));
    await advanceClock(5000);

    expect(new Set(alerts.map(alert => alert.id)).size).toBe(1);
    expect(takeSubjects()).toEqual([SOS_SUBJECT]);
  });

  it('answers a trigger after 29 s with the active alert and no new cancel window', async () => {
    const user = await createUserWithContacts();
    const { id } = await triggerAlert(user);
    await advanceClock(29_000);

    const duplicate = await sendAlert(user, { reason: 'bluetooth' });

    expect(duplicate).toMatchObject({ id, reason: 'button', cancelWindowRemainingMs: 0 });
    expect(takeSubjects()).toEqual([SOS_SUBJECT]);
  });

  it('raises a second alert after 31 s and leaves the first running', async () => {
    const user = await createUserWithContacts();
    const { id } = await triggerAlert(user);
    await advanceClock(31_000);

    await sendAlert(user);

    expect(await getAlert(user, id)).toMatchObject({ state: 'sent' });
    expect(takeSubjects()).toEqual([SOS_SUBJECT, SOS_SUBJECT]);
  });

  it('merges a duplicate that arrives minutes after its trigger', async () => {
    const user = await createUserWithContacts();
    const { id } = await triggerAlert(user);
    advanceClockWithoutJobs(130_000);

    expect(await triggerAlert(user, { ageMs: 120_000 })).toMatchObject({ id });
  });

  it('keeps apart two triggers that only arrive together', async () => {
    const user = await createUserWithContacts();
    const { id } = await triggerAlert(user, { ageMs: HOUR_MS });

    expect(await triggerAlert(user)).not.toMatchObject({ id });
  });

  it('raises a new alert right after a cancel', async () => {
    const user = await createUserWithContacts();
    const { id } = await triggerAlert(user);
    await endAlert(user, id, 'cancel');

    expect(await triggerAlert(user)).toMatchObject({ state: 'pending' });
  });

  it('sends a late duplicate whose alert has ended meanwhile', async () => {
    const user = await createUserWithContacts();
    const { id } = await triggerAlert(user);
    await endAlert(user, id, 'cancel');
    await advanceClock(60_000);

    await sendAlert(user, { ageMs: 58_000 });

    expect(takeSubjects()).toEqual([SOS_SUBJECT]);
  });

  it('gives the alert the location of its duplicate', async () => {
    const user = await createUserWithContacts();
    await triggerAlert(user, { location: null });

    expect(await triggerAlert(user, { location: LOCATION })).toMatchObject({ location: LOCATION });
  });

  describe.each(['timer', 'missed_checkin', 'test', 'duress'])('a %s alert', reason => {
    it('is not merged into an active alert', async () => {
      const user = await createUserWithContacts();
      await triggerAlert(user);

      expect(await triggerAlert(user, { reason })).toMatchObject({ reason });
    });

    it('has no later trigger merged into it', async () => {
      const user = await createUserWithContacts();
      await triggerAlert(user, { reason });

      expect(await triggerAlert(user)).toMatchObject({ reason: 'button' });
    });
  });
});

describe('ending an alert that has a duplicate', () => {
  /** The clock stands at 3 s, the alert was triggered at 0 s and its duplicate at 2 s. */
  async function triggerTwice() {
    const user = await createUserWithContacts();
    const { id: alertId } = await triggerAlert(user);
    const duplicateId = randomUUID();
    await advanceClock(2000);
    await triggerAlert(user, { id: duplicateId });
    await advanceClock(1000);
    return { user, alertId, duplicateId };
  }

  it.each(['cancel', 'stop', 'safe'])('refuses a %s pressed before the duplicate', async action => {
    const { user, alertId } = await triggerTwice();

    const response = await user.api.post(`/alerts/${alertId}/${action}`, { ageMs: 2000 });
    await advanceClock(2000);

    expect(response).toMatchObject({ status: 409, body: { code: 'outdated_ending' } });
    expect(takeSubjects()).toEqual([SOS_SUBJECT]);
  });

  it('refuses a resolution in POST /alerts that was pressed before the duplicate', async () => {
    const { user, alertId } = await triggerTwice();

    const response = await postAlert(user, {
      id: alertId,
      resolution: 'cancelled',
      resolutionAgeMs: 2000,
    });

    expect(response).toMatchObject({ status: 409, body: { code: 'outdated_ending' } });
  });

  it('accepts an ending pressed after the duplicate', async () => {
    const { user, alertId } = await triggerTwice();

    const response = await user.api.post(`/alerts/${alertId}/cancel`, { ageMs: 500 });

    expect(response.body).toMatchObject({ state: 'cancelled' });
  });

  it('accepts that ending after a retry of the duplicate was delayed by the network', async () => {
    const { user, alertId, duplicateId } = await triggerTwice();
    await triggerAlert(user, { id: duplicateId, ageMs: 100 });

    const response = await user.api.post(`/alerts/${alertId}/cancel`, { ageMs: 500 });

    expect(response.body).toMatchObject({ state: 'cancelled' });
  });

  it('accepts an ending once a retry shows that the duplicate was triggered earlier', async () => {
    const { user, alertId, duplicateId } = await triggerTwice();
    await triggerAlert(user, { id: duplicateId, ageMs: 2500 });

    const response = await user.api.post(`/alerts/${alertId}/cancel`, { ageMs: 2000 });

    expect(response.body).toMatchObject({ state: 'cancelled' });
  });

  it('accepts an ending under the id of the duplicate, however late the duplicate arrived', async () => {
    const { user, alertId, duplicateId } = await triggerTwice();

    const alert = await triggerAlert(user, {
      id: duplicateId,
      resolution: 'cancelled',
      resolutionAgeMs: 2000,
    });

    expect(alert).toMatchObject({ id: alertId, state: 'cancelled' });
  });

  it('leaves a dispatched alert active when only its duplicate is cancelled', async () => {
    const user = await createUserWithContacts();
    const { id } = await startAlert(user);
    const duplicateId = randomUUID();
    await triggerAlert(user, { id: duplicateId });

    const alert = await sendAlert(user, { id: duplicateId, resolution: 'cancelled' });

    expect(alert).toMatchObject({ id, state: 'sent', resolvedAt: null });
  });

  it('refuses a Cancel that the network delayed past the duplicate and the dispatch', async () => {
    const { user, alertId } = await triggerTwice();
    await advanceClock(4000);

    const response = await user.api.post(`/alerts/${alertId}/cancel`, { ageMs: 0 });
    await advanceClock(0);

    expect(response).toMatchObject({ status: 409, body: { code: 'outdated_ending' } });
    expect(takeSubjects()).toEqual([SOS_SUBJECT]);
  });

  it('sends nothing when the duplicate is retried after the ending', async () => {
    const { user, alertId, duplicateId } = await triggerTwice();
    await endAlert(user, alertId, 'cancel');

    const alert = await sendAlert(user, { id: duplicateId, ageMs: 1000 });

    expect(alert).toMatchObject({ id: alertId, state: 'cancelled' });
  });
});

describe('a trigger that follows an ending which the network delays', () => {
  it('still goes out when the Cancel of the first alert arrives', async () => {
    const user = await createUserWithContacts();
    const first = await triggerAlert(user);
    await advanceClock(3000);
    await triggerAlert(user, { followsEnding: true });

    await endAlert(user, first.id, 'cancel');
    await advanceClock(5000);

    expect(takeSubjects()).toEqual([SOS_SUBJECT]);
  });

  it('sends no all-clear when "I\'m safe" for the first alert arrives', async () => {
    const user = await createUserWithContacts();
    const first = await startAlert(user);
    await triggerAlert(user, { followsEnding: true });

    await endAlert(user, first.id, 'safe');
    await advanceClock(5000);

    expect(takeSubjects()).toEqual([SOS_SUBJECT]);
  });

  it('still goes out when the first alert and its Cancel both arrive after it', async () => {
    const user = await createUserWithContacts();
    const firstId = randomUUID();
    await triggerAlert(user, { followsEnding: true });

    await triggerAlert(user, { id: firstId });
    await triggerAlert(user, { id: firstId, resolution: 'cancelled' });
    await advanceClock(5000);

    expect(takeSubjects()).toEqual([SOS_SUBJECT]);
  });
});
