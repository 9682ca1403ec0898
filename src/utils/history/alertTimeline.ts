import type { Alert, AlertResolution } from '../../api/types';
import { listAlertedContacts } from '../alerts/alertedContacts';
import { ALERT_REASON_LABELS, type StatusLabel } from '../alerts/alertLabels';
import type { IconLabel } from '../labels';

/** A shorter delay between the trigger and its arrival isn't worth an event. */
const MIN_LATE_ARRIVAL_MS = 30_000;

type EventLabel = IconLabel & StatusLabel;

interface TimelineEvent extends EventLabel {
  timeMs: number;
}

function createEvents(time: string | null | undefined, label: EventLabel): TimelineEvent[] {
  return time ? [{ ...label, timeMs: Date.parse(time) }] : [];
}

function listArrivalEvents({ createdAt, triggeredAt }: Alert): TimelineEvent[] {
  const isLate = Date.parse(createdAt) - Date.parse(triggeredAt) >= MIN_LATE_ARRIVAL_MS;
  return isLate
    ? createEvents(createdAt, { label: 'Reached Holdfast', icon: 'cloud-done', tone: 'neutral' })
    : [];
}

function listRoundEvents({ deliveries }: Alert): TimelineEvent[] {
  const repeats = deliveries.filter(({ round, attemptedAt }) => round > 1 && attemptedAt !== null);
  return [...new Set(repeats.map(delivery => delivery.round))].flatMap(round =>
    createEvents(repeats.find(delivery => delivery.round === round)?.attemptedAt, {
      label: 'No response, so we tried again',
      icon: 'replay',
      tone: 'warning',
    }),
  );
}

function listEndingEvents({
  resolution,
  resolvedAt,
  resolvedByName,
  reason,
}: Alert): TimelineEvent[] {
  const labels: Record<AlertResolution, EventLabel> = {
    cancelled: { label: 'You cancelled it', icon: 'close', tone: 'neutral' },
    stopped: { label: 'You stopped it', icon: 'stop', tone: 'neutral' },
    safe: { label: 'You said you were safe', icon: 'verified-user', tone: 'success' },
    checked_in: { label: 'You checked in', icon: 'check', tone: 'success' },
    contact: {
      label: `${resolvedByName ?? 'A contact'} ended it`,
      icon: 'how-to-reg',
      tone: 'neutral',
    },
    expired: {
      label: reason === 'test' ? 'The test finished' : 'Expired after 24 hours',
      icon: 'hourglass-bottom',
      tone: 'neutral',
    },
  };
  return resolution ? createEvents(resolvedAt, labels[resolution]) : [];
}

/** Oldest first. */
export function listTimelineEvents(alert: Alert): TimelineEvent[] {
  return [
    ...createEvents(alert.triggeredAt, ALERT_REASON_LABELS[alert.reason]),
    ...listArrivalEvents(alert),
    ...createEvents(alert.dispatchedAt, { label: 'Sending started', icon: 'send', tone: 'info' }),
    ...listRoundEvents(alert),
    ...listAlertedContacts(alert).flatMap(({ name, respondedAt }) =>
      createEvents(respondedAt, {
        label: `${name} responded`,
        icon: 'directions-run',
        tone: 'success',
      }),
    ),
    ...listEndingEvents(alert),
  ].sort((first, second) => first.timeMs - second.timeMs);
}
