import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { TriggerDevice } from '../../src/trigger-devices/schemas.js';
import { sendAlert } from './alerts.js';
import { runDueJobs } from './clock.js';
import { uploadPhoto } from './photo-uploads.js';
import { postReceipt } from './purchases.js';
import { takeMessages } from './server.js';
import { createContact, createUser } from './users.js';

/** Every text field of the populated user holds this word. */
export const PRIVATE_TEXT = 'Confidential';
export const PRIVATE_LOCATION = { lat: 48.1372, lng: 11.5756, accuracyM: 9 };

/** Creates a user who has one resource of every kind, an active alert and a running timer. */
export async function createPopulatedUser() {
  const name = PRIVATE_TEXT;
  const location = PRIVATE_LOCATION;
  const timerId = randomUUID();
  const checkInId = randomUUID();

  const user = await createUser({ name, email: 'maya@example.com' });
  const contact = await createContact(user, {
    name,
    phone: '+447700900123',
    receivesCheckIn: true,
  });
  const alert = await sendAlert(user, { location, message: PRIVATE_TEXT });
  const responses = await Promise.all([
    uploadPhoto(user),
    user.api.post<TriggerDevice>('/trigger-devices', { name, bleId: 'C4:7C:8D:6A:12:34' }),
    user.api.patch('/settings', { message: PRIVATE_TEXT }),
    user.api.put(`/timers/${timerId}`, {
      state: 'running',
      durationSec: 3600,
      location,
      note: PRIVATE_TEXT,
    }),
    user.api.post('/checkins', { id: checkInId, location }),
    user.api.patch('/checkins/schedule', { missedAlertEnabled: true }),
    postReceipt(user, 'pass'),
  ]);
  expect(responses.filter(response => !response.ok).map(response => response.text)).toEqual([]);
  await runDueJobs();
  takeMessages();

  const [photo, triggerDevice] = responses;
  const idByResource: Record<string, string> = {
    alerts: alert.id,
    checkins: checkInId,
    contacts: contact.id,
    photos: photo.body.id,
    timers: timerId,
    'trigger-devices': triggerDevice.body.id,
  };
  return { ...user, alertId: alert.id, idByResource };
}
