import type { AxiosRequestConfig } from 'axios';
import type MockAdapter from 'axios-mock-adapter';
import type {
  Alert,
  AlertInput,
  AlertReason,
  LocationInput,
  UserResolution,
} from '../../src/api/types';
import { createAlert } from './fixtures';
import { getResourceId, parseBody, subtractFromNow } from './mockRequests';

const PAGE_SIZE = 20;
const CANCEL_WINDOW_MS = 5_000;
const IMMEDIATE_REASONS: AlertReason[] = ['timer', 'missed_checkin', 'duress'];
const RESOLUTION_BY_PATH = { cancel: 'cancelled', stop: 'stopped', safe: 'safe' } as const;

function createStoredLocation({ lat, lng, accuracyM, ageMs, isApproximate }: LocationInput) {
  return {
    lat,
    lng,
    accuracyM,
    capturedAt: subtractFromNow(ageMs),
    isApproximate: isApproximate ?? false,
    batteryPercent: null,
  };
}

function dispatchIfDue(alert: Alert) {
  const isDue =
    IMMEDIATE_REASONS.includes(alert.reason) ||
    Date.now() >= Date.parse(alert.triggeredAt) + CANCEL_WINDOW_MS;
  if (alert.state === 'pending' && isDue) {
    const { state, dispatchedAt, recipients, deliveries } = createAlert();
    Object.assign(alert, { state, dispatchedAt, recipients, deliveries });
  }
}

function endAlert(alert: Alert, resolution: UserResolution) {
  if (alert.resolvedAt !== null && alert.resolution !== 'contact') {
    return;
  }
  const isDispatched = alert.dispatchedAt !== null;
  const lateResolution = resolution === 'cancelled' ? 'stopped' : resolution;
  alert.state = isDispatched ? 'resolved' : 'cancelled';
  alert.resolution = isDispatched ? lateResolution : 'cancelled';
  alert.resolvedAt = new Date().toISOString();
  alert.resolvedByName = null;
}

function serializeAlert(alert: Alert) {
  dispatchIfDue(alert);
  return { ...alert, serverTime: new Date().toISOString() };
}

/** Answers the alert routes from `alerts`, which a test may read and change. */
export function mockAlertRoutes(api: MockAdapter, alerts: Alert[]) {
  function replyWithAlert(
    config: AxiosRequestConfig,
    changeAlert?: (alert: Alert) => void,
  ): [number, unknown] {
    const alert = alerts.find(({ id }) => id === getResourceId(config));
    if (!alert) {
      return [404, { code: 'not_found', message: 'We couldn’t find that alert.' }];
    }
    dispatchIfDue(alert);
    changeAlert?.(alert);
    return [200, serializeAlert(alert)];
  }

  api.onPost('/alerts').reply(config => {
    const { id, reason, ageMs, location, resolution } = parseBody<AlertInput>(config);
    alerts.forEach(dispatchIfDue);
    let alert = alerts.find(candidate => candidate.id === id);
    if (!alert) {
      alert = createAlert({
        id,
        reason,
        state: 'pending',
        triggeredAt: subtractFromNow(ageMs),
        location: location ? createStoredLocation(location) : null,
        dispatchedAt: null,
        recipients: [],
        deliveries: [],
      });
      alerts.unshift(alert);
    }
    if (resolution) {
      endAlert(alert, resolution);
    }
    return [200, serializeAlert(alert)];
  });
  api.onGet('/alerts').reply(config => {
    const { cursor, filter } = config.params as { cursor?: string; filter?: string };
    const matches = alerts.filter(alert => filter !== 'active' || alert.resolvedAt === null);
    const startIndex = matches.findIndex(alert => alert.id === cursor) + 1;
    const page = matches.slice(startIndex, startIndex + PAGE_SIZE);
    const nextCursor = startIndex + PAGE_SIZE < matches.length ? page.at(-1)?.id : null;
    return [200, { alerts: page.map(serializeAlert), nextCursor }];
  });
  api.onGet(/^\/alerts\/[^/]+$/).reply(config => replyWithAlert(config));
  api.onPost(/\/location$/).reply(config =>
    replyWithAlert(config, alert => {
      alert.location = createStoredLocation(
        parseBody<{ location: LocationInput }>(config).location,
      );
    }),
  );
  for (const [path, resolution] of Object.entries(RESOLUTION_BY_PATH)) {
    api
      .onPost(new RegExp(`/${path}$`))
      .reply(config => replyWithAlert(config, alert => endAlert(alert, resolution)));
  }
}
