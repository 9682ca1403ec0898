import type { Alert, DeliveryError, DeliveryState } from '../../api/types';
import type { StatusLabel } from './alertLabels';
import type { ChannelResult } from './deliveryResults';
import { CHANNEL_LABELS } from '../labels';

const STATE_LABELS: Record<DeliveryState, StatusLabel> = {
  queued: { label: 'Queued', tone: 'neutral' },
  sent: { label: 'Sent', tone: 'info' },
  delivered: { label: 'Delivered', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
  skipped: { label: 'Skipped', tone: 'neutral' },
};

export function getResultLabel({
  channel,
  state,
  error,
  failureCount,
}: ChannelResult): StatusLabel {
  if (error === 'plan_restricted') {
    return { label: 'skipped (plan)', tone: 'neutral' };
  }
  if (state === 'queued' && (error !== null || failureCount > 0)) {
    return { label: channel === 'call' ? 'Calling again' : 'Retrying', tone: 'warning' };
  }
  return STATE_LABELS[state];
}

/** Returns null when the result's label says everything. */
export function describeResultError({
  channel,
  state,
  error,
  failureCount,
}: ChannelResult): string | null {
  const noun = CHANNEL_LABELS[channel].label.toLowerCase();
  const descriptions: Record<DeliveryError, string | null> = {
    provider_unavailable: `The ${noun} service didn’t respond`,
    not_available: `${CHANNEL_LABELS[channel].label}s are not available`,
    address_rejected: `Their ${channel === 'email' ? 'email address' : 'number'} doesn’t work`,
    undelivered: `The ${noun} didn’t get through`,
    busy: 'The line was busy',
    no_answer: 'The call wasn’t answered',
    call_rejected: 'The call was declined',
    plan_restricted: null,
    opted_out: `They opted out of ${noun}s`,
    alert_ended: 'The alert ended first',
    contact_deleted: 'You deleted this contact',
  };
  const description = error && descriptions[error];
  const isRepeatedFailure = state === 'failed' && failureCount > 1;
  return description && isRepeatedFailure
    ? `${description} (tried ${failureCount} times)`
    : description;
}

/** Says why an alert in the `failed` state reached nobody. */
export function describeAlertFailure({ recipients, deliveries }: Alert): string {
  if (recipients.length === 0) {
    return 'You have no contacts.';
  }
  if (deliveries.some(delivery => delivery.state === 'failed')) {
    return 'None of the messages got through.';
  }
  if (deliveries.some(delivery => delivery.error === 'plan_restricted')) {
    return 'Free alerts go by email, and none of your contacts can be emailed.';
  }
  return 'Your contacts have opted out, or their alerts are switched off.';
}

/** Returns, for example, `Priya Nair: The call wasn’t answered`, for the newest failed delivery. */
export function describeLatestFailure({ recipients, deliveries }: Alert): string | null {
  const failure = deliveries.filter(delivery => delivery.state === 'failed').at(-1);
  const recipient = recipients.find(({ id }) => id === failure?.recipientId);
  const description = failure && describeResultError({ ...failure, failureCount: 1 });
  return recipient && description ? `${recipient.name}: ${description}` : null;
}
