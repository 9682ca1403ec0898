import { describe, expect, it } from 'vitest';
import { recordResponse } from '../../src/alerts/contact-responses.js';
import { endAlert, getAlert, sendAlert, triggerAlert } from '../support/alerts.js';
import {
  advanceClock,
  advanceClockWithoutJobs,
  HOUR_MS,
  MINUTE_MS,
  runDueJobs,
} from '../support/clock.js';
import { db, smtp } from '../support/server.js';
import {
  createUserWithContacts,
  FALSE_ALARM_SUBJECT,
  getRecipientId,
  SAFE_SUBJECT,
  SAM,
  SOS_SUBJECT,
  startAlert,
  takeSubjects,
} from './fixtures.js';

describe('in the cancel window', () => {
  it.each(['cancel', 'stop', 'safe'] as const)('%s at 4 s sends nothing', async action => {
    const user = await createUserWithContacts();
    const { id } = await triggerAlert(user);
    await advanceClock(4000);

    await endAlert(user, id, action);
    await advanceClock(HOUR_MS);

    expect(await getAlert(user, id)).toMatchObject({ state: 'cancelled', deliveries: [] });
  });

  it('gives one consistent result when Cancel races the dispatch', async () => {
    const user = await createUserWithContacts();
    const { id } = await triggerAlert(user);
    advanceClockWithoutJobs(5000);

    await Promise.all([runDueJobs(), user.api.post(`/alerts/${id}/cancel`)]);
    await advanceClock(MINUTE_MS);

    expect([[], [SOS_SUBJECT, FALSE_ALARM_SUBJECT]]).toContainEqual(takeSubjects());
  });
});

describe('after dispatch', () => {
  it.each([
    ['cancel', 'stopped', FALSE_ALARM_SUBJECT],
    ['stop', 'stopped', FALSE_ALARM_SUBJECT],
    ['safe', 'safe', SAFE_SUBJECT],
  ] as const)('%s resolves the alert as %s', async (action, resolution, subject) => {
    const user = await createUserWithContacts();
    const { id } = await startAlert(user);

    const alert = await endAlert(user, id, action);

    expect(alert).toMatchObject({ state: 'resolved', resolution });
    expect(takeSubjects()).toEqual([subject]);
  });

  it('keeps the first ending', async () => {
    const user = await createUserWithContacts();
    const { id } = await startAlert(user);
    await endAlert(user, id, 'safe');

    expect(await endAlert(user, id, 'stop')).toMatchObject({ resolution: 'safe' });
    expect(takeSubjects()).toEqual([SAFE_SUBJECT]);
  });

  it('skips a delivery that was not attempted, and sends that contact no all-clear', async () => {
    const user = await createUserWithContacts();
    const { id } = await triggerAlert(user, { ageMs: 5000 });

    const alert = await endAlert(user, id, 'safe');

    expect(alert.deliveries).toMatchObject([{ state: 'skipped', error: 'alert_ended' }]);
  });

  it('stops retrying the SOS', async () => {
    const user = await createUserWithContacts();
    smtp.rejectRecipient(SAM.email, 451);
    const { id } = await sendAlert(user);
    smtp.acceptAllRecipients();

    const alert = await endAlert(user, id, 'safe');
    await advanceClock(HOUR_MS);

    expect(alert.deliveries).toMatchObject([{ state: 'failed', error: 'provider_unavailable' }]);
    expect(takeSubjects()).toEqual([SAFE_SUBJECT]);
  });

  it('does not repeat an SOS that a crash interrupted', async () => {
    const user = await createUserWithContacts();
    const { id } = await triggerAlert(user, { ageMs: 5000 });
    await db.updateTable('deliveries').set({ attemptCount: 1, isInFlight: true }).execute();

    await endAlert(user, id, 'safe');
    await advanceClock(1000);

    expect(takeSubjects()).toEqual([SAFE_SUBJECT]);
  });
});

describe('POST /alerts with a resolution', () => {
  it.each(['cancelled', 'stopped', 'safe'])(
    'stores an unknown alert as %s and sends nothing',
    async resolution => {
      const user = await createUserWithContacts();

      const alert = await triggerAlert(user, {
        ageMs: HOUR_MS,
        resolution,
        resolutionAgeMs: 30 * MINUTE_MS,
      });
      await advanceClock(HOUR_MS);

      expect(alert).toMatchObject({
        state: 'cancelled',
        resolution,
        resolvedAt: '2027-01-15T20:30:00.000Z',
      });
    },
  );

  it('sends nothing when the original request arrives afterwards', async () => {
    const user = await createUserWithContacts();
    const { id } = await triggerAlert(user, { resolution: 'cancelled' });

    expect(await sendAlert(user, { id, ageMs: 6000 })).toMatchObject({ state: 'cancelled' });
  });

  it('ends an alert that the server has', async () => {
    const user = await createUserWithContacts();
    const { id } = await startAlert(user);

    const alert = await sendAlert(user, { id, resolution: 'cancelled', resolutionAgeMs: 2000 });

    expect(alert).toMatchObject({ state: 'resolved', resolution: 'stopped' });
    expect(takeSubjects()).toEqual([FALSE_ALARM_SUBJECT]);
  });

  it('leaves another active alert running', async () => {
    const user = await createUserWithContacts();
    const { id } = await startAlert(user);

    await triggerAlert(user, { resolution: 'cancelled' });

    expect(await getAlert(user, id)).toMatchObject({ state: 'sent' });
  });
});

describe('expiry', () => {
  it('ends an alert 24 hours after the server received it, with no all-clear', async () => {
    const user = await createUserWithContacts();
    const alert = await startAlert(user, { ageMs: HOUR_MS });
    await recordResponse(db, getRecipientId(alert, SAM.name));

    await advanceClock(25 * HOUR_MS);

    expect(await getAlert(user, alert.id)).toMatchObject({
      state: 'resolved',
      resolution: 'expired',
      resolvedAt: '2027-01-16T21:00:00.000Z',
    });
  });

  it('still lets the user say that they are safe', async () => {
    const user = await createUserWithContacts();
    const alert = await startAlert(user);
    await recordResponse(db, getRecipientId(alert, SAM.name));
    await advanceClock(25 * HOUR_MS);

    await endAlert(user, alert.id, 'safe');

    expect(takeSubjects()).toEqual([SAFE_SUBJECT]);
  });
});

it('accepts an ending with an invalid age', async () => {
  const user = await createUserWithContacts();
  const alert = await startAlert(user);

  await user.api.post(`/alerts/${alert.id}/safe`, { ageMs: null });

  expect(await getAlert(user, alert.id)).toMatchObject({ resolution: 'safe' });
});
