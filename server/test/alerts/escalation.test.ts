import { assert, describe, expect, it } from 'vitest';
import { recordResponse, recordTextResponse } from '../../src/alerts/contact-responses.js';
import { sendDelivery } from '../../src/alerts/deliveries/send-delivery.js';
import { createCallSender } from '../../src/alerts/deliveries/senders.js';
import { enqueueJobs } from '../../src/queue/jobs.js';
import { endAlert, findDelivery, getAlert, sendAlert, triggerAlert } from '../support/alerts.js';
import { advanceClock, HOUR_MS, MINUTE_MS, runDueJobs } from '../support/clock.js';
import { context, db, gateway, takeMessages } from '../support/server.js';
import {
  ANA,
  createUserWithContacts,
  getRecipientId,
  SAM,
  startAlert,
  takeDestinations,
  takeSubjects,
} from './fixtures.js';

const CALL_CONTACT = { ...SAM, email: null, useSms: false };
const REPEAT_SUBJECT = 'Maya Lindqvist still needs help (SOS)';

describe('further rounds', () => {
  it('repeats every channel after 5 minutes without a response', async () => {
    await startAlert(await createUserWithContacts({ plan: 'monthly', contacts: [SAM] }));

    await advanceClock(5 * MINUTE_MS - 1);
    expect(takeDestinations()).toEqual([]);

    await advanceClock(1);
    expect(takeDestinations()).toEqual([
      `call ${SAM.phone}`,
      `email ${SAM.email}`,
      `text ${SAM.phone}`,
    ]);
  });

  it('repeats twice at most', async () => {
    await startAlert(await createUserWithContacts());

    await advanceClock(HOUR_MS);

    expect(takeSubjects()).toEqual([REPEAT_SUBJECT, REPEAT_SUBJECT]);
  });

  it('stops for everyone once one contact has responded', async () => {
    const alert = await startAlert(await createUserWithContacts({ contacts: [SAM, ANA] }));

    await recordResponse(db, getRecipientId(alert, ANA.name));
    await advanceClock(HOUR_MS);

    expect(takeSubjects()).toEqual([]);
  });

  it('reads the plan at each round', async () => {
    const planExpiresAt = new Date('2027-01-15T21:02:00Z');
    await startAlert(
      await createUserWithContacts({ plan: 'pass', planExpiresAt, contacts: [SAM] }),
    );

    await advanceClock(5 * MINUTE_MS);

    expect(takeDestinations()).toEqual([`email ${SAM.email}`]);
  });

  it('leaves out a deleted contact', async () => {
    const user = await createUserWithContacts({ contacts: [SAM, ANA] });
    const alert = await startAlert(user);

    await user.api.delete(`/contacts/${alert.recipients[0]?.contactId}`);
    await advanceClock(5 * MINUTE_MS);

    expect(takeDestinations()).toEqual([`email ${ANA.email}`]);
  });

  it('starts one round when its job runs twice', async () => {
    const user = await createUserWithContacts();
    const { id } = await startAlert(user);
    await advanceClock(5 * MINUTE_MS);

    await enqueueJobs(db, [{ task: 'escalate_alert', rowId: id, userId: user.id }]);
    await runDueJobs();

    expect(takeSubjects()).toEqual([REPEAT_SUBJECT]);
  });
});

