import axios, { type AxiosInstance } from 'axios';
import { randomUUID } from 'node:crypto';
import { listAlerts } from '../../src/api/alertsApi';
import { signUp } from '../../src/api/authApi';
import { createContact } from '../../src/api/contactsApi';
import { submitReceipt } from '../../src/api/entitlementApi';
import type { ContactUpdate, Plan } from '../../src/api/types';
import { updateUser } from '../../src/api/userApi';
import { API_URL } from './addresses';

export const PASSWORD = 'correct horse battery';

export interface TestUser {
  token: string;
  client: AxiosInstance;
}

/** All tests share one mailbox, so each address is unique. */
export function createEmailAddress() {
  return `${randomUUID()}@example.com`;
}

/** Signs up Maya Lindqvist in London, on the free plan. */
export async function createUser(): Promise<TestUser> {
  const client = axios.create({ baseURL: API_URL, proxy: false });
  const { token } = await signUp(client, {
    email: createEmailAddress(),
    password: PASSWORD,
    countryCode: 'GB',
    emergencyNumber: '999',
    timeZone: 'Europe/London',
  });
  client.defaults.headers.Authorization = `Bearer ${token}`;
  await updateUser(client, { name: 'Maya Lindqvist', phone: '+447700900001' });
  return { token, client };
}

export async function purchasePlan(user: TestUser, plan: Plan, purchasedAt = new Date()) {
  await submitReceipt(user.client, JSON.stringify({ plan, purchasedAt }));
}

/** Adds Sam Okafor, unless `fields` names someone else, and returns the contact's email address. */
export async function addContact(user: TestUser, fields: ContactUpdate = {}) {
  const email = createEmailAddress();
  await createContact(user.client, { name: 'Sam Okafor', email, ...fields });
  return email;
}

export async function listServerAlerts(user: TestUser) {
  return (await listAlerts(user.client)).alerts;
}

export async function getLatestAlert(user: TestUser) {
  const [alert] = await listServerAlerts(user);
  if (alert === undefined) {
    throw new Error('The server has no alert for the user');
  }
  return alert;
}
