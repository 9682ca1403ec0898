import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Entitlement } from '../../api/types';
import { useNow } from '../../hooks/useNow';
import { selectContacts } from '../../store/contacts/contactsSlice';
import { useStoreSelector } from '../../store/hooks';
import { isContactReachable } from '../../utils/contacts/contactChannels';
import { describeExpiry } from '../../utils/plans';
import { formatNames, getShortName } from '../../utils/text';
import { Banner } from '../common';

/** Says what the end of a paid plan changes, and which contacts it cuts off. */
export function PlanExpiryBanner({
  entitlement,
}: {
  entitlement: Entitlement;
}): ReactElement | null {
  const navigation = useNavigation();
  const expiry = describeExpiry(entitlement, useNow(60_000));
  const phoneOnlyContacts = useStoreSelector(selectContacts).filter(
    contact => isContactReachable(contact, 'pass') && !isContactReachable(contact, 'free'),
  );
  const phoneOnlyNames = formatNames(phoneOnlyContacts);
  const [firstContact] = phoneOnlyContacts;
  const editAction = firstContact && {
    label: `Set up email for ${getShortName(firstContact.name)}`,
    onPress: () => navigation.navigate('ContactForm', { contactId: firstContact.id }),
  };

  if (expiry === null) {
    return null;
  }
  if (entitlement.plan === 'free') {
    const consequence = phoneOnlyNames && `, so they won’t reach ${phoneOnlyNames}`;
    return (
      <Banner
        tone="warning"
        icon="event-busy"
        title={expiry}
        body={`Alerts now go by email only${consequence}.`}
        action={editAction}
      />
    );
  }
  if (entitlement.plan === 'pass' && phoneOnlyNames !== '') {
    return (
      <Banner
        icon="event"
        title="When your pass ends"
        body={`Alerts go by email only, so they won’t reach ${phoneOnlyNames}.`}
        action={editAction}
      />
    );
  }
  return null;
}
