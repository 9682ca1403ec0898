import { randomUUID } from 'node:crypto';
import bcrypt from 'bcrypt';
import type { Insertable } from 'kysely';
import { expect } from 'vitest';
import type { z } from 'zod';
import type { Contact, contactUpdateSchema } from '../../src/contacts/schemas.js';
import type { Plan, Users } from '../../src/db/schema.generated.js';
import { createSession } from '../../src/http/sessions.js';
import { insertUser } from '../../src/users/insert-user.js';
import { createApiClient } from './api-client.js';
import { db } from './server.js';

export const PASSWORD = 'correct horse battery';

const passwordHash = await bcrypt.hash(PASSWORD, 4);

type UserOptions = Partial<Insertable<Users>> & { plan?: Plan; planExpiresAt?: Date };

/** Creates a signed-in user: Maya Lindqvist in London, on the free plan. */
export async function createUser({ plan = 'free', planExpiresAt, ...overrides }: UserOptions = {}) {
  const { id, email } = await insertUser(db, {
    email: `${randomUUID()}@example.com`,
    passwordHash,
    name: 'Maya Lindqvist',
    phone: '+447700900001',
    countryCode: 'GB',
    emergencyNumber: '999',
    timeZone: 'Europe/London',
    ...overrides,
  });
  await db
    .updateTable('entitlements')
    .set({ plan, expiresAt: planExpiresAt })
    .where('userId', '=', id)
    .execute();
  const token = await createSession(db, id);
  return { id, email, token, api: createApiClient(token) };
}

export type TestUser = Awaited<ReturnType<typeof createUser>>;

/** Adds a contact named Sam Okafor, with an email address only unless `fields` says otherwise. */
export async function createContact(
  user: TestUser,
  fields: z.input<typeof contactUpdateSchema> = {},
) {
  const response = await user.api.post<Contact>('/contacts', {
    name: 'Sam Okafor',
    email: 'sam@example.com',
    ...fields,
  });
  expect(response.status, response.text).toBe(201);
  return response.body;
}
