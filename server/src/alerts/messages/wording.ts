/** The sentences that emails, texts, calls and the contact page share. */
import type { AlertReason } from '../../db/schema.generated.js';
import {
  formatCalendarDate,
  formatDateTime,
  formatDuration,
  formatShortName,
  formatTime,
  formatUserName,
} from '../../messaging/format.js';
import type { AlertMessageInput, AlertSnapshot } from './message-input.js';

/** An SOS that goes out later than this says how long ago it was raised. */
const LATE_ALERT_AGE_MS = 2 * 60 * 1000;

/** The emergency number in a message is the user's, and may not work where the reader is. */
const ABROAD_ADVICE =
  'If you’re in another country, call your local police and ask them to pass the alert on.';

export interface Notice {
  title: string;
  text: string;
}

export interface LabelledText {
  label: string;
  text: string;
}

interface ReasonWording {
  tone: 'danger' | 'warning' | 'info';
  label: string;
  /** Follows the user's name. */
  headline: string;
  /** Replaces `headline` when nobody has responded. */
  repeatHeadline: string;
  /** Follows the headline in a subject line or a text. */
  subjectSuffix: string;
  /** Precedes "at" and the time. */
  trigger: string;
}

const SOS_WORDING = {
  tone: 'danger',
  label: 'SOS',
  headline: 'needs help',
  repeatHeadline: 'still needs help',
  subjectSuffix: ' (SOS)',
} as const;

export const WORDING_BY_REASON: Record<AlertReason, ReasonWording> = {
  button: { ...SOS_WORDING, trigger: 'Pressed the SOS button' },
  voice: { ...SOS_WORDING, trigger: 'Asked their phone to send an SOS' },
  earphone: { ...SOS_WORDING, trigger: 'Sent a discreet SOS with their earphones' },
  bluetooth: { ...SOS_WORDING, trigger: 'Pressed their Bluetooth SOS button' },
  widget: { ...SOS_WORDING, trigger: 'Pressed the SOS shortcut on their phone' },
  message_ext: { ...SOS_WORDING, trigger: 'Sent an SOS from a messaging app' },
  timer: { ...SOS_WORDING, trigger: 'Their safety timer ran out' },
  duress: {
    ...SOS_WORDING,
    label: 'Silent SOS',
    headline: 'may be in danger',
    repeatHeadline: 'may still be in danger',
    trigger: 'Entered a PIN that secretly asks for help',
  },
  missed_checkin: {
    tone: 'warning',
    label: 'Missed check-in',
    headline: 'missed a check-in',
    repeatHeadline: 'still hasn’t checked in',
    subjectSuffix: '',
    trigger: 'Their check-in became overdue',
  },
  test: {
    tone: 'info',
    label: 'Test',
    headline: 'sent a test alert',
    repeatHeadline: 'sent a test alert',
    subjectSuffix: ' (TEST)',
    trigger: 'Started this test',
  },
};

/** Returns the time in the user's zone, with the date unless it is today there. */
export function formatEventTime(date: Date, { user: { timeZone }, now }: AlertSnapshot): string {
  const isToday = formatCalendarDate(date, timeZone) === formatCalendarDate(now, timeZone);
  return isToday ? formatTime(date, timeZone) : formatDateTime(date, timeZone);
}

export function composeHeadline({ user, alert }: AlertSnapshot, round = 1): string {
  const { headline, repeatHeadline } = WORDING_BY_REASON[alert.reason];
  return `${formatUserName(user)} ${round > 1 ? repeatHeadline : headline}`;
}

export function describeTrigger(snapshot: AlertSnapshot): string {
  const { reason, triggeredAt } = snapshot.alert;
  return `${WORDING_BY_REASON[reason].trigger} at ${formatEventTime(triggeredAt, snapshot)}.`;
}

/** Returns null for an SOS that goes out on time. */
export function describeDelay({
  alert,
  now,
  round,
  hasResponse,
}: AlertMessageInput): string | null {
  const ageMs = now.getTime() - alert.triggeredAt.getTime();
  const sentence = `This alert was raised ${formatDuration(ageMs)} ago`;
  if (round > 1) {
    return hasResponse
      ? `${sentence} and is still active.`
      : `${sentence}, and nobody has responded yet.`;
  }
  return ageMs > LATE_ALERT_AGE_MS ? `${sentence} and is only reaching you now.` : null;
}

