import { describe, expect, it } from 'vitest';
import { detectMissedCheckIn } from '../../src/check-ins/missed-check-ins.js';
import { sendAlert } from '../support/alerts.js';
import { advanceClockWithoutJobs, HOUR_MS } from '../support/clock.js';
import { db, smtp } from '../support/server.js';
import { createContact, createUser, PASSWORD } from '../support/users.js';
import {
  advanceClockTo,
  createUserWithSchedule,
  listAlerts,
  listAlertTimes,
  postCheckIn,
  sendCheckIn,
  updateSchedule,
} from './support.js';

const ALL_CLEAR_SUBJECT = 'Maya Lindqvist is safe: checked in';

describe('raising the alert', () => {
  it('alerts when the grace period ends', async () => {
    const { user } = await createUserWithSchedule();

    expect(await advanceClockTo('2027-01-16T10:59:59.999Z')).toEqual([]);
    expect(await advanceClockTo('2027-01-16T11:00Z')).toMatchObject([
      { subject: 'Maya Lindqvist missed a check-in' },
    ]);
    expect(await listAlerts(user)).toMatchObject([{ reason: 'missed_checkin', state: 'sent' }]);
  });

  it('also alerts the contacts who do not get check-ins', async () => {
    const { user } = await createUserWithSchedule();
    await createContact(user, { email: 'ana@example.com', receivesCheckIn: false });

    const emails = await advanceClockTo('2027-01-16T11:00Z');

    expect(emails.map(email => email.to).sort()).toEqual(['ana@example.com', 'sam@example.com']);
  });

  it('gives the location of the last check-in, with its age', async () => {
    const { user } = await createUserWithSchedule();
    await sendCheckIn(user);

    const [email] = await advanceClockTo('2027-01-16T11:00Z');

    expect(email?.text).toContain('51.50070, -0.12460 (approximate, 14 hours old)');
  });

  it.each([
    ['05:59', 1],
    ['06:00', 0],
    ['06:30', 0],
    ['10:59', 0],
  ])('after a check-in at %s for 10:00, raises %i alerts', async (time, alertCount) => {
    const { user } = await createUserWithSchedule();
    await advanceClockTo(`2027-01-16T${time}Z`);

    await sendCheckIn(user);
    await advanceClockTo('2027-01-16T11:00Z');

    expect(await listAlerts(user)).toHaveLength(alertCount);
  });

  it('needs a new check-in on the next scheduled day', async () => {
    const { user } = await createUserWithSchedule({ weekdays: [2, 6] });
    await advanceClockTo('2027-01-16T10:00Z');
    await sendCheckIn(user);

    await advanceClockTo('2027-01-19T11:00Z');

    expect(await listAlertTimes(user)).toEqual(['2027-01-19T11:00:00.000Z']);
  });

  it('checks each due time when their grace periods overlap', async () => {
    const { user } = await createUserWithSchedule({ times: ['09:00', '10:00'], graceMin: 240 });
    await advanceClockTo('2027-01-16T09:10Z');
    await sendCheckIn(user);

    await advanceClockTo('2027-01-16T14:00Z');

    expect(await listAlertTimes(user)).toEqual(['2027-01-16T14:00:00.000Z']);
  });

  it('does not count an offline check-in that was made before the window', async () => {
    const { user } = await createUserWithSchedule();
    await advanceClockTo('2027-01-16T10:00Z');

    await sendCheckIn(user, { ageMs: 5 * HOUR_MS });
    await advanceClockTo('2027-01-16T11:00Z');

    expect(await listAlerts(user)).toHaveLength(1);
  });

  it('raises none with reminders only', async () => {
    const { user } = await createUserWithSchedule({
      remindersEnabled: true,
      missedAlertEnabled: false,
    });

    await advanceClockTo('2027-01-18T00:00Z');

    expect(await listAlerts(user)).toEqual([]);
  });

  it('raises none until a pause ends', async () => {
    const { user } = await createUserWithSchedule({ pausedUntil: '2027-01-20' });

    await advanceClockTo('2027-01-20T11:00Z');

    expect(await listAlertTimes(user)).toEqual(['2027-01-20T11:00:00.000Z']);
  });

  it.each(['2027-03-28', '2027-10-31'])('raises one for 02:30 in Berlin on %s', async date => {
    const user = await createUser({ timeZone: 'Europe/Berlin' });
    await createContact(user, { receivesCheckIn: true });
    await updateSchedule(user, {
      times: ['02:30'],
      graceMin: 15,
      missedAlertEnabled: true,
      pausedUntil: date,
    });

    await advanceClockTo(`${date}T12:00Z`);

    expect(await listAlertTimes(user)).toEqual([`${date}T01:45:00.000Z`]);
  });

  it('raises one when two servers run the job at once', async () => {
    const { user } = await createUserWithSchedule();
    advanceClockWithoutJobs(14 * HOUR_MS);

    await Promise.all([detectMissedCheckIn(db, user.id), detectMissedCheckIn(db, user.id)]);

    expect(await listAlertTimes(user)).toEqual(['2027-01-16T11:00:00.000Z']);
  });

  it('raises no more while the account waits for deletion', async () => {
    const { user } = await createUserWithSchedule({ times: ['10:00', '10:02'] });
    await advanceClockTo('2027-01-16T11:00Z');

    await user.api.delete('/me', { password: PASSWORD });
    await advanceClockTo('2027-01-16T11:02Z');

    expect(await listAlertTimes(user)).toEqual(['2027-01-16T11:00:00.000Z']);
  });
});

