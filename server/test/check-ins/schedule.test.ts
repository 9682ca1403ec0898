import { describe, expect, it } from 'vitest';
import { createContact, createUser } from '../support/users.js';
import {
  advanceClockTo,
  createUserWithSchedule,
  getSchedule,
  sendCheckIn,
  updateSchedule,
} from './support.js';

describe('settings', () => {
  it('starts with reminders and the missed check-in alert off', async () => {
    expect(await getSchedule(await createUser())).toEqual({
      times: ['09:00'],
      weekdays: [1, 2, 3, 4, 5, 6, 7],
      remindersEnabled: false,
      missedAlertEnabled: false,
      graceMin: 60,
      pausedUntil: null,
      timeZone: 'Europe/London',
      upcoming: [],
      serverTime: '2027-01-15T21:00:00.000Z',
    });
  });

  it('keeps the fields that an update leaves out', async () => {
    const user = await createUser();
    await updateSchedule(user, { times: ['08:15'] });

    await updateSchedule(user, { graceMin: 240 });

    expect(await getSchedule(user)).toMatchObject({ times: ['08:15'], graceMin: 240 });
  });

  it('sorts times and weekdays and removes duplicates', async () => {
    const update = { times: ['20:00', '08:00', '20:00'], weekdays: [7, 2, 7] };

    expect(await updateSchedule(await createUser(), update)).toMatchObject({
      times: ['08:00', '20:00'],
      weekdays: [2, 7],
    });
  });

  it('reports no pause once its date has come', async () => {
    const { user } = await createUserWithSchedule({ pausedUntil: '2027-01-20' });

    await advanceClockTo('2027-01-19T23:59Z');
    expect(await getSchedule(user)).toMatchObject({ pausedUntil: '2027-01-20' });
    await advanceClockTo('2027-01-20T00:00Z');
    expect(await getSchedule(user)).toMatchObject({ pausedUntil: null });
  });

  it.each([
    [{ times: [] }, 'Choose at least one time.'],
    [{ times: ['24:00'] }, 'Enter a time such as 09:30.'],
    [{ times: ['09:30:15'] }, 'Enter a time such as 09:30.'],
    [{ times: [1, 2, 3, 4, 5, 6, 7].map(hour => `0${hour}:00`) }, 'Choose up to 6 times a day.'],
    [{ weekdays: [] }, 'Choose at least one day.'],
    [{ weekdays: [0] }, 'Choose days from Monday to Sunday.'],
    [{ weekdays: [8] }, 'Choose days from Monday to Sunday.'],
    [{ graceMin: 14 }, 'Choose a grace period between 15 minutes and 4 hours.'],
    [{ graceMin: 241 }, 'Choose a grace period between 15 minutes and 4 hours.'],
    [{ pausedUntil: '2027-02-30' }, 'Choose a date.'],
    [{ pausedUntil: '0000-01-01' }, 'Choose a date between tomorrow and a year from now.'],
    [{ pausedUntil: '2027-01-15' }, 'Choose a date between tomorrow and a year from now.'],
    [{ pausedUntil: '2028-01-17' }, 'Choose a date between tomorrow and a year from now.'],
  ])('refuses %j', async (update, message) => {
    const user = await createUser();

    const { status, body } = await user.api.patch('/checkins/schedule', update);

    expect(status).toBe(400);
    expect(body.message).toBe(message);
  });

  it('needs a check-in contact to turn the missed check-in alert on', async () => {
    const user = await createUser();
    await createContact(user, { receivesCheckIn: false });

    const { status, body } = await user.api.patch('/checkins/schedule', {
      missedAlertEnabled: true,
    });

    expect(status).toBe(409);
    expect(body.code).toBe('no_check_in_contacts');
  });

  it('can be paused after the last check-in contact was deleted', async () => {
    const { user, contact } = await createUserWithSchedule();
    await user.api.delete(`/contacts/${contact.id}`);

    const schedule = await updateSchedule(user, { pausedUntil: '2027-01-20' });

    expect(schedule.pausedUntil).toBe('2027-01-20');
  });
});

describe('upcoming due times', () => {
  it('lists the next 60, each with its window and deadline', async () => {
    const { user } = await createUserWithSchedule();

    const { upcoming } = await getSchedule(user);

    expect(upcoming).toHaveLength(60);
    expect(upcoming[0]).toEqual({
      dueAt: '2027-01-16T10:00:00.000Z',
      windowOpensAt: '2027-01-16T06:00:00.000Z',
      alertsAt: '2027-01-16T11:00:00.000Z',
      isCheckedIn: false,
    });
  });

  it('gives no deadline with reminders only', async () => {
    const user = await createUser({ timeZone: 'Asia/Kolkata' });

    const { upcoming } = await updateSchedule(user, { remindersEnabled: true });

    expect(upcoming[0]).toMatchObject({ dueAt: '2027-01-16T03:30:00.000Z', alertsAt: null });
  });

  it('includes a due time that is in its grace period', async () => {
    const { user } = await createUserWithSchedule();
    await advanceClockTo('2027-01-16T10:30Z');

    const { upcoming } = await getSchedule(user);

    expect(upcoming[0]?.dueAt).toBe('2027-01-16T10:00:00.000Z');
  });

  it('marks only the due time that a check-in counts for', async () => {
    const { user } = await createUserWithSchedule({ times: ['10:00', '12:00'] });
    await advanceClockTo('2027-01-16T09:00Z');

    await sendCheckIn(user);

    const { upcoming } = await getSchedule(user);
    expect(upcoming.filter(dueTime => dueTime.isCheckedIn)).toMatchObject([
      { dueAt: '2027-01-16T10:00:00.000Z' },
    ]);
  });

  it('starts after the pause', async () => {
    const { user } = await createUserWithSchedule({ pausedUntil: '2027-07-01' });

    const { upcoming } = await getSchedule(user);

    expect(upcoming[0]?.dueAt).toBe('2027-07-01T09:00:00.000Z');
  });
});
