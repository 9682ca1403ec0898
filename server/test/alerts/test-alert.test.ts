import { expect, it } from 'vitest';
import { endAlert, getAlert, LOCATION, sendAlert, triggerAlert } from '../support/alerts.js';
import { advanceClock, HOUR_MS, MINUTE_MS } from '../support/clock.js';
import { gateway, takeMessages } from '../support/server.js';
import { createUserWithContacts, SAM, startAlert, takeDestinations } from './fixtures.js';

it('has a cancel window', async () => {
  const alert = await triggerAlert(await createUserWithContacts(), { reason: 'test' });

  expect(alert).toMatchObject({ state: 'pending', cancelWindowRemainingMs: 5000 });
});

it('is marked as a test on every channel', async () => {
  const user = await createUserWithContacts({ plan: 'monthly', contacts: [SAM] });

  await sendAlert(user, { reason: 'test' });

  const { emails, texts, calls } = takeMessages();
  expect(emails[0]?.subject).toContain('(TEST)');
  expect(texts[0]?.text).toContain('(TEST)');
  expect(calls[0]?.speech).toContain('test alert');
});

it('is recorded on the profile at dispatch', async () => {
  const user = await createUserWithContacts();

  await startAlert(user, { reason: 'test' });

  expect((await user.api.get('/me')).body).toMatchObject({
    lastTestAlertAt: '2027-01-15T21:00:05.000Z',
  });
});

it('never redials or escalates', async () => {
  const user = await createUserWithContacts({ plan: 'monthly', contacts: [SAM] });
  gateway.setCallOutcome(SAM.phone, 'no_answer');
  await startAlert(user, { reason: 'test' });

  await advanceClock(9 * MINUTE_MS);

  expect(takeDestinations()).toEqual([]);
});

it('sends no location updates', async () => {
  const user = await createUserWithContacts({
    settings: { liveUpdates: true, updateIntervalMin: 5 },
  });
  const { id } = await startAlert(user, { reason: 'test', location: null });

  await user.api.post(`/alerts/${id}/location`, { location: LOCATION });
  await advanceClock(9 * MINUTE_MS);

  expect(takeDestinations()).toEqual([]);
});

it('ends by itself after 10 minutes, with no all-clear', async () => {
  const user = await createUserWithContacts();
  const { id } = await startAlert(user, { reason: 'test' });

  await advanceClock(HOUR_MS);

  expect(await getAlert(user, id)).toMatchObject({
    resolution: 'expired',
    resolvedAt: '2027-01-15T21:10:00.000Z',
  });
});

it('sends no all-clear when the user ends it', async () => {
  const user = await createUserWithContacts();
  const { id } = await startAlert(user, { reason: 'test' });

  await endAlert(user, id, 'safe');

  expect(takeDestinations()).toEqual([]);
});
