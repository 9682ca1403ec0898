import type { Alert } from '../../api/types';
import type { LocalNotification } from '../../services/notifications/NotificationsService';
import { getAlertPhase, type TrackedAlert } from '../../store/alerts/TrackedAlert';
import { describeConfirmedEnding, describeUnconfirmedEnding } from '../alerts/alertClosing';
import { describeAlertProgress } from '../alerts/alertStatus';
import { countReachedRecipients } from '../alerts/deliveryResults';

export const TRIGGER_NOTIFICATION_ID = 'external-trigger';

/** What the user is told about a trigger from outside the app. */
interface TriggerOutcome {
  title: string;
  body: string;
  /** Replaces `title` and `body` in discreet mode. It doesn't say what was sent. */
  discreetBody: string;
  /** Progress updates are silent, so that one alert doesn't sound once for each contact. */
  isAudible?: boolean;
}

const DISCREET_FAILURE = 'That didn’t work. Open the app.';
const DISCREET_UNCONFIRMED = 'Not confirmed. Open the app.';

export const SIGNED_OUT_OUTCOME: TriggerOutcome = {
  title: 'SOS not sent',
  body: 'Open Holdfast and sign in.',
  discreetBody: DISCREET_FAILURE,
  isAudible: true,
};

const COUNTDOWN_OUTCOME: TriggerOutcome = {
  title: 'Sending your SOS',
  body: 'You have 5 seconds to cancel.',
  discreetBody: 'Starting…',
  isAudible: true,
};

const UNCONFIRMED_OUTCOME: TriggerOutcome = {
  title: 'SOS not confirmed',
  body: 'It may not have been sent. Open Holdfast to text your contacts.',
  discreetBody: DISCREET_UNCONFIRMED,
  isAudible: true,
};

const UNDELIVERABLE_OUTCOME: TriggerOutcome = {
  title: 'SOS not sent',
  body: 'Nobody could be reached. Open Holdfast to text your contacts.',
  discreetBody: DISCREET_FAILURE,
  isAudible: true,
};

function describeDispatch(alert: Alert): TriggerOutcome {
  const hasReachedContact = countReachedRecipients(alert) > 0;
  if (alert.state === 'failed' && !hasReachedContact) {
    return UNDELIVERABLE_OUTCOME;
  }
  const { title, subtitle } = describeAlertProgress(alert, false);
  return {
    title,
    body: `${subtitle}.`,
    discreetBody: hasReachedContact ? 'Done.' : 'In progress…',
  };
}

export function describeTriggerOutcome(alert: TrackedAlert): TriggerOutcome {
  const { confirmed } = alert;
  const phase = getAlertPhase(alert);
  if (phase === 'countdown') {
    return COUNTDOWN_OUTCOME;
  }
  if (phase === 'ending') {
    return { ...describeUnconfirmedEnding(alert), discreetBody: DISCREET_UNCONFIRMED };
  }
  if (confirmed === null) {
    return UNCONFIRMED_OUTCOME;
  }
  if (phase === 'ended') {
    const discreetBody = confirmed.dispatchedAt === null ? 'Cancelled.' : 'Stopped.';
    return { ...describeConfirmedEnding(alert, confirmed), discreetBody };
  }
  return describeDispatch(confirmed);
}

export type NotificationContent = Pick<LocalNotification, 'title' | 'body' | 'isSilent'>;

export function getNotificationContent(
  { title, body, discreetBody, isAudible }: TriggerOutcome,
  isDiscreet: boolean,
): NotificationContent {
  return isDiscreet
    ? { title: 'Holdfast', body: discreetBody, isSilent: true }
    : { title, body, isSilent: !isAudible };
}
