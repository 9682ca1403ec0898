import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import type { Contact } from '../../src/contacts/schemas.js';
import { createContact, createUser, type TestUser } from '../support/users.js';

async function createUserWithContacts() {
  const user = await createUser();
  const ann = await createContact(user, { name: 'Ann' });
  const ben = await createContact(user, { name: 'Ben' });
  const cat = await createContact(user, { name: 'Cat' });
  return { user, ann, ben, cat };
}

async function listNames(user: TestUser) {
  const response = await user.api.get<Contact[]>('/contacts');
  return response.body.map(contact => contact.name);
}

it('stores a new order', async () => {
  const { user, ann, ben, cat } = await createUserWithContacts();

  await user.api.put('/contacts/order', { ids: [cat.id, ben.id, ann.id] });

  expect(await listNames(user)).toEqual(['Cat', 'Ben', 'Ann']);
});

it('puts the contacts that the order omits last', async () => {
  const { user, cat } = await createUserWithContacts();

  await user.api.put('/contacts/order', { ids: [cat.id] });

  expect(await listNames(user)).toEqual(['Cat', 'Ann', 'Ben']);
});

it('refuses an order with an unknown id', async () => {
  const { user, cat } = await createUserWithContacts();

  const response = await user.api.put('/contacts/order', { ids: [cat.id, randomUUID()] });

  expect(response.status).toBe(404);
  expect(await listNames(user)).toEqual(['Ann', 'Ben', 'Cat']);
});

it('adds a contact last after a deletion', async () => {
  const { user, ann, ben } = await createUserWithContacts();
  await user.api.delete(`/contacts/${ann.id}`);
  await user.api.delete(`/contacts/${ben.id}`);

  await createContact(user, { name: 'Abe' });

  expect(await listNames(user)).toEqual(['Cat', 'Abe']);
});
