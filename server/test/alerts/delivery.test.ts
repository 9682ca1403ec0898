import { assert, describe, expect, it } from 'vitest';
import { sendDelivery } from '../../src/alerts/deliveries/send-delivery.js';
import { applyTextReport } from '../../src/alerts/text-reports.js';
import { enqueueJobs } from '../../src/queue/jobs.js';
import { findDelivery, getAlert, sendAlert, triggerAlert } from '../support/alerts.js';
import { advanceClock, advanceClockWithoutJobs, MINUTE_MS, runDueJobs } from '../support/clock.js';
import { context, db, gateway, logLines, smtp } from '../support/server.js';
import { createContact, createUser } from '../support/users.js';
import {
  ANA,
  createUserWithContacts,
  holdEmailInFlight,
  SAM,
  SOS_SUBJECT,
  startAlert,
  takeDestinations,
  takeSubjects,
} from './fixtures.js';

const TEXT_CONTACT = { ...SAM, email: null, useCall: false };

describe('an attempt', () => {
  it('is recorded before it starts', async () => {
    const user = await createUserWithContacts();
    const { id } = await triggerAlert(user, { ageMs: 5000 });

    const finishEmail = await holdEmailInFlight(user, id);
    const alert = await getAlert(user, id);
    await finishEmail();

    expect(alert.deliveries).toMatchObject([
      { state: 'queued', attemptedAt: '2027-01-15T21:00:00.000Z' },
    ]);
    expect(takeSubjects()).toEqual([SOS_SUBJECT]);
  });

  it('is repeated if a crash interrupted it', async () => {
    const user = await createUserWithContacts();
    await triggerAlert(user, { ageMs: 5000 });
    await db.updateTable('deliveries').set({ attemptCount: 1, isInFlight: true }).execute();

    await runDueJobs();

    expect(takeSubjects()).toEqual([SOS_SUBJECT]);
  });

  it('is not repeated once it has succeeded', async () => {
    const user = await createUserWithContacts();
    const { deliveries } = await sendAlert(user);

    await enqueueJobs(
      db,
      deliveries.map(({ id }) => ({ task: 'send_alert_email', rowId: id, userId: user.id })),
    );
    await runDueJobs();

    expect(takeSubjects()).toEqual([SOS_SUBJECT]);
  });
});

describe('a temporary failure', () => {
  it('keeps the delivery queued', async () => {
    const user = await createUserWithContacts();
    smtp.rejectRecipient(SAM.email, 451);

    expect((await sendAlert(user)).deliveries).toMatchObject([{ state: 'queued' }]);
  });

  it('delays nobody else', async () => {
    const user = await createUserWithContacts({ contacts: [SAM, ANA] });
    smtp.rejectRecipient(SAM.email, 451);

    await sendAlert(user);

    expect(takeDestinations()).toEqual([`email ${ANA.email}`]);
  });

  it('is retried until the provider accepts', async () => {
    const user = await createUserWithContacts();
    smtp.rejectRecipient(SAM.email, 451);
    const { id } = await sendAlert(user);
    await advanceClock(2000);

    smtp.acceptAllRecipients();
    await advanceClock(15_000);

    expect(await getAlert(user, id)).toMatchObject({
      state: 'sent',
      deliveries: [{ error: null }],
    });
    expect(takeSubjects()).toEqual([SOS_SUBJECT]);
  });

  it('is retried every 15 s in the tenth minute', async () => {
    const user = await createUserWithContacts({ plan: 'monthly', contacts: [TEXT_CONTACT] });
    gateway.setTextOutcome(SAM.phone, 'provider_unavailable');
    await sendAlert(user);
    await advanceClock(9 * MINUTE_MS);
    gateway.takeTexts();

    await advanceClock(MINUTE_MS);

    expect(gateway.takeTexts()).toHaveLength(4);
  });

  it('is retried every minute after 10 minutes', async () => {
    const user = await createUserWithContacts({ plan: 'monthly', contacts: [TEXT_CONTACT] });
    gateway.setTextOutcome(SAM.phone, 'provider_unavailable');
    await sendAlert(user);
    await advanceClock(10 * MINUTE_MS);
    gateway.takeTexts();

    await advanceClock(3 * MINUTE_MS);

    expect(gateway.takeTexts()).toHaveLength(3);
  });

  it('is not retried for a contact who is deleted', async () => {
    const user = await createUser();
    const contact = await createContact(user);
    smtp.rejectRecipient(SAM.email, 451);
    const { id } = await sendAlert(user);

    await user.api.delete(`/contacts/${contact.id}`);
    smtp.acceptAllRecipients();
    await advanceClock(15_000);

    expect(await getAlert(user, id)).toMatchObject({
      deliveries: [{ state: 'skipped', error: 'contact_deleted' }],
    });
  });

  it('is not retried for a contact who opts out', async () => {
    const user = await createUserWithContacts();
    smtp.rejectRecipient(SAM.email, 451);
    const { id } = await sendAlert(user);

    await db.updateTable('contactAddresses').set({ optedOutAt: new Date() }).execute();
    smtp.acceptAllRecipients();
    await advanceClock(15_000);

    expect(await getAlert(user, id)).toMatchObject({
      deliveries: [{ state: 'skipped', error: 'opted_out' }],
    });
  });
});

