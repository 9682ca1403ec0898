import { describe, expect, it } from 'vitest';
import { endAlert } from '../support/alerts.js';
import { advanceClock } from '../support/clock.js';
import { takeMessages } from '../support/server.js';
import { createContact } from '../support/users.js';
import {
  ANA,
  createUserWithContacts,
  MINUTE_MS,
  SAM,
  startAlert,
  takeDestinations,
} from './fixtures.js';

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
    const user = await createUserWithContacts({ contacts: [] });
    const contact = await createContact(user, { email: 'sma@example.com' });
    const alert = await startAlert(user);
    await user.api.patch(`/contacts/${contact.id}`, { email: 'sam@example.com' });
    await advanceClock(5 * MINUTE_MS);
    takeMessages();

    await endAlert(user, alert.id, 'safe');

    expect(takeDestinations()).toEqual(['email sam@example.com', 'email sma@example.com']);
  });

  it('adds nobody to a duress alert', async () => {
    const user = await createUserWithContacts({ contacts: [SAM] });
    await startAlert(user, { reason: 'duress' });

    await createContact(user, ANA);
    await advanceClock(5 * MINUTE_MS);

    expect(takeDestinations()).toEqual([`email ${SAM.email}`]);
  });
});
