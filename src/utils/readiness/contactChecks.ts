import type { Contact } from '../../api/types';
import { isContactReachable } from '../contacts/contactChannels';
import { listContactProblems } from '../contacts/contactProblems';
import { formatCount, getShortName } from '../text';
import type { ReadinessFix, ReadinessInput, ReadinessItem } from './types';

function createEditFix(contact: Contact): ReadinessFix {
  return { screen: { name: 'ContactForm', params: { contactId: contact.id } } };
}

export function checkContactList({
  contacts,
  entitlement: { plan },
}: ReadinessInput): ReadinessItem {
  const item = { id: 'contacts', icon: 'people' } as const;
  if (contacts === null) {
    return {
      ...item,
      status: 'problem',
      title: 'Your contacts haven’t loaded',
      body: 'Check your connection.',
      fix: { screen: { name: 'Tabs', params: { screen: 'Contacts' } } },
    };
  }
  const [firstContact] = contacts;
  if (firstContact === undefined) {
    return {
      ...item,
      status: 'problem',
      title: 'Nobody to alert yet',
      body: 'Add someone you trust.',
      fix: { screen: { name: 'ContactForm' } },
    };
  }
  const reachableCount = contacts.filter(contact => isContactReachable(contact, plan)).length;
  if (reachableCount === 0) {
    const body =
      plan === 'free'
        ? 'Free alerts need a contact who gets email.'
        : 'Turn on a way to reach someone.';
    return {
      ...item,
      status: 'problem',
      title: 'No contact can be reached',
      body,
      fix: createEditFix(firstContact),
    };
  }
  return {
    ...item,
    status: 'ok',
    title: `${formatCount(reachableCount, 'contact')} set up`,
  };
}

export function checkEachContact({
  contacts,
  entitlement: { plan },
}: ReadinessInput): ReadinessItem[] {
  return (contacts ?? []).flatMap((contact): ReadinessItem[] => {
    const [problem] = listContactProblems(contact, plan);
    if (problem === undefined) {
      return [];
    }
    const consequence = isContactReachable(contact, plan)
      ? 'may miss an alert'
      : 'can’t be reached';
    const needsEmail = plan === 'free' && contact.email === null;
    return [
      {
        id: contact.id,
        status: 'problem',
        icon: 'person',
        title: `${getShortName(contact.name)} ${consequence}`,
        body: needsEmail ? 'Free alerts go by email. Add an address.' : `${problem.title}.`,
        fix: createEditFix(contact),
      },
    ];
  });
}
