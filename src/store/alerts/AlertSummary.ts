import type { Alert } from '../../api/types';
import { getAlertPhase, type AlertPhase, type TrackedAlert } from './TrackedAlert';

/** An alert as History shows it, whether it comes from the server or exists only on this phone. */
export interface AlertSummary extends Pick<
  TrackedAlert,
  'id' | 'reason' | 'triggeredAtMs' | 'confirmed' | 'clockOffsetMs'
> {
  phase: AlertPhase;
}

export function summarizeTrackedAlert(alert: TrackedAlert): AlertSummary {
  const { id, reason, triggeredAtMs, confirmed, clockOffsetMs } = alert;
  return { id, reason, triggeredAtMs, confirmed, clockOffsetMs, phase: getAlertPhase(alert) };
}

export function summarizeServerAlert(alert: Alert): AlertSummary {
  return {
    id: alert.id,
    reason: alert.reason,
    triggeredAtMs: Date.parse(alert.triggeredAt),
    confirmed: alert,
    clockOffsetMs: 0,
    phase: alert.resolvedAt === null ? 'active' : 'ended',
  };
}
