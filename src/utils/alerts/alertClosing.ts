import type { Alert } from '../../api/types';
import type { Notice } from '../../components/common';
import { summarizeServerAlert } from '../../store/alerts/AlertSummary';
import { wasCancelledTooLate, type TrackedAlert } from '../../store/alerts/TrackedAlert';
import { describeAlertOutcome } from './alertStatus';
import { countReachedRecipients, listAttemptedContacts } from './deliveryResults';
import { formatNames, getShortName } from '../text';

function describeAllClear(alert: Alert, statement: string): string {
  const contacts = listAttemptedContacts(alert);
  return contacts.length > 0
    ? `We’re telling ${formatNames(contacts)} that ${statement}.`
    : 'Holdfast hadn’t contacted anyone.';
}

function describeUndispatchedEnding({ requestedResolution }: TrackedAlert): Notice {
  return requestedResolution === 'safe' || requestedResolution === 'stopped'
    ? {
        icon: 'check',
        tone: 'neutral',
        title: 'Alert ended',
        body: 'Holdfast didn’t send it, and now it won’t.',
      }
    : {
        icon: 'close',
        tone: 'neutral',
        title: 'Cancelled',
        body: 'Nothing was sent to your contacts.',
      };
}

function describeResolution(alert: Alert): Notice {
  switch (alert.resolution) {
    case 'safe':
      return {
        icon: 'verified-user',
        tone: 'success',
        title: 'Glad you’re safe',
        body: describeAllClear(alert, 'you’re safe'),
      };
    case 'checked_in':
      return {
        icon: 'check',
        tone: 'success',
        title: 'You’ve checked in',
        body: describeAllClear(alert, 'you’re OK'),
      };
    case 'contact':
      return {
        icon: 'how-to-reg',
        tone: 'warning',
        title: `${alert.resolvedByName ? getShortName(alert.resolvedByName) : 'A contact'} ended your alert`,
        body: 'They said you’re safe. If you still need help, send it again.',
      };
    case 'expired':
      return {
        icon: 'hourglass-bottom',
        tone: 'warning',
        title: 'Your alert has expired',
        body: 'It ran for 24 hours. Your contacts haven’t heard that you’re safe.',
      };
    default:
      return {
        icon: 'check',
        tone: 'neutral',
        title: 'Alert stopped',
        body: describeAllClear(alert, 'it was a false alarm'),
      };
  }
}

function describeTestEnding(alert: Alert): Notice {
  if (countReachedRecipients(alert) === 0) {
    return {
      icon: 'cancel-schedule-send',
      tone: 'warning',
      title: 'The test reached nobody',
      body: 'Check the results below, then try again.',
    };
  }
  return {
    icon: 'send',
    tone: 'info',
    title: 'Test finished',
    body: `${describeAlertOutcome(summarizeServerAlert(alert))}. A real alert goes out the same way.`,
  };
}

/** Depends on this alert alone, so that it reads the same while a duress alert is active. */
export function describeConfirmedEnding(alert: TrackedAlert, confirmed: Alert): Notice {
  if (confirmed.dispatchedAt === null) {
    return describeUndispatchedEnding(alert);
  }
  if (alert.reason === 'test') {
    return describeTestEnding(confirmed);
  }
  if (wasCancelledTooLate(alert)) {
    const allClear = describeAllClear(confirmed, 'it was a false alarm');
    return {
      icon: 'schedule-send',
      tone: 'warning',
      title: 'Too late to cancel',
      body: `Your alert had already started, so we stopped it. ${allClear}`,
    };
  }
  return describeResolution(confirmed);
}

function describeInterimState({ confirmed }: TrackedAlert): string {
  if (confirmed === null) {
    return 'This phone won’t send your alert now. If it already reached Holdfast, it carries on until we get through.';
  }
  if (confirmed.dispatchedAt === null) {
    return 'Holdfast already has your alert, so your contacts will get it. We’ll stop it as soon as we get through.';
  }
  return confirmed.resolvedAt === null
    ? 'Your alert stays active until we get through to Holdfast. Your contacts haven’t heard that it’s over.'
    : 'We’ll tell your contacts that you’re safe as soon as we get through to Holdfast.';
}

export function describeUnconfirmedEnding(alert: TrackedAlert): Notice {
  const title = alert.requestedResolution === 'cancelled' ? 'Not cancelled yet' : 'Not ended yet';
  return {
    icon: 'cloud-off',
    tone: 'warning',
    title: alert.confirmed?.resolvedAt === null ? title : 'Not confirmed yet',
    body: describeInterimState(alert),
  };
}
