import { assert, expect, it } from 'vitest';
import { recordResponse, resolveAlertByContact } from '../../src/alerts/contact-responses.js';
import type { Alert } from '../../src/alerts/response-schemas.js';
import { applyTextReport } from '../../src/alerts/text-reports.js';
import { endAlert, findDelivery, getAlert, sendAlert } from '../support/alerts.js';
import { advanceClock, HOUR_MS, MINUTE_MS, runDueJobs } from '../support/clock.js';
import { context, db, gateway } from '../support/server.js';
import {
  ANA,
  BEN,
  createUserWithContacts,
  getRecipientId,
  SAM,
  startAlert,
  takeDestinations,
} from './fixtures.js';

const TEXT_CONTACTS = [SAM, ANA, BEN].map(contact => ({ ...contact, email: null, useCall: false }));

function createSequentialUser(options: Parameters<typeof createUserWithContacts>[0] = {}) {
  const settings = { mode: 'sequential', sequentialWaitSec: 60 };
  return createUserWithContacts({ plan: 'monthly', contacts: TEXT_CONTACTS, settings, ...options });
}

function listStartTimes(alert: Alert) {
  return alert.recipients.map(recipient => recipient.startsAt);
}

it('emails everyone at once, and texts and calls only the first contact', async () => {
  const user = await createSequentialUser({ contacts: [SAM, ANA] });

  await sendAlert(user);

  expect(takeDestinations()).toEqual([
    `call ${SAM.phone}`,
    `email ${ANA.email}`,
    `email ${SAM.email}`,
    `text ${SAM.phone}`,
  ]);
});

it('starts each contact one wait after the previous one', async () => {
  const user = await createSequentialUser();
  const { id } = await sendAlert(user);

  await advanceClock(3 * MINUTE_MS);

  expect((await getAlert(user, id)).deliveries.map(delivery => delivery.attemptedAt)).toEqual([
    '2027-01-15T21:00:05.000Z',
    '2027-01-15T21:01:05.000Z',
    '2027-01-15T21:02:05.000Z',
  ]);
  expect(gateway.takeTexts().map(text => text.to)).toEqual([SAM.phone, ANA.phone, BEN.phone]);
});

it('shows who is next and when', async () => {
  const alert = await startAlert(await createSequentialUser());

  expect(listStartTimes(alert)).toEqual([
    null,
    '2027-01-15T21:01:05.000Z',
    '2027-01-15T21:02:05.000Z',
  ]);
});

it('does not wait for a contact with no text or call to try', async () => {
  const user = await createSequentialUser({
    contacts: [
      { ...SAM, phone: null },
      { ...ANA, email: null },
    ],
  });

  await sendAlert(user);

  expect(takeDestinations()).toEqual([
    `call ${ANA.phone}`,
    `email ${SAM.email}`,
    `text ${ANA.phone}`,
  ]);
});

it('does not wait for a contact whose attempts have all failed', async () => {
  const user = await createSequentialUser();
  gateway.setTextOutcome(SAM.phone, 'address_rejected');

  await sendAlert(user);

  expect(takeDestinations()).toEqual([`text ${SAM.phone}`, `text ${ANA.phone}`]);
});

it('waits for a contact whose text arrived though their call failed', async () => {
  const user = await createSequentialUser({ contacts: [SAM, ANA] });
  gateway.setCallOutcome(SAM.phone, 'busy');

  expect(listStartTimes(await startAlert(user))).toEqual([null, '2027-01-15T21:01:05.000Z']);
});

it('gives a contact who starts early the whole wait', async () => {
  const user = await createSequentialUser();
  gateway.setTextOutcome(SAM.phone, 'sent');
  await sendAlert(user);
  const [text] = gateway.takeTexts();
  assert(text);
  await advanceClock(20_000);

  await applyTextReport(context, text.messageId, 'failed');
  await advanceClock(59_999);

  expect(takeDestinations()).toEqual([`text ${ANA.phone}`]);
});

it('ignores a failure that is reported after the contact’s turn', async () => {
  const user = await createSequentialUser();
  gateway.setTextOutcome(SAM.phone, 'sent');
  await sendAlert(user);
  const [text] = gateway.takeTexts();
  assert(text);
  await advanceClock(70_000);

  await applyTextReport(context, text.messageId, 'failed');
  await runDueJobs();

  expect(takeDestinations()).toEqual([`text ${ANA.phone}`]);
});

it('passes over a contact who is deleted before their turn', async () => {
  const user = await createSequentialUser();
  const alert = await startAlert(user);

  await user.api.delete(`/contacts/${alert.recipients[1]?.contactId}`);
  await advanceClock(MINUTE_MS);

  expect(takeDestinations()).toEqual([`text ${BEN.phone}`]);
});

it('reads the plan at each turn', async () => {
  const user = await createSequentialUser({
    plan: 'pass',
    planExpiresAt: new Date('2027-01-15T21:00:30Z'),
  });
  const { id } = await startAlert(user);

  await advanceClock(MINUTE_MS);

  expect(findDelivery(await getAlert(user, id), 'sms', ANA.name)).toMatchObject({
    state: 'skipped',
    error: 'plan_restricted',
  });
});

it('has no turns on the free plan', async () => {
  const user = await createSequentialUser({ plan: 'free', contacts: [SAM, ANA] });

  expect(listStartTimes(await startAlert(user))).toEqual([null, null]);
});

it('skips the contacts who are still waiting when the user ends the alert', async () => {
  const user = await createSequentialUser();
  const { id } = await startAlert(user);

  const alert = await endAlert(user, id, 'safe');
  await advanceClock(HOUR_MS);

  expect(listStartTimes(alert)).toEqual([null, null, null]);
  expect(findDelivery(alert, 'sms', ANA.name)).toMatchObject({
    state: 'skipped',
    error: 'alert_ended',
  });
  expect(takeDestinations()).toEqual([`text ${SAM.phone}`]);
});

it('stops when a contact resolves the alert', async () => {
  const alert = await startAlert(await createSequentialUser());

  await resolveAlertByContact(db, getRecipientId(alert, SAM.name));
  await advanceClock(HOUR_MS);

  expect(takeDestinations()).toEqual([]);
});

it('goes on when a contact only responds', async () => {
  const alert = await startAlert(await createSequentialUser());

  await recordResponse(db, getRecipientId(alert, SAM.name));
  await advanceClock(HOUR_MS);

  expect(takeDestinations()).toEqual([`text ${ANA.phone}`, `text ${BEN.phone}`]);
});

it('goes round again, in turns, 5 minutes after the last contact was tried', async () => {
  const user = await createSequentialUser();
  const { id } = await sendAlert(user);

  await advanceClock(8 * MINUTE_MS);

  gateway.takeTexts();
  const secondRound = (await getAlert(user, id)).deliveries.filter(({ round }) => round === 2);
  expect(secondRound.map(delivery => delivery.attemptedAt)).toEqual([
    '2027-01-15T21:07:05.000Z',
    '2027-01-15T21:08:05.000Z',
    null,
  ]);
});

it('does not tell a later turn of a repeat that nobody has responded once someone has', async () => {
  const alert = await sendAlert(await createSequentialUser());
  await advanceClock(7 * MINUTE_MS);
  gateway.takeTexts();

  await recordResponse(db, getRecipientId(alert, SAM.name));
  await advanceClock(MINUTE_MS);

  expect(gateway.takeTexts()[0]?.text).toContain('raised 8 minutes ago and is still active.');
});