describe('after an outage of several days', () => {
  it('raises one alert, for the last due time, and then follows the schedule', async () => {
    const { user } = await createUserWithSchedule();
    advanceClockWithoutJobs(72 * HOUR_MS);

    await advanceClockTo('2027-01-19T11:00Z');

    expect(await listAlertTimes(user)).toEqual([
      '2027-01-18T11:00:00.000Z',
      '2027-01-19T11:00:00.000Z',
    ]);
  });

  it('raises none if a check-in for the last due time arrives first', async () => {
    const { user } = await createUserWithSchedule();
    advanceClockWithoutJobs(72 * HOUR_MS);

    await sendCheckIn(user, { ageMs: 11 * HOUR_MS });

    expect(await listAlerts(user)).toEqual([]);
  });
});

describe('ending the alert', () => {
  it('sends an all-clear when the user checks in', async () => {
    const { user } = await createUserWithSchedule();
    await advanceClockTo('2027-01-16T11:01Z');

    const emails = await sendCheckIn(user);

    expect(emails.map(email => email.subject)).toContain(ALL_CLEAR_SUBJECT);
    expect(await listAlerts(user)).toMatchObject([{ resolution: 'checked_in' }]);
  });

  it('sends an all-clear when the user checks in after the alert has expired', async () => {
    const { user } = await createUserWithSchedule({ weekdays: [6] });
    await advanceClockTo('2027-01-18T12:00Z');

    const emails = await sendCheckIn(user);

    expect(emails.map(email => email.subject)).toContain(ALL_CLEAR_SUBJECT);
  });

  it.each([
    { madeAt: '06:00', ageMs: 5 * HOUR_MS, resolution: 'checked_in' },
    { madeAt: '05:00', ageMs: 6 * HOUR_MS, resolution: null },
  ])(
    'has resolution $resolution after a late check-in made at $madeAt',
    async ({ ageMs, resolution }) => {
      const { user } = await createUserWithSchedule();
      await advanceClockTo('2027-01-16T11:00Z');

      await sendCheckIn(user, { ageMs });

      expect(await listAlerts(user)).toMatchObject([{ resolution }]);
    },
  );

  it('ends only the alerts that a late check-in counts for', async () => {
    const { user } = await createUserWithSchedule({ times: ['10:00', '10:30'] });
    await advanceClockTo('2027-01-16T11:30Z');

    const emails = await sendCheckIn(user, { ageMs: 2 * HOUR_MS });

    expect(await listAlerts(user)).toMatchObject([
      { resolution: 'checked_in' },
      { resolution: null },
    ]);
    expect(emails.map(email => email.subject)).not.toContain(ALL_CLEAR_SUBJECT);
  });

  it('sends one all-clear for two missed check-ins', async () => {
    const { user } = await createUserWithSchedule({ times: ['10:00', '10:30'] });
    await advanceClockTo('2027-01-16T11:30Z');

    const emails = await sendCheckIn(user);

    expect(emails.filter(email => email.subject === ALL_CLEAR_SUBJECT)).toHaveLength(1);
  });

  it('leaves an SOS active', async () => {
    const { user } = await createUserWithSchedule();
    await advanceClockTo('2027-01-16T11:01Z');
    await sendAlert(user);
    smtp.takeEmails();

    await sendCheckIn(user);

    expect(await listAlerts(user)).toMatchObject([
      { reason: 'missed_checkin', resolution: 'checked_in' },
      { reason: 'button', resolution: null },
    ]);
  });
});

describe('when no contact gets check-ins any more', () => {
  it('lets a check-in prevent the alert, and reports that nobody was emailed', async () => {
    const { user, contact } = await createUserWithSchedule();
    await user.api.patch(`/contacts/${contact.id}`, { receivesCheckIn: false });
    await advanceClockTo('2027-01-16T10:00Z');

    const { body } = await postCheckIn(user);
    await advanceClockTo('2027-01-16T11:00Z');

    expect(body.state).toBe('failed');
    expect(await listAlerts(user)).toEqual([]);
  });

  it('lets a check-in end the alert', async () => {
    const { user, contact } = await createUserWithSchedule();
    await user.api.patch(`/contacts/${contact.id}`, { receivesCheckIn: false });
    await advanceClockTo('2027-01-16T11:00Z');

    expect(await sendCheckIn(user)).toMatchObject([{ subject: ALL_CLEAR_SUBJECT }]);
  });
});
