/** What the reader should do, in the sentences that every message and the contact page share. */
import type { AlertReason } from '../../db/schema.generated.js';
import { formatShortName } from '../../messaging/format.js';
import type { AlertSnapshot } from './message-input.js';

export const EMERGENCY_SERVICES_DISCLAIMER = 'Holdfast doesn’t contact the emergency services.';

/** The emergency number in a message is the user's, and may not work where the reader is. */
export const ABROAD_ADVICE =
  'If you’re in another country, call your local police and ask them to pass the alert on.';

export interface Notice {
  title: string;
  text: string;
}

/** While calling the user may be unsafe, all of their real alerts give the advice for duress. */
function getAdviceReason({ alert, hasOtherDuressAlert }: AlertSnapshot): AlertReason {
  return hasOtherDuressAlert && alert.reason !== 'test' ? 'duress' : alert.reason;
}

export function isCallingUnsafe(snapshot: AlertSnapshot): boolean {
  return getAdviceReason(snapshot) === 'duress';
}

/** Returns what the reader must know before they call, or undefined if there is nothing. */
export function composeReasonNotice(snapshot: AlertSnapshot): Notice | undefined {
  const name = formatShortName(snapshot.user);
  switch (getAdviceReason(snapshot)) {
    case 'duress':
      return {
        title: `Calling ${name} may be unsafe`,
        text: 'They may have been forced to cancel an alert or a timer. Someone may be watching their phone.',
      };
    case 'earphone':
      return {
        title: `${name} may not be able to talk freely`,
        text: 'Ask questions that need only a yes or no.',
      };
    case 'test':
      return {
        title: 'This is only a test',
        text: `${name} wants you to know what to expect from a real alert.`,
      };
    default:
      return undefined;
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

/** Returns what the reader should do, in order. */
export function listAdvice(snapshot: AlertSnapshot): string[] {
  const { user, alert } = snapshot;
  const name = formatShortName(user);
  const details = alert.location === null ? 'tell them what you know' : 'give them the location';
  const emergencyCall = `${user.emergencyNumber} and ${details}`;
  switch (getAdviceReason(snapshot)) {
    case 'duress':
      return [`Don’t call or text ${name}.`, `Call ${emergencyCall}.`];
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
export function listAdviceIncludingAbroad(snapshot: AlertSnapshot): string[] {
  const steps = listAdvice(snapshot);
  return snapshot.alert.reason === 'test'
    ? steps
    : steps.with(-1, `${steps.at(-1)} ${ABROAD_ADVICE}`);
}
