import { listReachableChannels } from '../contacts/contactChannels';
import { formatCount } from '../text';
import { checkEndedPlan, checkPass, checkSession, checkTestAlert } from './accountChecks';
import { checkButtons } from './checkButtons';
import { checkConnection } from './checkConnection';
import { checkPermissions } from './checkPermissions';
import { checkContactList, checkEachContact } from './contactChecks';
import type { Readiness, ReadinessInput } from './types';

export function getReadiness(input: ReadinessInput): Readiness {
  const endedPlanItems = checkEndedPlan(input);
  const items = [
    ...checkSession(input),
    checkContactList(input),
    ...checkConnection(input),
    ...checkPermissions(input, ['location']),
    ...checkEachContact(input),
    ...checkButtons(input),
    ...checkPass(input),
    ...endedPlanItems,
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
    body: endedPlanItems[0]?.title ?? `${formatCount(contacts.length, 'contact')} can be reached`,
    items,
  };
}
