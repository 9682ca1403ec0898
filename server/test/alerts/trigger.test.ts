import { describe, expect, it } from 'vitest';
import {
  endAlert,
  getAlert,
  LOCATION,
  postAlert,
  sendAlert,
  triggerAlert,
} from '../support/alerts.js';
import { advanceClock, advanceClockWithoutJobs, HOUR_MS, runDueJobs } from '../support/clock.js';
import { db } from '../support/server.js';
import { createUserWithContacts, SOS_SUBJECT, takeSubjects } from './fixtures.js';

describe('the cancel window', () => {
  it('holds a new alert as pending for 5 s', async () => {
    const user = await createUserWithContacts();
    const { id } = await triggerAlert(user);

    await advanceClock(4999);

    expect(await getAlert(user, id)).toMatchObject({
      state: 'pending',
      cancelWindowRemainingMs: 1,
      deliveries: [],
    });
  });

  it('dispatches when it ends, with no further request', async () => {
    const user = await createUserWithContacts();
    await triggerAlert(user);

    await advanceClock(5000);

    expect(takeSubjects()).toEqual([SOS_SUBJECT]);
  });

  it('is shortened by the age of the trigger', async () => {
    const user = await createUserWithContacts();

    const alert = await triggerAlert(user, { ageMs: 3000 });

    expect(alert).toMatchObject({
      cancelWindowRemainingMs: 2000,
      triggeredAt: '2027-01-15T20:59:57.000Z',
    });
  });

  it('is over for an overdue alert, which is dispatched in its own request', async () => {
    const user = await createUserWithContacts();

    const alert = await triggerAlert(user, { ageMs: 5000 });

    expect(alert).toMatchObject({ state: 'dispatching', deliveries: [{ state: 'queued' }] });
  });

  it.each(['timer', 'missed_checkin', 'duress'])('does not apply to a %s alert', async reason => {
    const user = await createUserWithContacts();

    const alert = await triggerAlert(user, { reason });

    expect(alert).toMatchObject({ state: 'dispatching', cancelWindowRemainingMs: 0 });
  });

  it('ends with a dispatch when the server was down at the deadline', async () => {
    const user = await createUserWithContacts();
    await triggerAlert(user);

    advanceClockWithoutJobs(HOUR_MS);
    await runDueJobs();

    expect(takeSubjects()).toEqual([SOS_SUBJECT]);
  });
});

describe('a repeated request', () => {
  it('makes one alert and does not reopen the cancel window', async () => {
    const user = await createUserWithContacts();
    const { id } = await triggerAlert(user);
    await advanceClock(4000);

    const repeated = await sendAlert(user, { id: id.toUpperCase() });

    expect(repeated).toMatchObject({ id, dispatchedAt: '2027-01-15T21:00:05.000Z' });
    expect(takeSubjects()).toEqual([SOS_SUBJECT]);
  });

  it('does not revive a cancelled alert', async () => {
    const user = await createUserWithContacts();
    const { id } = await triggerAlert(user);
    await endAlert(user, id, 'cancel');

    expect(await sendAlert(user, { id })).toMatchObject({ state: 'cancelled' });
  });
});

describe('refusals', () => {
  it('answers 409 and stores nothing when the user has no contacts', async () => {
    const user = await createUserWithContacts({ contacts: [] });

    const response = await postAlert(user);

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'no_contacts', message: 'Add a contact first' },
    });
    expect(await db.selectFrom('alerts').select('id').execute()).toEqual([]);
  });

  it.each([{ id: 'first' }, { reason: 'shake' }])('answers 400 for %j', async fields => {
    const user = await createUserWithContacts();

    expect(await postAlert(user, fields)).toMatchObject({ status: 400 });
  });

  it('answers 404 for the id of another user’s alert', async () => {
    const { id } = await triggerAlert(await createUserWithContacts());
    const otherUser = await createUserWithContacts();

    expect(await postAlert(otherUser, { id, resolution: 'cancelled' })).toMatchObject({
      status: 404,
    });
  });

  it.each([
    ['get', ''],
    ['delete', ''],
    ['post', '/cancel'],
    ['post', '/stop'],
    ['post', '/safe'],
    ['post', '/location'],
  ] as const)('answers another user’s %s /alerts/:id%s with 404', async (method, suffix) => {
    const user = await createUserWithContacts();
    const alert = await triggerAlert(user, { location: null });
    const otherUser = await createUserWithContacts();

    const response = await otherUser.api[method](`/alerts/${alert.id}${suffix}`, {
      location: LOCATION,
    });

    expect(response.status).toBe(404);
    expect(await getAlert(user, alert.id)).toEqual(alert);
  });
});

describe('optional fields', () => {
  it.each([
    ['a negative age', { ageMs: -5000 }, { cancelWindowRemainingMs: 5000 }],
    ['an age that is no number', { ageMs: 'soon' }, { cancelWindowRemainingMs: 5000 }],
    ['an age beyond any date', { ageMs: 1e300 }, { state: 'dispatching' }],
    ['an overlong message', { message: '😀'.repeat(301) }, { message: '😀'.repeat(300) }],
    ['an overlong note', { note: 'a'.repeat(301) }, { note: 'a'.repeat(300) }],
    ['a message with a NUL byte', { message: 'Help\u0000 me' }, { message: 'Help me' }],
    ['a message that is no text', { message: 5 }, { message: 'Saved message' }],
    ['a blank message', { message: ' ' }, { message: 'Saved message' }],
    ['an unknown photo', { photoUrl: '/photos/unknown' }, { photoUrl: null }],
    ['a null photo and resolution', { photoUrl: null, resolution: null }, { state: 'pending' }],
    ['an impossible location', { location: { ...LOCATION, lat: 91 } }, { location: null }],
    ['no location', { location: undefined }, { location: null }],
  ])('accepts %s', async (_description, fields, expected) => {
    const user = await createUserWithContacts({ settings: { message: 'Saved message' } });

    expect(await triggerAlert(user, fields)).toMatchObject(expected);
  });
});
