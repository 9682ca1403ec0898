import { assert } from 'vitest';
import type { Alert } from '../../src/alerts/response-schemas.js';
import { findDelivery, getAlert, sendAlert } from '../support/alerts.js';
import { runDueJobs } from '../support/clock.js';
import { db, smtp, takeMessages } from '../support/server.js';
import { createContact, createUser, type TestUser } from '../support/users.js';

export const SAM = { name: 'Sam Okafor', email: 'sam@example.com', phone: '+447700900101' };
export const ANA = { name: 'Ana Reyes', email: 'ana@example.com', phone: '+447700900102' };
export const BEN = { name: 'Ben Cohen', email: 'ben@example.com', phone: '+447700900103' };

export const SOS_SUBJECT = 'Maya Lindqvist needs help (SOS)';
export const SAFE_SUBJECT = 'Maya Lindqvist is safe';
export const FALSE_ALARM_SUBJECT = 'Maya Lindqvist is safe: false alarm';

type UserOptions = Parameters<typeof createUser>[0] & {
  contacts?: Parameters<typeof createContact>[1][];
  settings?: object;
};

/** Creates a user who has Sam as an email contact and live updates off, unless told otherwise. */
export async function createUserWithContacts({
  contacts = [{}],
  settings,
  ...fields
}: UserOptions = {}) {
  const user = await createUser(fields);
  for (const contact of contacts) {
    await createContact(user, contact);
  }
  await user.api.patch('/settings', { liveUpdates: false, updateIntervalMin: 60, ...settings });
  return user;
}

/** Takes every message, and returns them sorted, each as "email sam@example.com". */
export function takeDestinations() {
  const { emails, texts, calls } = takeMessages();
  return [
    ...calls.map(call => `call ${call.to}`),
    ...emails.map(email => `email ${email.to}`),
    ...texts.map(text => `text ${text.to}`),
  ].sort();
}

/** Takes the emails, and returns their subjects in the order of arrival. */
export function takeSubjects() {
  return smtp.takeEmails().map(email => email.subject);
}

/** Sends an alert and discards its messages, for a test about what happens afterwards. */
export async function startAlert(user: TestUser, fields: object = {}) {
  const alert = await sendAlert(user, fields);
  takeMessages();
  return alert;
}

export function getRecipientId(alert: Alert, name: string) {
  const recipient = alert.recipients.find(candidate => candidate.name === name);
  assert(recipient, `Alert has no recipient named ${name}`);
  return recipient.id;
}

export async function insertPendingPhoto(user: TestUser) {
  const { id } = await db
    .insertInto('photos')
    .values({ userId: user.id, jpeg: Buffer.alloc(1), takenAt: new Date(), createdAt: new Date() })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Starts the due email of `alertId` and keeps it in flight until the returned function runs. */
export async function holdEmailInFlight(user: TestUser, alertId: string) {
  const resumeReplies = smtp.pauseReplies();
  const jobsFinished = runDueJobs();
  let alert = await getAlert(user, alertId);
  while (!findDelivery(alert, 'email')?.attemptedAt) {
    alert = await getAlert(user, alertId);
  }
  return () => {
    resumeReplies();
    return jobsFinished;
  };
}