/** While calling the user may be unsafe, all of their real alerts give the advice for duress. */
export function getAdviceReason({ alert, hasOtherDuressAlert }: AlertSnapshot): AlertReason {
  return hasOtherDuressAlert && alert.reason !== 'test' ? 'duress' : alert.reason;
}

/** Returns what the reader must know before they act, for the reasons that have such a thing. */
export function composeReasonNotice(snapshot: AlertSnapshot): Notice | undefined {
  const name = formatShortName(snapshot.user);
  const reason = getAdviceReason(snapshot);
  if (reason === 'duress') {
    return {
      title: 'Calling may be unsafe',
      text: `${name} may have been forced to cancel an alert or a timer. Someone may be watching their phone.`,
    };
  }
  if (reason === 'test') {
    return {
      title: 'This is only a test',
      text: `${name} wants you to know what to expect from a real alert.`,
    };
  }
  return undefined;
}

export function listQuotes({ user, alert }: AlertSnapshot): LabelledText[] {
  const name = formatShortName(user);
  return [
    { label: `${name}’s timer note`, text: alert.note },
    { label: `${name}’s message`, text: alert.message },
  ].filter(quote => quote.text !== '');
}

/** Returns what the reader should do, in order. */
export function listAdvice(snapshot: AlertSnapshot): string[] {
  const { user, alert } = snapshot;
  const name = formatShortName(user);
  const details = alert.location === null ? 'tell them what you know' : 'give them the location';
  const emergencyCall = `${user.emergencyNumber} and ${details}`;
  switch (getAdviceReason(snapshot)) {
    case 'duress':
      return [`Don’t call or text ${name}.`, `Call ${emergencyCall}.`];
    case 'earphone':
      return [
        `${name} may not be able to talk freely. If you call, ask questions that need only a yes or no.`,
        `If there’s no answer, call ${emergencyCall}.`,
      ];
    case 'missed_checkin':
      return [
        `${name} may just have forgotten, so call them first.`,
        'If there’s no answer, visit them or ask someone nearby to check.',
        `If you’re worried, call ${emergencyCall}.`,
      ];
    case 'test':
      return [
        `In a real alert, you would call ${name} first.`,
        `With no answer, you would call ${emergencyCall}.`,
      ];
    default:
      return [`Call ${name} now.`, `If there’s no answer, call ${emergencyCall}.`];
  }
}

/** For emails and calls. The contact page gives the advice for readers abroad in a caption. */
export function listMessageAdvice(snapshot: AlertSnapshot): string[] {
  const steps = listAdvice(snapshot);
  return snapshot.alert.reason === 'test'
    ? steps
    : steps.with(-1, `${steps.at(-1)} ${ABROAD_ADVICE}`);
}

/** Says who ended the alert, and when. */
export function describeEnding(snapshot: AlertSnapshot): string {
  const { user, alert, now } = snapshot;
  const name = formatShortName(user);
  const time = formatEventTime(alert.endingPressedAt ?? alert.resolvedAt ?? now, snapshot);
  switch (alert.resolution) {
    case 'safe':
      return `${name} pressed “I'm safe” and ended the alert at ${time}.`;
    case 'cancelled':
    case 'stopped':
      return `${name} ended the alert at ${time}. It was a false alarm.`;
    case 'checked_in':
      return `${name} checked in at ${time}, which ended the alert.`;
    case 'contact':
      return `${alert.resolvedByName} said at ${time} that ${name} is safe.`;
    default:
      return `The alert expired at ${time}.`;
  }
}

/** A contact can be mistaken or hostile, and an expiry says nothing about the user. */
export function composeUnconfirmedNotice({ user }: AlertSnapshot): Notice {
  const name = formatShortName(user);
  return {
    title: `${name} has not confirmed that they’re safe`,
    text: `If you have any doubt, check on ${name} yourself or call ${user.emergencyNumber}.`,
  };
}
