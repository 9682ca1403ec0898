import { describe, expect, it } from 'vitest';
import { resolveAlertByContact } from '../../src/alerts/contact-responses.js';
import { endAlert, getAlert } from '../support/alerts.js';
import { advanceClock, HOUR_MS, MINUTE_MS } from '../support/clock.js';
import { db, takeMessages } from '../support/server.js';
import { createContact } from '../support/users.js';
import {
  ANA,
  createUserWithContacts,
  getRecipientId,
  SAM,
  startAlert,
  takeDestinations,
} from './fixtures.js';

/** Advances to the second round, which goes to the corrected address. */
async function correctAddressDuringAlert() {
  const user = await createUserWithContacts({ contacts: [] });
  const contact = await createContact(user, { email: 'sma@example.com' });
  const alert = await startAlert(user);
  await user.api.patch(`/contacts/${contact.id}`, { email: 'sam@example.com' });
  await advanceClock(5 * MINUTE_MS);
  takeMessages();
  return { user, contact, alert };
}

describe('an address that was corrected after an alert without an all-clear', () => {
  /** Ana ends the alert, so the user sends no all-clear. */
  async function createUserWithCorrectedAddress() {
    const user = await createUserWithContacts({ contacts: [ANA] });
    const contact = await createContact(user, { email: 'sma@example.com' });
    const alert = await startAlert(user);
    await resolveAlertByContact(db, getRecipientId(alert, ANA.name));
    await user.api.patch(`/contacts/${contact.id}`, { email: SAM.email });
    await advanceClock(0);
    takeMessages();
    return user;
  }

  it('gets the all-clear of an alert that follows within 24 hours', async () => {
    const user = await createUserWithCorrectedAddress();
    await advanceClock(23 * HOUR_MS);

    await endAlert(user, (await startAlert(user)).id, 'safe');

    expect(takeDestinations()).toContain('email sma@example.com');
  });

  it('does not get the all-clear, and so the location, of a later alert', async () => {
    const user = await createUserWithCorrectedAddress();
    await advanceClock(25 * HOUR_MS);

    await endAlert(user, (await startAlert(user)).id, 'safe');

    expect(takeDestinations()).toEqual([`email ${ANA.email}`, `email ${SAM.email}`]);
  });
});

describe('an address that is unchanged since an alert without an all-clear', () => {
  it('gets the all-clear of a later alert that ended before its turn', async () => {
    const user = await createUserWithContacts({ plan: 'monthly', contacts: [SAM, ANA] });
    await resolveAlertByContact(db, getRecipientId(await startAlert(user), SAM.name));
    await user.api.patch('/settings', { mode: 'sequential' });
    await advanceClock(25 * HOUR_MS);
    takeMessages();

    await endAlert(user, (await startAlert(user)).id, 'safe');

    expect(takeDestinations()).toContain(`text ${ANA.phone}`);
  });
});

describe('a change of contacts during an alert', () => {
  it('sends the next round to a contact who was added', async () => {
    const user = await createUserWithContacts({ contacts: [SAM] });
    await startAlert(user);

    await createContact(user, ANA);
    await advanceClock(5 * MINUTE_MS);

    expect(takeDestinations()).toEqual([`email ${ANA.email}`, `email ${SAM.email}`]);
  });

  it('sends the next round once to the old and the new addresses of a contact', async () => {
    const user = await createUserWithContacts({ plan: 'monthly', contacts: [] });
    const contact = await createContact(user, { ...SAM, email: null });
    await startAlert(user);

    await user.api.patch(`/contacts/${contact.id}`, { email: SAM.email });
    await advanceClock(5 * MINUTE_MS);

    expect(takeDestinations()).toEqual([
      `call ${SAM.phone}`,
      `email ${SAM.email}`,
      `text ${SAM.phone}`,
    ]);
  });

  it('sends the all-clear to a corrected address and to the one it replaced', async () => {
    const { user, alert } = await correctAddressDuringAlert();

    await endAlert(user, alert.id, 'safe');

    expect(takeDestinations()).toEqual(['email sam@example.com', 'email sma@example.com']);
  });

  it('keeps the recipients of a corrected contact joined after its deletion', async () => {
    const { user, contact, alert } = await correctAddressDuringAlert();

    await user.api.delete(`/contacts/${contact.id}`);

    const { recipients } = await getAlert(user, alert.id);
    expect(recipients.map(recipient => recipient.firstRecipientId)).toEqual([
      undefined,
      getRecipientId(alert, SAM.name),
    ]);
  });

  it('adds nobody to a duress alert', async () => {
    const user = await createUserWithContacts({ contacts: [SAM] });
    await startAlert(user, { reason: 'duress' });

    await createContact(user, ANA);
    await advanceClock(5 * MINUTE_MS);

    expect(takeDestinations()).toEqual([`email ${SAM.email}`]);
  });
});
