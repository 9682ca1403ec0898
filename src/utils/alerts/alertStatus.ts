import type { Alert, AlertResolution } from '../../api/types';
import type { AlertSummary } from '../../store/alerts/AlertSummary';
import type { AlertPhase } from '../../store/alerts/TrackedAlert';
import { listAlertedContacts } from './alertedContacts';
import type { StatusLabel } from './alertLabels';
import { countReachedRecipients } from './deliveryResults';
import { formatCount } from '../text';

const NOT_SENT_LABEL: StatusLabel = { label: 'Not sent', tone: 'warning' };

const PHASE_LABELS: Record<AlertPhase, StatusLabel> = {
  countdown: { label: 'Sending', tone: 'danger' },
  offline_sms: NOT_SENT_LABEL,
  active: { label: 'Active', tone: 'danger' },
  ending: { label: 'Ending', tone: 'warning' },
  ended: { label: 'Ended', tone: 'neutral' },
};

const RESOLUTION_LABELS: Record<AlertResolution, StatusLabel> = {
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  stopped: { label: 'Stopped', tone: 'neutral' },
  safe: { label: 'Safe', tone: 'success' },
  checked_in: { label: 'Checked in', tone: 'success' },
  contact: PHASE_LABELS.ended,
  expired: { label: 'Expired', tone: 'neutral' },
};

function getTestResultLabel(alert: Alert): StatusLabel {
  const reachedCount = countReachedRecipients(alert);
  if (reachedCount === 0) {
    return { label: 'Failed', tone: 'danger' };
  }
  return reachedCount < listAlertedContacts(alert).length
    ? { label: 'Partial', tone: 'warning' }
    : { label: 'Sent', tone: 'info' };
}

export function getAlertStatusLabel({ phase, confirmed }: AlertSummary): StatusLabel {
  if (phase !== 'ended' || !confirmed?.resolution) {
    return PHASE_LABELS[phase];
  }
  if (confirmed.dispatchedAt === null) {
    return confirmed.resolution === 'cancelled' ? RESOLUTION_LABELS.cancelled : NOT_SENT_LABEL;
  }
  return confirmed.reason === 'test'
    ? getTestResultLabel(confirmed)
    : RESOLUTION_LABELS[confirmed.resolution];
}

/** Returns, for example, `Sent to 2 of 3`. */
export function describeAlertOutcome({ phase, confirmed }: AlertSummary): string {
  if (confirmed === null) {
    return 'Saved on this phone';
  }
  const reachedCount = countReachedRecipients(confirmed);
  if (reachedCount === 0) {
    return phase === 'ended' ? 'Nothing sent' : 'Nothing sent yet';
  }
  return `Sent to ${reachedCount} of ${listAlertedContacts(confirmed).length}`;
}

/** The headline of an active alert. With `isDiscreet`, it doesn't say what is being sent. */
export function describeAlertProgress(
  alert: Alert,
  isDiscreet: boolean,
): { title: string; subtitle: string } {
  const sosNoun = isDiscreet || alert.reason === 'missed_checkin' ? 'Message' : 'SOS';
  const noun = alert.reason === 'test' ? 'Test' : sosNoun;
  const reachedCount = countReachedRecipients(alert);
  if (reachedCount > 0) {
    const contactCount = formatCount(listAlertedContacts(alert).length, 'contact');
    return alert.reason === 'missed_checkin'
      ? { title: 'Are you OK?', subtitle: `We’ve told ${reachedCount} of ${contactCount}` }
      : { title: `${noun} sent`, subtitle: `Sent to ${reachedCount} of ${contactCount}` };
  }
  return alert.state === 'failed'
    ? { title: `${noun} not sent`, subtitle: 'Nobody could be reached' }
    : { title: `${noun} going out`, subtitle: 'Holdfast is trying your contacts' };
}
