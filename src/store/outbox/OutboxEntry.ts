import type { AlertReason, TimerInput, UserResolution } from '../../api/types';
import type { LocationFix } from '../../services/location/LocationService';

export interface Ending {
  resolution: UserResolution;
  pressedAtMs: number;
}

export interface AlertRequest {
  type: 'alert';
  id: string;
  reason: AlertReason;
  triggeredAtMs: number;
  /** Replaces the message in the alert settings. */
  message?: string;
  note?: string;
  /** Set when the user ends the alert before the server has confirmed it. */
  ending?: Ending;
}

export interface EndingRequest {
  type: 'ending';
  /** The alert's id. */
  id: string;
  ending: Ending;
}

export interface TimerRequest {
  type: 'timer';
  id: string;
  state: TimerInput['state'];
  startedAtMs: number;
  durationSec: number;
  note: string;
}

export interface CheckInRequest {
  type: 'checkIn';
  id: string;
  checkedInAtMs: number;
  fix: LocationFix | null;
}

/** Something that the user asked for. Times are on the phone's clock. */
export type OutboxRequest = AlertRequest | EndingRequest | TimerRequest | CheckInRequest;

/** `entryId` tells a request from a later one that replaced it while it was in flight. */
export type OutboxEntry = OutboxRequest & { entryId: string };

export interface Refusal {
  code: string;
  message: string;
  /** The entry stays in the outbox. */
  isRetryable: boolean;
}
