import type { Contact, Plan } from '../../../src/api/types';
import { listContactProblems } from '../../../src/utils/contacts/contactProblems';
import { createContact } from '../../support/fixtures';

it.each<[Plan, Partial<Contact>, string[]]>([
  ['free', {}, []],
  ['free', { email: null }, ['Add an email to reach Sam']],
  ['free', { useEmail: false }, ['Alerts won’t reach Sam']],
  ['free', { optedOutChannels: ['email'] }, ['Sam opted out of emails']],
  ['free', { failedChannels: ['sms'] }, []],
  ['monthly', { email: null }, []],
  ['monthly', { optedOutChannels: ['sms'] }, ['Sam opted out of texts']],
  ['monthly', { failedChannels: ['call'] }, ['The last call didn’t get through']],
  ['monthly', { useSms: false, useCall: false, useEmail: false }, ['Alerts won’t reach Sam']],
])('on the %s plan, a contact with %j has the problems %j', (plan, overrides, expected) => {
  const problems = listContactProblems(createContact(overrides), plan);

  expect(problems.map(problem => problem.title)).toEqual(expected);
});
