import type { Alert, AlertReason, UserResolution } from '../../api/types';
import type { Refusal } from '../outbox/OutboxEntry';

export const CANCEL_WINDOW_MS = 5_000;
const LOCATION_SHARING_DURATION_MS = 2 * 60 * 60 * 1000;

const REASONS_WITHOUT_CANCEL_WINDOW: AlertReason[] = ['timer', 'missed_checkin', 'duress'];

/** An alert as this phone knows it, from the trigger until the user dismisses its closing state. */
export interface TrackedAlert {
  id: string;
  reason: AlertReason;
  /** On the phone's clock, like every field that ends in `AtMs`. */
  triggeredAtMs: number;
  message?: string;
  note?: string;
  /** The server's latest response. Null until it has confirmed the alert. */
  confirmed: Alert | null;
  /** The phone's clock minus the server's, as of that response. */
  clockOffsetMs: number;
  /** Why the server last refused the alert or its ending. */
  refusal: Refusal | null;
  /** How the user asked to end the alert, confirmed or not. */
  requestedResolution: UserResolution | null;
  resolutionRequestedAtMs: number | null;
  isCancelWindowOpen: boolean;
  isSharingPeriodOver: boolean;
  hasOpenedDialer: boolean;
  hasOpenedComposer: boolean;
  isDismissed: boolean;
}

/** `ending` is an ending that the server has not confirmed yet. */
export type AlertPhase = 'countdown' | 'offline_sms' | 'active' | 'ending' | 'ended';

type AlertOrigin = Pick<TrackedAlert, 'id' | 'reason' | 'triggeredAtMs' | 'message' | 'note'>;

export function createTrackedAlert({
  id,
  reason,
  triggeredAtMs,
  message,
  note,
}: AlertOrigin): TrackedAlert {
  return {
    id,
    reason,
    triggeredAtMs,
    message,
    note,
    confirmed: null,
    clockOffsetMs: 0,
    refusal: null,
    requestedResolution: null,
    resolutionRequestedAtMs: null,
    isCancelWindowOpen: !REASONS_WITHOUT_CANCEL_WINDOW.includes(reason),
    isSharingPeriodOver: false,
    hasOpenedDialer: false,
    hasOpenedComposer: false,
    isDismissed: false,
  };
}

/** After such an ending the contacts have had no all-clear, and the user can still send one. */
export function hasEndedWithoutUser({ confirmed }: TrackedAlert): boolean {
  return confirmed?.resolution === 'contact' || confirmed?.resolution === 'expired';
}

/** The server treats a Cancel that arrives after dispatch as Stop. */
export function wasCancelledTooLate({ confirmed, requestedResolution }: TrackedAlert): boolean {
  return requestedResolution === 'cancelled' && confirmed?.resolution === 'stopped';
}

export function getAlertPhase(alert: TrackedAlert): AlertPhase {
  if (alert.confirmed?.resolvedAt) {
    return alert.requestedResolution && hasEndedWithoutUser(alert) ? 'ending' : 'ended';
  }
  if (alert.requestedResolution) {
    return 'ending';
  }
  if (alert.isCancelWindowOpen) {
    return 'countdown';
  }
  return alert.confirmed ? 'active' : 'offline_sms';
}

/** An alert is open until it has ended or the user has asked to end it. */
export function isAlertOpen(alert: TrackedAlert): boolean {
  const phase = getAlertPhase(alert);
  return phase !== 'ending' && phase !== 'ended';
}

export function getCancelDeadlineMs(alert: TrackedAlert): number {
  return alert.triggeredAtMs + CANCEL_WINDOW_MS;
}

export function getSharingDeadlineMs(alert: TrackedAlert): number {
  const dispatchedAt = alert.confirmed?.dispatchedAt;
  const startMs = dispatchedAt ? convertToPhoneTimeMs(alert, dispatchedAt) : alert.triggeredAtMs;
  return startMs + LOCATION_SHARING_DURATION_MS;
}

/** Converts a time in `alert.confirmed` to the phone's clock, for comparison with `Date.now()`. */
export function convertToPhoneTimeMs(alert: TrackedAlert, serverTime: string): number {
  return Date.parse(serverTime) + alert.clockOffsetMs;
}

/** When the latest response arrived, or null if there was none. */
export function getResponseTimeMs(alert: TrackedAlert): number | null {
  return alert.confirmed && convertToPhoneTimeMs(alert, alert.confirmed.serverTime);
}
