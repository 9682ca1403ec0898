import type { Notice } from '../../components/common';
import {
  getAlertPhase,
  hasEndedWithoutUser,
  wasCancelledTooLate,
  type TrackedAlert,
} from '../../store/alerts/TrackedAlert';
import { describeConfirmedEnding } from './alertClosing';
import { describeAlertProgress } from './alertStatus';

/** Returns Home's notice for `alert`, or null if it ended the way the user asked. */
export function getAlertBanner(alert: TrackedAlert): Notice | null {
  const { confirmed, reason } = alert;
  const phase = getAlertPhase(alert);
  if (phase === 'ending') {
    return {
      icon: 'cloud-off',
      tone: 'warning',
      title: 'Still ending your alert',
      body: 'Holdfast hasn’t confirmed it yet',
    };
  }
  if (confirmed === null) {
    return {
      icon: 'cloud-off',
      tone: 'warning',
      title: 'Your SOS isn’t sent yet',
      body: 'Send it as a text',
    };
  }
  if (phase === 'ended') {
    const isUnexpected =
      reason !== 'test' && (hasEndedWithoutUser(alert) || wasCancelledTooLate(alert));
    return isUnexpected
      ? { ...describeConfirmedEnding(alert, confirmed), body: 'See what happened' }
      : null;
  }
  const body = describeAlertProgress(confirmed, false).subtitle;
  if (reason === 'missed_checkin') {
    return {
      icon: 'notification-important',
      tone: 'warning',
      title: 'You missed a check-in',
      body,
    };
  }
  return reason === 'test'
    ? { icon: 'send', tone: 'info', title: 'Your test is running', body }
    : { icon: 'sensors', tone: 'danger', title: 'Your SOS is active', body };
}
