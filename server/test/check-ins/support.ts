import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { AlertPage } from '../../src/alerts/response-schemas.js';
import type {
  CheckIn,
  CheckInSchedule,
  CheckInScheduleUpdate,
} from '../../src/check-ins/schemas.js';
import { LOCATION } from '../support/alerts.js';
import { advanceClock, runDueJobs } from '../support/clock.js';
import { smtp } from '../support/server.js';
import { createContact, createUser, type TestUser } from '../support/users.js';

/** Creates a user in London, where January is on UTC, whose one contact gets check-ins. */
export async function createUserWithContact() {
  const user = await createUser();
  const contact = await createContact(user, { receivesCheckIn: true });
  return { user, contact };
}

/** Creates a user who must check in daily at 10:00, with an alert at 11:00 if they miss it. */
export async function createUserWithSchedule(update: CheckInScheduleUpdate = {}) {
  const { user, contact } = await createUserWithContact();
  await updateSchedule(user, {
    times: ['10:00'],
    graceMin: 60,
    missedAlertEnabled: true,
    ...update,
  });
  return { user, contact };
}

export function postCheckIn(user: TestUser, fields: object = {}) {
  return user.api.post<CheckIn>('/checkins', { id: randomUUID(), location: LOCATION, ...fields });
}

/** Posts a check-in that the server must accept, and returns the emails that it causes. */
export async function sendCheckIn(user: TestUser, fields: object = {}) {
  const response = await postCheckIn(user, fields);
  expect(response.status, response.text).toBe(200);
  await runDueJobs();
  return smtp.takeEmails();
}

export async function listCheckIns(user: TestUser) {
  const response = await user.api.get<CheckIn[]>('/checkins');
  return response.body;
}

export async function getSchedule(user: TestUser) {
  const response = await user.api.get<CheckInSchedule>('/checkins/schedule');
  return response.body;
}

export async function updateSchedule(user: TestUser, update: CheckInScheduleUpdate) {
  const response = await user.api.patch<CheckInSchedule>('/checkins/schedule', update);
  expect(response.status, response.text).toBe(200);
  return response.body;
}

/** Advances the clock to the ISO 8601 `time`, and returns the emails sent on the way. */
export async function advanceClockTo(time: string) {
  await advanceClock(Date.parse(time) - Date.now());
  return smtp.takeEmails();
}

/** Returns the user's alerts, oldest first. */
export async function listAlerts(user: TestUser) {
  const response = await user.api.get<AlertPage>('/alerts');
  return response.body.alerts.toReversed();
}

export async function listAlertTimes(user: TestUser) {
  return (await listAlerts(user)).map(alert => alert.triggeredAt);
}
