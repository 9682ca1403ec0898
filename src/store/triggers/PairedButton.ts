import type { TriggerDevice } from '../../api/types';

/** `connecting` is the first attempt after start-up. Later attempts count as `disconnected`. */
export type ButtonConnection = 'connecting' | 'connected' | 'disconnected';

/** What this phone has observed. It is more recent than the server's copy. */
export interface ButtonObservation {
  lastSeenAtMs?: number;
  batteryPercent?: number;
  /** The user has been warned about the current disconnection. */
  hasWarned?: boolean;
}

/** A trigger device that was paired on this phone. */
export interface PairedButton extends Omit<TriggerDevice, 'lastSeen'> {
  connection: ButtonConnection;
  isDisconnected: boolean;
  lastSeenAtMs: number;
  hasWarned: boolean;
}

export function createPairedButton(
  { lastSeen, ...device }: TriggerDevice,
  observation: ButtonObservation = {},
  connection: ButtonConnection = 'connecting',
): PairedButton {
  return {
    ...device,
    connection,
    isDisconnected: connection === 'disconnected',
    batteryPercent: observation.batteryPercent ?? device.batteryPercent,
    lastSeenAtMs: Math.max(observation.lastSeenAtMs ?? 0, Date.parse(lastSeen)),
    hasWarned: observation.hasWarned ?? false,
  };
}