describe('calls', () => {
  it.each(['no_answer', 'busy', 'call_rejected'] as const)(
    'redials once, 60 s after %s',
    async error => {
      const user = await createUserWithContacts({ plan: 'monthly', contacts: [CALL_CONTACT] });
      gateway.setCallOutcome(SAM.phone, error);
      const { id } = await sendAlert(user);

      await advanceClock(4 * MINUTE_MS);

      expect(gateway.takeCalls()).toHaveLength(2);
      expect((await getAlert(user, id)).deliveries).toMatchObject([
        { state: 'failed', error, attemptedAt: '2027-01-15T21:00:05.000Z' },
        { state: 'failed', error, attemptedAt: '2027-01-15T21:01:05.000Z' },
      ]);
    },
  );

  it('counts the alert as sent when the redial is answered', async () => {
    const user = await createUserWithContacts({ plan: 'monthly', contacts: [CALL_CONTACT] });
    gateway.setCallOutcome(SAM.phone, 'no_answer');
    const { id } = await startAlert(user);

    gateway.setCallOutcome(SAM.phone, 'answered');
    await advanceClock(MINUTE_MS);

    expect(gateway.takeCalls()).toHaveLength(1);
    expect(await getAlert(user, id)).toMatchObject({ state: 'sent' });
  });

  it('does not redial a contact who has responded', async () => {
    const user = await createUserWithContacts({ plan: 'monthly', contacts: [SAM] });
    gateway.setCallOutcome(SAM.phone, 'no_answer');
    const alert = await startAlert(user);

    await recordResponse(db, getRecipientId(alert, SAM.name));
    await advanceClock(MINUTE_MS);

    expect(gateway.takeCalls()).toEqual([]);
  });

  it('does not redial after the ending', async () => {
    const user = await createUserWithContacts({ plan: 'monthly', contacts: [CALL_CONTACT] });
    gateway.setCallOutcome(SAM.phone, 'no_answer');
    const { id } = await startAlert(user);

    await endAlert(user, id, 'safe');
    await advanceClock(MINUTE_MS);

    expect(takeDestinations()).toEqual([`text ${SAM.phone}`]);
  });

  it('counts key 1 as a response', async () => {
    const user = await createUserWithContacts({ plan: 'monthly', contacts: [CALL_CONTACT] });
    gateway.setCallOutcome(SAM.phone, 'acknowledged');

    const alert = await startAlert(user);

    expect(alert.recipients).toMatchObject([{ respondedAt: '2027-01-15T21:00:05.000Z' }]);
  });

  it('shows key 1 as a response before the call has ended', async () => {
    const user = await createUserWithContacts({ plan: 'monthly', contacts: [CALL_CONTACT] });
    const alert = await triggerAlert(user, { ageMs: 5000 });
    const delivery = findDelivery(alert, 'call');
    assert(delivery);
    const sender = createCallSender(context, {
      sendText: gateway.sendText,
      placeCall: (_call, onAcknowledged) => new Promise(() => onAcknowledged?.()),
    });

    void sendDelivery(context, delivery.id, sender);

    await expect
      .poll(() => getAlert(user, alert.id), { timeout: 30_000 })
      .not.toMatchObject({ recipients: [{ respondedAt: null }] });
  });

  it('goes on escalating when voicemail answers and no key is pressed', async () => {
    const user = await createUserWithContacts({ plan: 'monthly', contacts: [CALL_CONTACT] });
    gateway.setCallOutcome(SAM.phone, 'answered');
    await startAlert(user);

    await advanceClock(5 * MINUTE_MS);

    expect(takeDestinations()).toEqual([`call ${SAM.phone}`]);
  });

  it('reads out the coordinates to a contact whose text has failed', async () => {
    const user = await createUserWithContacts({
      plan: 'monthly',
      contacts: [{ ...SAM, email: null }],
    });
    gateway.setTextOutcome(SAM.phone, 'address_rejected');

    await sendAlert(user);

    expect(takeMessages().calls[0]?.speech).toContain('latitude 51.5007');
  });
});

describe('responses', () => {
  it('keeps the time of the first response', async () => {
    const user = await createUserWithContacts();
    const alert = await startAlert(user);
    await recordResponse(db, getRecipientId(alert, SAM.name));
    await advanceClock(MINUTE_MS);

    await recordResponse(db, getRecipientId(alert, SAM.name));

    expect((await getAlert(user, alert.id)).recipients).toMatchObject([
      { respondedAt: '2027-01-15T21:00:05.000Z' },
    ]);
  });

  it('counts a text reply for the contact with that number', async () => {
    const user = await createUserWithContacts({ plan: 'monthly', contacts: [SAM, ANA] });
    const { id } = await startAlert(user);

    await recordTextResponse(db, ANA.phone);

    expect((await getAlert(user, id)).recipients).toMatchObject([
      { respondedAt: null },
      { respondedAt: '2027-01-15T21:00:05.000Z' },
    ]);
  });

  it('counts a text reply only for the user whose alert reached that number last', async () => {
    const firstUser = await createUserWithContacts({ plan: 'monthly', contacts: [SAM] });
    const secondUser = await createUserWithContacts({ plan: 'monthly', contacts: [SAM] });
    const firstAlert = await startAlert(firstUser);
    const secondAlert = await startAlert(secondUser);

    await recordTextResponse(db, SAM.phone);

    expect((await getAlert(firstUser, firstAlert.id)).recipients).toMatchObject([
      { respondedAt: null },
    ]);
    expect((await getAlert(secondUser, secondAlert.id)).recipients).toMatchObject([
      { respondedAt: '2027-01-15T21:00:10.000Z' },
    ]);
  });
});

it('advises against calling the user in every alert while a duress alert is active', async () => {
  const user = await createUserWithContacts({ plan: 'monthly', contacts: [SAM] });
  await startAlert(user, { reason: 'duress' });

  await sendAlert(user, { reason: 'button' });

  const { emails, texts, calls } = takeMessages();
  expect(emails[0]?.text).toContain('Don’t call or text Maya.');
  expect(texts[0]?.text).toContain('Call 999, not Maya');
  expect(calls[0]?.speech).toContain('Don’t call or text Maya.');
});
