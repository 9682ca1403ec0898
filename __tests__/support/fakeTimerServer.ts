import type MockAdapter from 'axios-mock-adapter';
import type { Timer, TimerInput } from '../../src/api/types';
import { createAlert } from './fixtures';
import type { ServerState } from './mockApi';
import { getResourceId, parseBody } from './mockRequests';

export const TIMER_PATH_PATTERN = /^\/timers\/[^/]+$/;

/** A timer that has just been started, by default for 10 minutes. */
export function createTimer({ durationSec = 600, ...overrides }: Partial<Timer> = {}): Timer {
  const now = new Date().toISOString();
  return {
    id: 'timer-1',
    state: 'running',
    durationSec,
    note: '',
    endsAt: new Date(Date.now() + durationSec * 1000).toISOString(),
    createdAt: now,
    serverTime: now,
    ...overrides,
  };
}

function fireDueTimers({ timers, alerts }: ServerState) {
  for (const timer of timers) {
    if (timer.state === 'running' && Date.parse(timer.endsAt) <= Date.now()) {
      timer.state = 'fired';
      if (!alerts.some(({ id }) => id === timer.id)) {
        alerts.unshift(createAlert({ id: timer.id, reason: 'timer', triggeredAt: timer.endsAt }));
      }
    }
  }
}

/** Applies an extension or a cancel, from this phone or another. */
export function updateServerTimer(
  server: ServerState,
  id: string,
  { state, durationSec }: Pick<TimerInput, 'state' | 'durationSec'>,
) {
  const timer = server.timers.find(candidate => candidate.id === id);
  const alert = server.alerts.find(candidate => candidate.id === id);
  if (timer?.state === 'running') {
    const addedSec = Math.max(0, durationSec - timer.durationSec);
    timer.state = state;
    timer.durationSec += addedSec;
    timer.endsAt = new Date(Date.parse(timer.endsAt) + addedSec * 1000).toISOString();
  } else if (alert && state === 'cancelled') {
    Object.assign(alert, {
      state: 'resolved',
      resolution: 'stopped',
      resolvedAt: new Date().toISOString(),
    });
  }
}

export function mockTimerRoutes(api: MockAdapter, server: ServerState) {
  function listTimers() {
    fireDueTimers(server);
    return server.timers.map(timer => ({ ...timer, serverTime: new Date().toISOString() }));
  }

  api.onGet('/timers').reply(() => [200, listTimers()]);
  api.onPut(TIMER_PATH_PATTERN).reply(config => {
    const id = getResourceId(config);
    const input = parseBody<TimerInput>(config);
    const timers = listTimers();
    if (!timers.some(timer => timer.id === id)) {
      if (input.state === 'running' && timers.some(timer => timer.state === 'running')) {
        return [409, { code: 'timer_running', message: 'You already have a timer running.' }];
      }
      const { durationSec, note = '', ageMs = 0 } = input;
      const endsAt = new Date(Date.now() - ageMs + durationSec * 1000).toISOString();
      server.timers.unshift(createTimer({ id, durationSec, note, endsAt }));
    }
    updateServerTimer(server, id, input);
    return [200, listTimers().find(timer => timer.id === id)];
  });
}
