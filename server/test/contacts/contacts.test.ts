import { describe, expect, it } from 'vitest';
import { advanceClock, DAY_MS } from '../support/clock.js';
import { countStatuses, sendConcurrently } from '../support/concurrent-requests.js';
import { createContact, createUser, type TestUser } from '../support/users.js';

describe('adding a contact', () => {
  it('stores the typed values in their normal form, with every channel on', async () => {
    const user = await createUser({ countryCode: 'GB' });

    const contact = await createContact(user, {
      name: ' Sam  Okafor',
      phone: '07700 900123',
      email: 'Sam@Example.com ',
    });

    expect(contact).toEqual({
      id: contact.id,
      name: 'Sam Okafor',
      phone: '+447700900123',
      email: 'sam@example.com',
      useSms: true,
      useCall: true,
      useEmail: true,
      receivesCheckIn: false,
      order: 0,
      optedOutChannels: [],
      failedChannels: [],
      createdAt: '2027-01-15T21:00:00.000Z',
    });
  });

  it('leaves a channel off when asked', async () => {
    const user = await createUser();

    const contact = await createContact(user, { phone: '+447700900123', useCall: false });

    expect(contact).toMatchObject({ useSms: true, useCall: false });
  });

  it('reads a blank email address as none', async () => {
    const user = await createUser();

    const contact = await createContact(user, {
      phone: '+447700900123',
      email: ' ',
      useEmail: true,
    });

    expect(contact).toMatchObject({ email: null, useEmail: false });
  });

  it('needs a phone number or an email address', async () => {
    const user = await createUser();

    const response = await user.api.post('/contacts', { name: 'Sam', phone: '', email: '' });

    expect(response).toMatchObject({
      status: 400,
      body: { message: 'Enter a phone number or an email address.' },
    });
  });

  it('allows 20 contacts, also in concurrent requests', async () => {
    const user = await createUser();

    const responses = await sendConcurrently(23, index =>
      user.api.post('/contacts', { name: 'Sam', email: `sam${index}@example.com` }),
    );

    expect(countStatuses(responses)).toEqual({ 201: 20, 409: 3 });
  });

  it('names the limit when it refuses the 21st', async () => {
    const user = await createUser();
    await sendConcurrently(20, () => createContact(user));

    const response = await user.api.post('/contacts', { name: 'Sam', email: 'sam@example.com' });

    expect(response.body.message).toContain('20 contacts');
  });
});

describe('updating a contact', () => {
  it('keeps the fields that the update omits', async () => {
    const user = await createUser();
    const contact = await createContact(user, { phone: '+447700900123', useCall: false });

    const response = await user.api.patch(`/contacts/${contact.id}`, { name: 'Samuel' });

    expect(response.body).toEqual({ ...contact, name: 'Samuel' });
  });

  it('turns texts and calls on with the first phone number', async () => {
    const user = await createUser();
    const contact = await createContact(user);

    const response = await user.api.patch(`/contacts/${contact.id}`, { phone: '07700 900123' });

    expect(response.body).toMatchObject({ useSms: true, useCall: true });
  });

  it('turns check-ins off when the email address is removed', async () => {
    const user = await createUser();
    const { id } = await createContact(user, { phone: '+447700900123', receivesCheckIn: true });

    const response = await user.api.patch(`/contacts/${id}`, { email: null });

    expect(response.body).toMatchObject({ receivesCheckIn: false });
  });

  it('refuses to remove the last address', async () => {
    const user = await createUser();
    const contact = await createContact(user);

    const response = await user.api.patch(`/contacts/${contact.id}`, { email: null });

    expect(response.status).toBe(400);
  });

  it('keeps a national number after the user moves to another country', async () => {
    const user = await createUser({ countryCode: 'GB' });
    const contact = await createContact(user, { phone: '07700 900123' });
    await user.api.patch('/me', { countryCode: 'FR' });

    const response = await user.api.patch(`/contacts/${contact.id}`, contact);

    expect(response.body).toMatchObject({ phone: '+447700900123' });
  });
});

describe('deleting a contact', () => {
  it('removes it from the list', async () => {
    const user = await createUser();
    const contact = await createContact(user, { name: 'Sam' });
    await createContact(user, { name: 'Priya' });

    await user.api.delete(`/contacts/${contact.id}`);

    expect(await user.api.get('/contacts')).toMatchObject({ body: [{ name: 'Priya', order: 0 }] });
  });

  it('answers a malformed id with 404', async () => {
    const user = await createUser();

    expect(await user.api.delete('/contacts/undefined')).toMatchObject({ status: 404 });
  });
});

describe('new address limit', () => {
  function changeEmail(user: TestUser, contactId: string, email: string) {
    return user.api.patch(`/contacts/${contactId}`, { email });
  }

  async function createUserAtLimit() {
    const user = await createUser();
    const { id } = await createContact(user, { email: 'sam@example.com' });
    await sendConcurrently(59, index => changeEmail(user, id, `sam${index}@example.com`));
    return { user, contactId: id };
  }

  it('allows 60 a day, also in concurrent requests', async () => {
    const user = await createUser();
    const { id } = await createContact(user);

    const responses = await sendConcurrently(62, index =>
      changeEmail(user, id, `sam${index}@example.com`),
    );

    expect(countStatuses(responses)).toEqual({ 200: 59, 429: 3 });
  });

  it('does not apply to an address that the user has entered before', async () => {
    const { user, contactId } = await createUserAtLimit();

    expect(await changeEmail(user, contactId, 'sam@example.com')).toMatchObject({ status: 200 });
  });

  it('ends at the time that Retry-After gives', async () => {
    const { user, contactId } = await createUserAtLimit();
    const refusal = await changeEmail(user, contactId, 'new@example.com');

    await advanceClock(DAY_MS);

    expect(refusal.get('Retry-After')).toBe('86400');
    expect(await changeEmail(user, contactId, 'new@example.com')).toMatchObject({ status: 200 });
  });
});
