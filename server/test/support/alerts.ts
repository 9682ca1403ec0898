import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { Alert, Delivery } from '../../src/alerts/response-schemas.js';
import { advanceClock } from './clock.js';
import type { TestUser } from './users.js';

export const LOCATION = { lat: 51.5007, lng: -0.1246, accuracyM: 12 };

/** Posts a button alert at `LOCATION` under a new id, unless `fields` says otherwise. */
export function postAlert(user: TestUser, fields: object = {}) {
  const body = { id: randomUUID(), reason: 'button', location: LOCATION, ...fields };
  return user.api.post<Alert>('/alerts', body);
}

/** Posts an alert that the server must accept. No job runs, so nothing is sent yet. */
export async function triggerAlert(user: TestUser, fields: object = {}) {
  const response = await postAlert(user, fields);
  expect(response.status, response.text).toBe(200);
  return response.body;
}

export async function getAlert(user: TestUser, alertId: string) {
  const response = await user.api.get<Alert>(`/alerts/${alertId}`);
  expect(response.status, response.text).toBe(200);
  return response.body;
}

/** Triggers an alert, advances past its cancel window and returns it after the first attempts. */
export async function sendAlert(user: TestUser, fields: object = {}) {
  const alert = await triggerAlert(user, fields);
  await advanceClock(alert.cancelWindowRemainingMs);
  return getAlert(user, alert.id);
}

/** Ends an alert as its user and runs the jobs that send the all-clear. */
export async function endAlert(
  user: TestUser,
  alertId: string,
  action: 'cancel' | 'stop' | 'safe',
) {
  const response = await user.api.post<Alert>(`/alerts/${alertId}/${action}`);
  expect(response.status, response.text).toBe(200);
  await advanceClock(0);
  return response.body;
}

/** Returns the latest SOS delivery on `channel` to the named recipient, or to the first one. */
export function findDelivery(alert: Alert, channel: Delivery['channel'], recipientName?: string) {
  const recipient = alert.recipients.find(({ name }) => name === (recipientName ?? name));
  return alert.deliveries.findLast(
    delivery => delivery.recipientId === recipient?.id && delivery.channel === channel,
  );
}
