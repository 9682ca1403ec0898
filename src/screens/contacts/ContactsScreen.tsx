import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  Banner,
  EmptyState,
  ErrorState,
  IconButton,
  LoadingState,
  Screen,
} from '../../components/common';
import { ContactList } from '../../components/contacts/ContactList';
import { SendModeControl } from '../../components/contacts/SendModeControl';
import { StaleContactsBanner } from '../../components/contacts/StaleContactsBanner';
import { TestAlertRow } from '../../components/contacts/TestAlertRow';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import {
  MAX_CONTACT_COUNT,
  selectAreContactsLoaded,
  selectContacts,
} from '../../store/contacts/contactsSlice';
import { refreshContacts } from '../../store/contacts/contactsThunks';
import { useAppSelector } from '../../store/hooks';

export function ContactsScreen(): ReactElement {
  const navigation = useNavigation();
  const contactCount = useAppSelector(selectContacts).length;
  const isLoaded = useAppSelector(selectAreContactsLoaded);
  const { errorMessage, retryRefresh } = useRefreshOnFocus(refreshContacts);
  const isFull = contactCount >= MAX_CONTACT_COUNT;
  const addAction = {
    label: 'Add a contact',
    icon: 'add',
    onPress: () => navigation.navigate('ContactForm'),
  } as const;

  if (!isLoaded) {
    return (
      <Screen title="Contacts">
        {errorMessage ? (
          <ErrorState
            title="Your contacts didn’t load"
            body={errorMessage}
            onRetry={retryRefresh}
          />
        ) : (
          <LoadingState label="Loading contacts" />
        )}
      </Screen>
    );
  }
  if (contactCount === 0) {
    return (
      <Screen title="Contacts">
        <EmptyState
          icon="group-add"
          title="Add someone to alert"
          body="They’ll get your message and location when you send an SOS. They don’t need the app."
          action={addAction}
        />
      </Screen>
    );
  }

  const header = (
    <>
      {errorMessage !== null && <StaleContactsBanner onRetry={retryRefresh} />}
      {isFull && (
        <Banner
          tone="neutral"
          title={`You have ${MAX_CONTACT_COUNT} contacts`}
          body="That’s the limit. Delete one to add another."
        />
      )}
      <SendModeControl />
    </>
  );
  return (
    <Screen
      title="Contacts"
      isScrollable={false}
      headerAction={<IconButton variant="primary" isDisabled={isFull} {...addAction} />}
    >
      <ContactList header={header} footer={<TestAlertRow />} />
    </Screen>
  );
}
