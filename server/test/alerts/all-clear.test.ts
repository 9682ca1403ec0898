import { describe, expect, it } from 'vitest';
import { hasUnsentAllClear } from '../../src/alerts/all-clear.js';
import { setSmsOptOut } from '../../src/contacts/opt-outs.js';
import { endAlert, triggerAlert } from '../support/alerts.js';
import {
  advanceClock,
  advanceClockWithoutJobs,
  HOUR_MS,
  MINUTE_MS,
  runDueJobs,
} from '../support/clock.js';
import { db, gateway, smtp } from '../support/server.js';
import type { TestUser } from '../support/users.js';
import {
  ANA,
  createUserWithContacts,
  holdEmailInFlight,
  SAFE_SUBJECT,
  SAM,
  SOS_SUBJECT,
  startAlert,
  takeDestinations,
  takeSubjects,
} from './fixtures.js';

/** Leaves the all-clear email queued for a retry, which would succeed. */
async function endAlertDuringOutage(user: TestUser, alertId: string) {
  smtp.rejectRecipient(SAM.email, 451);
  await endAlert(user, alertId, 'safe');
  smtp.acceptAllRecipients();
}

it('gives the time of the press when the ending arrives late', async () => {
  const user = await createUserWithContacts({ plan: 'free', contacts: [SAM] });
  const { id } = await startAlert(user);
  advanceClockWithoutJobs(4 * MINUTE_MS);

  await user.api.post(`/alerts/${id}/safe`, { ageMs: 3 * MINUTE_MS });
  await runDueJobs();

  expect(smtp.takeEmails()[0]?.text).toContain('ended the alert at 21:01');
});

describe('who gets it', () => {
  it('goes by email and by text, and never by call', async () => {
    const user = await createUserWithContacts({ plan: 'monthly', contacts: [SAM] });
    const { id } = await startAlert(user);

    await endAlert(user, id, 'safe');

    expect(takeDestinations()).toEqual([`email ${SAM.email}`, `text ${SAM.phone}`]);
  });

  it('goes by text to a contact who was only called', async () => {
    const user = await createUserWithContacts({
      plan: 'monthly',
      contacts: [{ ...SAM, useEmail: false, useSms: false }],
    });
    const { id } = await startAlert(user);

    await endAlert(user, id, 'safe');

    expect(takeDestinations()).toEqual([`text ${SAM.phone}`]);
  });

  it('goes by text after the pass has ended', async () => {
    const planExpiresAt = new Date('2027-01-15T21:00:30Z');
    const user = await createUserWithContacts({ plan: 'pass', planExpiresAt, contacts: [SAM] });
    const { id } = await startAlert(user);
    await advanceClock(MINUTE_MS);

    await endAlert(user, id, 'safe');

    expect(takeDestinations()).toEqual([`email ${SAM.email}`, `text ${SAM.phone}`]);
  });

  it('does not go to a deleted contact', async () => {
    const user = await createUserWithContacts({ contacts: [SAM, ANA] });
    const alert = await startAlert(user);
    await user.api.delete(`/contacts/${alert.recipients[0]?.contactId}`);

    await endAlert(user, alert.id, 'safe');

    expect(takeDestinations()).toEqual([`email ${ANA.email}`]);
  });

  it('does not go by text to a contact who has replied STOP', async () => {
    const user = await createUserWithContacts({ plan: 'monthly', contacts: [SAM] });
    const { id } = await startAlert(user);
    await setSmsOptOut(db, SAM.phone, true);

    await endAlert(user, id, 'safe');

    expect(takeDestinations()).toEqual([`email ${SAM.email}`]);
  });
});