describe('a permanent failure', () => {
  it('fails the delivery at once, with its reason', async () => {
    const user = await createUserWithContacts();
    smtp.rejectRecipient(SAM.email, 550);

    expect(await sendAlert(user)).toMatchObject({
      state: 'failed',
      deliveries: [{ state: 'failed', error: 'address_rejected' }],
    });
  });

  it('makes the alert partial when another delivery went out', async () => {
    const user = await createUserWithContacts({ contacts: [SAM, ANA] });
    smtp.rejectRecipient(SAM.email, 550);

    expect(await startAlert(user)).toMatchObject({ state: 'partial' });
  });

  it('marks the channel of the contact as failed', async () => {
    const user = await createUserWithContacts();
    smtp.rejectRecipient(SAM.email, 550);

    await sendAlert(user);

    expect((await user.api.get('/contacts')).body).toMatchObject([{ failedChannels: ['email'] }]);
  });

  it('is no longer marked once a delivery succeeds', async () => {
    const user = await createUserWithContacts();
    smtp.rejectRecipient(SAM.email, 550);
    await sendAlert(user);

    smtp.acceptAllRecipients();
    await startAlert(user, { reason: 'test' });

    expect((await user.api.get('/contacts')).body).toMatchObject([{ failedChannels: [] }]);
  });

  it('reports a missing adapter as not available', async () => {
    const user = await createUserWithContacts({ plan: 'monthly', contacts: [TEXT_CONTACT] });
    gateway.setTextOutcome(SAM.phone, 'not_available');

    const alert = await startAlert(user);

    expect(alert.deliveries).toMatchObject([{ state: 'failed', error: 'not_available' }]);
  });

  it('does not mark the contact’s channel as failed for a missing adapter', async () => {
    const user = await createUserWithContacts({ plan: 'monthly', contacts: [TEXT_CONTACT] });
    gateway.setTextOutcome(SAM.phone, 'not_available');

    await startAlert(user);

    expect((await user.api.get('/contacts')).body).toMatchObject([{ failedChannels: [] }]);
  });
});

describe('a text delivery report', () => {
  it.each([
    [['delivered'], { state: 'delivered', error: null }],
    [['failed'], { state: 'failed', error: 'undelivered' }],
    [['delivered', 'sent'], { state: 'delivered' }],
    [['delivered', 'failed'], { state: 'delivered' }],
    [['failed', 'sent'], { state: 'failed' }],
  ] as const)('moves the state forward only: %j', async (reports, expected) => {
    const user = await createUserWithContacts({ plan: 'monthly', contacts: [TEXT_CONTACT] });
    gateway.setTextOutcome(SAM.phone, 'sent');
    const { id } = await sendAlert(user);
    const [text] = gateway.takeTexts();
    assert(text);

    for (const report of reports) {
      await applyTextReport(context, text.messageId, report);
    }

    expect(await getAlert(user, id)).toMatchObject({ deliveries: [expected] });
  });

  it('is kept when it overtakes the provider’s acceptance', async () => {
    const user = await createUserWithContacts({ plan: 'monthly', contacts: [TEXT_CONTACT] });
    const alert = await triggerAlert(user, { ageMs: 5000 });
    const delivery = findDelivery(alert, 'sms');
    assert(delivery);

    await sendDelivery(context, delivery.id, async () => {
      await applyTextReport(context, delivery.id, 'delivered');
      return { state: 'sent', providerId: null };
    });

    expect(await getAlert(user, alert.id)).toMatchObject({ deliveries: [{ state: 'delivered' }] });
  });

  it('stops the retries of a text whose acceptance was never heard', async () => {
    const user = await createUserWithContacts({ plan: 'monthly', contacts: [TEXT_CONTACT] });
    gateway.setTextOutcome(SAM.phone, 'provider_unavailable');
    const { id } = await sendAlert(user);
    const [text] = gateway.takeTexts();
    assert(text);

    await applyTextReport(context, text.messageId, 'delivered');
    await advanceClock(MINUTE_MS);

    expect(await getAlert(user, id)).toMatchObject({ deliveries: [{ state: 'delivered' }] });
  });
});

describe('the log', () => {
  it('has the delay and result of each delivery', async () => {
    const user = await createUserWithContacts();
    await triggerAlert(user, { ageMs: 5000 });

    advanceClockWithoutJobs(250);
    await runDueJobs();

    smtp.takeEmails();
    expect(logLines.map((line): unknown => JSON.parse(line))).toContainEqual(
      expect.objectContaining({
        msg: 'Delivery result',
        channel: 'email',
        delayMs: 250,
        result: 'sent',
      }),
    );
  });
});
