import { describe, expect, it } from 'vitest';
import { recordAddressResult } from '../../src/contacts/address-results.js';
import { listContacts } from '../../src/contacts/list-contacts.js';
import { setEmailOptOut, setSmsOptOut } from '../../src/contacts/opt-outs.js';
import type { Contact } from '../../src/contacts/schemas.js';
import { runDueJobs } from '../support/clock.js';
import { db, smtp } from '../support/server.js';
import { createContact, createUser, type TestUser } from '../support/users.js';

const PHONE = '+447700900123';

async function getFirstContact(user: TestUser) {
  const response = await user.api.get<Contact[]>('/contacts');
  return response.body[0];
}

async function setFirstContactOptOut(user: TestUser, isOptedOut: boolean) {
  const [contact] = await listContacts(db, user.id);
  await setEmailOptOut(db, contact?.optOutToken ?? '', isOptedOut);
}

describe('email opt-out', () => {
  it('survives deleting the contact and adding it again', async () => {
    const user = await createUser();
    const contact = await createContact(user, { email: 'sam@example.com' });
    await setFirstContactOptOut(user, true);

    await user.api.delete(`/contacts/${contact.id}`);
    await createContact(user, { email: 'SAM@example.com' });

    expect(await getFirstContact(user)).toMatchObject({ optedOutChannels: ['email'] });
  });

  it('can be undone', async () => {
    const user = await createUser();
    await createContact(user);
    await setFirstContactOptOut(user, true);

    await setFirstContactOptOut(user, false);

    expect(await getFirstContact(user)).toMatchObject({ optedOutChannels: [] });
  });

  it('does not apply to another user with the same contact', async () => {
    const user = await createUser();
    const otherUser = await createUser();
    await createContact(user, { email: 'sam@example.com' });
    await createContact(otherUser, { email: 'sam@example.com' });

    await setFirstContactOptOut(user, true);

    expect(await getFirstContact(otherUser)).toMatchObject({ optedOutChannels: [] });
  });

  it('prevents an introduction', async () => {
    const user = await createUser();
    const contact = await createContact(user);
    await setFirstContactOptOut(user, true);

    await user.api.patch(`/contacts/${contact.id}`, { sendIntroduction: true });
    await runDueJobs();

    expect(smtp.takeEmails()).toEqual([]);
  });

  it('returns null for an unknown token', async () => {
    expect(await setEmailOptOut(db, '0123456789abcdef', true)).toBeNull();
  });
});

describe('SMS opt-out', () => {
  it('applies to a user who adds the number later', async () => {
    await setSmsOptOut(db, PHONE, true);

    const contact = await createContact(await createUser(), { phone: PHONE });

    expect(contact.optedOutChannels).toEqual(['sms']);
  });

  it('can be undone after it was repeated', async () => {
    const user = await createUser();
    await createContact(user, { phone: PHONE });
    await setSmsOptOut(db, PHONE, true);
    await setSmsOptOut(db, PHONE, true);

    await setSmsOptOut(db, PHONE, false);

    expect(await getFirstContact(user)).toMatchObject({ optedOutChannels: [] });
  });
});

describe('permanent failure', () => {
  function recordSmsResult(user: TestUser, { hasFailed }: { hasFailed: boolean }) {
    return recordAddressResult(db, { userId: user.id, address: PHONE, channel: 'sms', hasFailed });
  }

  it('is shown for its channel only', async () => {
    const user = await createUser();
    await createContact(user, { phone: PHONE });

    await recordSmsResult(user, { hasFailed: true });

    expect(await getFirstContact(user)).toMatchObject({ failedChannels: ['sms'] });
  });

  it('is cleared by a success', async () => {
    const user = await createUser();
    await createContact(user, { phone: PHONE });
    await recordSmsResult(user, { hasFailed: true });

    await recordSmsResult(user, { hasFailed: false });

    expect(await getFirstContact(user)).toMatchObject({ failedChannels: [] });
  });

  it('does not apply to a corrected number', async () => {
    const user = await createUser();
    const contact = await createContact(user, { phone: PHONE });
    await recordSmsResult(user, { hasFailed: true });

    await user.api.patch(`/contacts/${contact.id}`, { phone: '+447700900456' });

    expect(await getFirstContact(user)).toMatchObject({ failedChannels: [] });
  });
});
