import { describe, expect, it } from 'vitest';
import {
  advanceClockTo,
  createUserWithSchedule,
  getSchedule,
  listAlertTimes,
  sendCheckIn,
  updateSchedule,
} from './support.js';

describe('editing the schedule', () => {
  it.each([
    [{ times: ['08:00'] }, '2027-01-16T09:00:00.000Z'],
    [{ times: ['12:00'] }, '2027-01-16T13:00:00.000Z'],
    [{ graceMin: 15 }, '2027-01-16T10:15:00.000Z'],
    [{ weekdays: [1] }, '2027-01-18T11:00:00.000Z'],
  ])('after %j, alerts at %s', async (update, expected) => {
    const { user } = await createUserWithSchedule();

    await updateSchedule(user, update);
    await advanceClockTo(expected);

    expect(await listAlertTimes(user)).toEqual([expected]);
  });

  it('ignores a due time that passed before the alert was turned on', async () => {
    const { user } = await createUserWithSchedule({ missedAlertEnabled: false });
    await advanceClockTo('2027-01-16T10:30Z');

    await updateSchedule(user, { missedAlertEnabled: true });
    await advanceClockTo('2027-01-17T11:00Z');

    expect(await listAlertTimes(user)).toEqual(['2027-01-17T11:00:00.000Z']);
  });

  it('ignores a due time that passed before a pause was ended early', async () => {
    const { user } = await createUserWithSchedule({ pausedUntil: '2027-02-01' });
    await advanceClockTo('2027-01-16T10:30Z');

    await updateSchedule(user, { pausedUntil: null });
    await advanceClockTo('2027-01-17T11:00Z');

    expect(await listAlertTimes(user)).toEqual(['2027-01-17T11:00:00.000Z']);
  });

  it('raises one alert after being turned off and on again', async () => {
    const { user } = await createUserWithSchedule();

    await updateSchedule(user, { missedAlertEnabled: false });
    await updateSchedule(user, { missedAlertEnabled: true });
    await advanceClockTo('2027-01-16T11:00Z');

    expect(await listAlertTimes(user)).toEqual(['2027-01-16T11:00:00.000Z']);
  });
});

describe('editing the schedule at 10:30, with the 10:00 check-in overdue', () => {
  it.each([
    [{ remindersEnabled: true }, '2027-01-16T11:00:00.000Z'],
    [{ times: ['10:00', '20:00'] }, '2027-01-16T11:00:00.000Z'],
    [{ graceMin: 45 }, '2027-01-16T10:45:00.000Z'],
    [{ graceMin: 120 }, '2027-01-16T12:00:00.000Z'],
  ])('after %j, still alerts, at %s', async (update, expected) => {
    const { user } = await createUserWithSchedule();
    await advanceClockTo('2027-01-16T10:30Z');

    await updateSchedule(user, update);
    await advanceClockTo(expected);

    expect(await listAlertTimes(user)).toEqual([expected]);
  });

  it.each([
    { missedAlertEnabled: false },
    { pausedUntil: '2027-01-17' },
    { times: ['10:15'] },
    { weekdays: [1] },
    { graceMin: 15 },
  ])('after %j, raises no alert that day', async update => {
    const { user } = await createUserWithSchedule();
    await advanceClockTo('2027-01-16T10:30Z');

    await updateSchedule(user, update);
    await advanceClockTo('2027-01-17T00:00Z');

    expect(await listAlertTimes(user)).toEqual([]);
  });
});

describe('changing the time zone of the profile', () => {
  it.each([
    ['Asia/Tokyo', '2027-01-16T02:00:00.000Z'],
    ['America/New_York', '2027-01-16T16:00:00.000Z'],
  ])('after a move to %s, alerts at %s', async (timeZone, expected) => {
    const { user } = await createUserWithSchedule();

    await user.api.patch('/me', { timeZone });
    await advanceClockTo(expected);

    expect(await listAlertTimes(user)).toEqual([expected]);
  });

  it('ignores a due time that has already passed in the new zone', async () => {
    const { user } = await createUserWithSchedule();
    await advanceClockTo('2027-01-16T09:30Z');

    await user.api.patch('/me', { timeZone: 'Europe/Berlin' });

    const { upcoming } = await getSchedule(user);
    expect(upcoming[0]?.dueAt).toBe('2027-01-17T09:00:00.000Z');
  });

  it('keeps the deadline of an overdue check-in', async () => {
    const { user } = await createUserWithSchedule({ times: ['09:00', '10:00'], graceMin: 120 });
    await advanceClockTo('2027-01-16T09:00Z');
    await sendCheckIn(user);
    await advanceClockTo('2027-01-16T10:30Z');

    await user.api.patch('/me', { timeZone: 'Asia/Tokyo' });
    await advanceClockTo('2027-01-16T12:00Z');

    expect(await listAlertTimes(user)).toEqual(['2027-01-16T12:00:00.000Z']);
  });
});
