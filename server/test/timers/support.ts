import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { Timer } from '../../src/timers/schemas.js';
import { LOCATION } from '../support/alerts.js';
import { createContact, createUser, type TestUser } from '../support/users.js';

/** Puts a running 10 minute timer at `LOCATION`, unless `fields` says otherwise. */
export function putTimer(user: TestUser, id: string, fields: object = {}) {
  const body = { state: 'running', durationSec: 600, location: LOCATION, ...fields };
  return user.api.put<Timer>(`/timers/${id}`, body);
}

/** Creates a user who has one contact and a timer that ends at 21:10. */
export async function createUserWithTimer(fields: object = {}) {
  const user = await createUser();
  const contact = await createContact(user);
  const response = await putTimer(user, randomUUID(), fields);
  expect(response.status, response.text).toBe(200);
  return { user, contact, timer: response.body };
}

export async function listTimers(user: TestUser) {
  const response = await user.api.get<Timer[]>('/timers');
  return response.body;
}
