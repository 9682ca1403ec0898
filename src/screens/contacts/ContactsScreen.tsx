import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import Toast from 'react-native-toast-message';
import {
  EmptyView,
  LoadErrorView,
  IconButton,
  SkeletonView,
  Screen,
} from '../../components/common';
import { ContactList } from '../../components/contacts/ContactList';
import { TestAlertRow } from '../../components/contacts/TestAlertRow';
import { SendModeControl } from '../../components/settings/SendModeControl';
import { StaleDataBanner } from '../../components/settings/StaleDataBanner';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import {
  MAX_CONTACT_COUNT,
  selectAreContactsLoaded,
  selectContacts,
} from '../../store/contacts/contactsSlice';
import { refreshContacts } from '../../store/contacts/contactsThunks';
import { useStoreSelector } from '../../store/hooks';

export function ContactsScreen(): ReactElement {
  const navigation = useNavigation();
  const contactCount = useStoreSelector(selectContacts).length;
  const isLoaded = useStoreSelector(selectAreContactsLoaded);
  const { errorMessage, retryRefresh } = useRefreshOnFocus(refreshContacts);

  function openContactForm(): void {
    if (contactCount < MAX_CONTACT_COUNT) {
      navigation.navigate('ContactForm');
    } else {
      Toast.show({
        type: 'info',
        text1: `You can have up to ${MAX_CONTACT_COUNT} contacts`,
        text2: 'Delete one to add another.',
      });
    }
  }

  const addAction = { label: 'Add a contact', icon: 'add', onPress: openContactForm } as const;

  if (!isLoaded) {
    return (
      <Screen title="Contacts">
        {errorMessage ? (
          <LoadErrorView
            title="Your contacts didn’t load"
            body={errorMessage}
            onRetry={retryRefresh}
          />
        ) : (
          <SkeletonView label="Loading contacts" />
        )}
      </Screen>
    );
  }
  if (contactCount === 0) {
    return (
      <Screen title="Contacts">
        <EmptyView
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
      {errorMessage !== null && <StaleDataBanner onRetry={retryRefresh} />}
      {contactCount > 1 && <SendModeControl />}
    </>
  );
  return (
    <Screen
      title="Contacts"
      isScrollable={false}
      headerAction={<IconButton variant="primary" {...addAction} />}
    >
      <ContactList header={header} footer={<TestAlertRow />} />
    </Screen>
  );
}
