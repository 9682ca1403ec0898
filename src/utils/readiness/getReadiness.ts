import { listReachableChannels } from '../contacts/contactChannels';
import { formatCount } from '../text';
import { checkPass, checkSession, checkTestAlert } from './accountChecks';
import { checkButtons } from './checkButtons';
import { checkPermissions } from './checkPermissions';
import { checkContactList, checkEachContact } from './contactChecks';
import type { Readiness, ReadinessInput } from './types';

export function getReadiness(input: ReadinessInput): Readiness {
  const items = [
    ...checkSession(input),
    checkContactList(input),
    ...checkPermissions(input, ['location']),
    ...checkEachContact(input),
    ...checkButtons(input),
    ...checkPass(input),
    ...checkPermissions(input, [
      'notifications',
      'unrestrictedBattery',
      'exactAlarms',
      'backgroundLocation',
    ]),
    checkTestAlert(input),
  ];

  const problem = items.find(item => item.status === 'problem');
  if (problem) {
    return { isReady: false, title: problem.title, body: problem.body, items };
  }

  const contacts = input.contacts ?? [];
  const isEmailOnly = contacts
    .flatMap(contact => listReachableChannels(contact, input.entitlement.plan))
    .every(channel => channel === 'email');
  return {
    isReady: true,
    title: isEmailOnly ? 'Ready to send by email only' : 'Ready to send',
    body: `${formatCount(contacts.length, 'contact')} can be reached`,
    items,
  };
}
