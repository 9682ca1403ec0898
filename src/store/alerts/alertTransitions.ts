import type { Alert } from '../../api/types';
import type { OutboxEntry, Refusal } from '../outbox/OutboxEntry';
import {
  createTrackedAlert,
  getAlertPhase,
  getCancelDeadlineMs,
  getSharingDeadlineMs,
  type TrackedAlert,
} from './TrackedAlert';

/** An alert that the phone learns of later than this doesn't open the dialer. */
const MAX_AUTODIAL_DELAY_MS = 60_000;

export interface TrackedAlertsState {
  byId: Record<string, TrackedAlert>;
  transient: {
    /** Set while autodial is due for a trigger that raised no alert. */
    dialerRequestedAtMs: number | null;
  };
}

/** Responses can arrive out of order, and an ending is final. */
function isOutdated(alert: Alert, known: Alert | null): boolean {
  if (known === null) {
    return false;
  }
  const isEnded = alert.resolvedAt !== null;
  const wasEnded = known.resolvedAt !== null;
  return isEnded === wasEnded ? alert.serverTime < known.serverTime : wasEnded;
}

function markEndedAlertsDismissed(state: TrackedAlertsState): void {
  for (const alert of Object.values(state.byId)) {
    alert.isDismissed = getAlertPhase(alert) === 'ended';
  }
}

/** A new alert supersedes earlier closing states. A duress alert must change nothing on screen. */
function addAlert(state: TrackedAlertsState, alert: TrackedAlert): void {
  if (alert.id in state.byId) {
    return;
  }
  if (alert.reason !== 'duress') {
    markEndedAlertsDismissed(state);
  }
  state.byId[alert.id] = alert;
}

/** For an alert that the server, an extension or another phone raised. */
function trackServerAlert(
  { id, reason, triggeredAt, serverTime }: Alert,
  receivedAtMs: number,
): TrackedAlert {
  const ageMs = Date.parse(serverTime) - Date.parse(triggeredAt);
  return {
    ...createTrackedAlert({ id, reason, triggeredAtMs: receivedAtMs - ageMs }),
    hasOpenedDialer: ageMs > MAX_AUTODIAL_DELAY_MS,
  };
}

export function applyResponse(state: TrackedAlertsState, alert: Alert, receivedAtMs: number): void {
  if (alert.resolvedAt === null) {
    addAlert(state, trackServerAlert(alert, receivedAtMs));
  }
  const tracked = state.byId[alert.id];
  if (!tracked || isOutdated(alert, tracked.confirmed)) {
    return;
  }
  if (tracked.confirmed === null) {
    tracked.refusal = null;
  }
  tracked.confirmed = alert;
  tracked.clockOffsetMs = receivedAtMs - Date.parse(alert.serverTime);
  tracked.isCancelWindowOpen &&= alert.state === 'pending';
  applyDeadlines(tracked, receivedAtMs);
}

export function applyDeadlines(alert: TrackedAlert, nowMs: number): void {
  alert.isCancelWindowOpen &&= nowMs < getCancelDeadlineMs(alert);
  alert.isSharingPeriodOver = nowMs >= getSharingDeadlineMs(alert);
}

export function applyQueuedEntry(state: TrackedAlertsState, entry: OutboxEntry): void {
  if (entry.type === 'alert') {
    addAlert(state, createTrackedAlert(entry));
    // The alert has its own autodial, which Cancel prevents.
    state.transient.dialerRequestedAtMs = null;
  }
  const tracked = state.byId[entry.id];
  if (tracked && 'ending' in entry && entry.ending) {
    tracked.requestedResolution = entry.ending.resolution;
    tracked.resolutionRequestedAtMs = entry.ending.pressedAtMs;
    tracked.refusal = null;
  }
}

export function applyRefusal(
  state: TrackedAlertsState,
  entry: OutboxEntry,
  refusal: Refusal,
): void {
  const tracked = state.byId[entry.id];
  if (!tracked || (entry.type !== 'alert' && entry.type !== 'ending')) {
    return;
  }
  tracked.refusal = refusal;
  if (!entry.ending || refusal.isRetryable) {
    return;
  }
  if (tracked.confirmed && refusal.code !== 'not_found') {
    tracked.requestedResolution = null;
  } else {
    delete state.byId[entry.id];
  }
}

/**
 * The outbox and this slice are written separately, so a crash can leave them inconsistent. The
 * outbox decides what is unconfirmed, and the next refresh restores what the server has.
 */
export function reconcileWithOutbox(state: TrackedAlertsState, entries: OutboxEntry[]): void {
  for (const tracked of Object.values(state.byId)) {
    if (
      tracked.confirmed === null &&
      !entries.some(({ type, id }) => type === 'alert' && id === tracked.id)
    ) {
      delete state.byId[tracked.id];
    } else if (getAlertPhase(tracked) === 'ending') {
      tracked.requestedResolution = null;
    }
  }
  entries.forEach(entry => applyQueuedEntry(state, entry));
}