describe('sending', () => {
  it('follows an SOS that is in flight', async () => {
    const user = await createUserWithContacts();
    const { id } = await triggerAlert(user, { ageMs: 5000, location: null });
    const finishEmail = await holdEmailInFlight(user, id);

    await endAlert(user, id, 'safe');
    await finishEmail();
    await advanceClock(500);

    const emails = smtp.takeEmails();
    expect(emails.map(email => email.subject)).toEqual([SOS_SUBJECT, SAFE_SUBJECT]);
    expect(emails[0]?.text).toContain('location unavailable');
  });

  it('is retried after a temporary failure', async () => {
    const user = await createUserWithContacts();
    await endAlertDuringOutage(user, (await startAlert(user)).id);

    await advanceClock(15_000);

    expect(takeSubjects()).toEqual([SAFE_SUBJECT]);
  });

  it('is given up after 24 hours', async () => {
    const user = await createUserWithContacts();
    await endAlertDuringOutage(user, (await startAlert(user)).id);

    advanceClockWithoutJobs(24 * HOUR_MS);
    await runDueJobs();

    expect(await hasUnsentAllClear(db, user.id)).toBe(false);
  });

  it('survives the deletion of the history', async () => {
    const user = await createUserWithContacts();
    await endAlertDuringOutage(user, (await startAlert(user)).id);

    await user.api.delete('/alerts');
    await advanceClock(15_000);

    expect(takeSubjects()).toEqual([SAFE_SUBJECT]);
  });

  it('stops once a new real alert is active', async () => {
    const user = await createUserWithContacts();
    await endAlertDuringOutage(user, (await startAlert(user)).id);

    await triggerAlert(user);
    await advanceClock(MINUTE_MS);

    expect(takeSubjects()).toEqual([SOS_SUBJECT]);
  });

  it('resumes, on the channel that lacks it, when that new alert is cancelled', async () => {
    const user = await createUserWithContacts({ plan: 'monthly', contacts: [SAM] });
    await endAlertDuringOutage(user, (await startAlert(user)).id);
    gateway.takeTexts();
    const { id } = await triggerAlert(user);
    await advanceClock(4000);

    await endAlert(user, id, 'cancel');

    expect(takeSubjects()).toEqual([SAFE_SUBJECT]);
  });
});

describe('with several alerts', () => {
  it('waits until the last real alert has ended, and then goes once', async () => {
    const user = await createUserWithContacts();
    const first = await startAlert(user);
    const second = await startAlert(user, { reason: 'timer' });

    await endAlert(user, first.id, 'stop');
    expect(takeSubjects()).toEqual([]);

    await endAlert(user, second.id, 'safe');
    expect(takeSubjects()).toEqual([SAFE_SUBJECT]);
  });

  it('covers a contact whom only the earlier alert attempted', async () => {
    const user = await createUserWithContacts({ contacts: [SAM, ANA] });
    const first = await startAlert(user);
    await user.api.patch(`/contacts/${first.recipients[0]?.contactId}`, { useEmail: false });
    const second = await startAlert(user, { reason: 'timer' });

    await endAlert(user, first.id, 'safe');
    await user.api.delete(`/alerts/${first.id}`);
    await endAlert(user, second.id, 'safe');

    expect(takeDestinations()).toEqual([`email ${ANA.email}`, `email ${SAM.email}`]);
  });

  it('goes when the alert that it waited for is cancelled', async () => {
    const user = await createUserWithContacts();
    const first = await startAlert(user, { reason: 'timer' });
    const second = await triggerAlert(user);
    await endAlert(user, first.id, 'safe');

    await endAlert(user, second.id, 'cancel');

    expect(takeSubjects()).toEqual([SAFE_SUBJECT]);
  });

  it('is not repeated when a later alert is cancelled', async () => {
    const user = await createUserWithContacts();
    await endAlert(user, (await startAlert(user)).id, 'safe');

    await endAlert(user, (await triggerAlert(user)).id, 'cancel');

    expect(takeSubjects()).toEqual([SAFE_SUBJECT]);
  });

  it('does not wait for a test alert', async () => {
    const user = await createUserWithContacts();
    await startAlert(user, { reason: 'test' });

    await endAlert(user, (await startAlert(user)).id, 'safe');

    expect(takeSubjects()).toEqual([SAFE_SUBJECT]);
  });

  it('never reports a forced ending, even after the duress alert has expired', async () => {
    const user = await createUserWithContacts();
    const { id } = await startAlert(user);
    await startAlert(user, { reason: 'duress' });

    await endAlert(user, id, 'safe');
    await advanceClock(25 * HOUR_MS);
    await endAlert(user, (await triggerAlert(user)).id, 'cancel');

    expect(takeSubjects()).not.toContain(SAFE_SUBJECT);
  });
});
