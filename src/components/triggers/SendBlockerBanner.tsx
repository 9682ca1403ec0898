import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { selectContacts } from '../../store/contacts/contactsSlice';
import { selectPlan } from '../../store/entitlement/entitlementSlice';
import { useStoreSelector } from '../../store/hooks';
import { selectSendBlocker } from '../../store/triggers/selectSendBlocker';
import { isContactReachable } from '../../utils/contacts/contactChannels';
import { SignInAgainBanner } from '../auth/SignInAgainBanner';
import { Banner } from '../common';

/** Says why an alert would reach nobody, and leads to the fix. */
export function SendBlockerBanner(): ReactElement | null {
  const navigation = useNavigation();
  const blocker = useStoreSelector(selectSendBlocker);
  const contacts = useStoreSelector(selectContacts);
  const plan = useStoreSelector(selectPlan);

  if (blocker === 'session') {
    return <SignInAgainBanner />;
  }
  if (blocker === 'contacts') {
    return (
      <Banner
        tone="warning"
        title="Add a contact first"
        body="Holdfast can’t alert anyone until you do."
        onPress={() => navigation.navigate('ContactForm')}
      />
    );
  }
  if (contacts.length > 0 && !contacts.some(contact => isContactReachable(contact, plan))) {
    return (
      <Banner
        tone="warning"
        title="No contact can be reached"
        body="Your SOS would go to nobody."
        onPress={() => navigation.navigate('Readiness')}
      />
    );
  }
  return null;
}
