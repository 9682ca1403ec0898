import type { Alert } from '../../src/api/types';
import { createAlert } from './fixtures';
import { getResourceId } from './mockRequests';
import type { TestApplication } from './startApplication';

const DAY_MS = 24 * 60 * 60 * 1000;

export function createEndedAlert(overrides: Partial<Alert> = {}) {
  return createAlert({
    state: 'resolved',
    resolution: 'safe',
    resolvedAt: new Date().toISOString(),
    ...overrides,
  });
}

/** One ended alert a day, newest first, with the ids `alert-0`, `alert-1` and so on. */
export function createPastAlerts(count: number) {
  return Array.from({ length: count }, (_, index) =>
    createEndedAlert({
      id: `alert-${index}`,
      triggeredAt: new Date(Date.now() - (index + 1) * DAY_MS).toISOString(),
    }),
  );
}

/** Applies the requests that delete alerts to `server.alerts`. */
export function mockHistoryRoutes({ api, server }: TestApplication) {
  function deleteAlerts(shouldDelete: (alert: Alert) => boolean): [number] {
    server.alerts.splice(0, Infinity, ...server.alerts.filter(alert => !shouldDelete(alert)));
    return [204];
  }

  api.onDelete('/alerts').reply(() => deleteAlerts(alert => alert.resolvedAt !== null));
  api
    .onDelete(/^\/alerts\//)
    .reply(config => deleteAlerts(alert => alert.id === getResourceId(config)));
}
