import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Contact } from '../../api/types';
import { showError } from '../../hooks/showError';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { selectContacts } from '../../store/contacts/contactsSlice';
import { updateContact } from '../../store/contacts/contactsThunks';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { AppText, Avatar, BottomSheet, Button, Icon, ListGroup, ListRow } from '../common';

interface CheckInContactSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function CheckInContactSheet({
  isVisible,
  onClose,
}: CheckInContactSheetProps): ReactElement {
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const isCompactWindow = useIsCompactWindow();
  const candidates = useStoreSelector(selectContacts).filter(
    contact => !contact.optedOutChannels.includes('email'),
  );

  function chooseContact({ id, name, email }: Contact): void {
    onClose();
    if (email === null) {
      navigation.navigate('ContactForm', { contactId: id, receivesCheckIn: true });
    } else {
      dispatch(updateContact(id, { name, receivesCheckIn: true })).catch(showError);
    }
  }

  function addContact(): void {
    onClose();
    navigation.navigate('ContactForm', { receivesCheckIn: true });
  }

  return (
    <BottomSheet isVisible={isVisible} title="Who gets your check-ins?" onClose={onClose}>
      <AppText color="textSecondary">They get a short email each time you check in.</AppText>
      {candidates.length > 0 && (
        <ListGroup>
          {candidates.map(contact => (
            <ListRow
              key={contact.id}
              leading={!isCompactWindow && <Avatar name={contact.name} />}
              title={contact.name}
              subtitle={contact.email ?? 'Needs an email address'}
              accessory={<Icon name="add-circle-outline" color="primary" />}
              onPress={() => chooseContact(contact)}
            />
          ))}
        </ListGroup>
      )}
      <Button
        variant={candidates.length > 0 ? 'secondary' : 'primary'}
        icon="add"
        label="Add a contact"
        onPress={addContact}
      />
    </BottomSheet>
  );
}
