import type { Alert } from '../../src/api/types';
import { createAlert } from './fixtures';
import type { TestApplication } from './startApplication';

const PAGE_SIZE = 20;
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

/** Pages `server.alerts` and accepts deletions. */
export function mockHistoryRoutes({ api, server }: TestApplication) {
  function keepAlerts(shouldKeep: (alert: Alert) => boolean): [number] {
    server.alerts.splice(0, Infinity, ...server.alerts.filter(shouldKeep));
    return [204];
  }

  api.onGet('/alerts').reply(config => {
    const { cursor, filter } = config.params as { cursor?: string; filter?: string };
    const listed = server.alerts.filter(alert => filter !== 'active' || alert.resolvedAt === null);
    const remaining = listed.slice(listed.findIndex(alert => alert.id === cursor) + 1);
    const alerts = remaining.slice(0, PAGE_SIZE);
    return [200, { alerts, nextCursor: remaining.length > PAGE_SIZE ? alerts.at(-1)?.id : null }];
  });
  api.onDelete('/alerts').reply(() => keepAlerts(alert => alert.resolvedAt === null));
  api
    .onDelete(/^\/alerts\//)
    .reply(config => keepAlerts(alert => config.url !== `/alerts/${alert.id}`));
}
