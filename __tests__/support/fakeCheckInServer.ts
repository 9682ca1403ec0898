import type MockAdapter from 'axios-mock-adapter';
import type { CheckIn, CheckInInput, CheckInSchedule } from '../../src/api/types';
import { createSchedule } from './fixtures';
import type { ServerState } from './mockApi';
import { parseBody, subtractFromNow } from './mockRequests';

const HOUR_MS = 3_600_000;

/** Due daily at 22:00, first in an hour, with a grace period of an hour. Both switches are on. */
export function createDailySchedule(
  overrides: Partial<CheckInSchedule> = {},
  firstDueAt = '2027-01-15T22:00:00Z',
) {
  const schedule = createSchedule({
    times: ['22:00'],
    remindersEnabled: true,
    missedAlertEnabled: true,
    ...overrides,
  });
  const upcoming = Array.from({ length: 60 }, (_, dayIndex) => {
    const dueAtMs = Date.parse(firstDueAt) + dayIndex * 24 * HOUR_MS;
    return {
      dueAt: new Date(dueAtMs).toISOString(),
      windowOpensAt: new Date(dueAtMs - 4 * HOUR_MS).toISOString(),
      alertsAt: schedule.missedAlertEnabled ? new Date(dueAtMs + HOUR_MS).toISOString() : null,
      isCheckedIn: false,
    };
  });
  return { ...schedule, upcoming };
}

function serializeSchedule(schedule: CheckInSchedule) {
  return { ...schedule, serverTime: new Date().toISOString() };
}

/** A new check-in is answered as `queued`, and listed as `sent` from then on. */
export function mockCheckInRoutes(api: MockAdapter, server: ServerState) {
  api.onPost('/checkins').reply(config => {
    const { id, ageMs } = parseBody<CheckInInput>(config);
    const checkedInAt = subtractFromNow(ageMs);
    const checkIn: CheckIn = { id, state: 'queued', location: null, checkedInAt, sentAt: null };
    if (!server.checkIns.some(stored => stored.id === id)) {
      server.checkIns.unshift({ ...checkIn, state: 'sent', sentAt: new Date().toISOString() });
    }
    return [200, checkIn];
  });
  api.onGet('/checkins/schedule').reply(() => [200, serializeSchedule(server.schedule)]);
  api
    .onPatch('/checkins/schedule')
    .reply(config => [200, serializeSchedule(Object.assign(server.schedule, parseBody(config)))]);
}
