import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import type { Contact } from '../../api/types';
import { showError } from '../../hooks/showError';
import { useServices } from '../../services/ServicesContext';
import { selectContacts } from '../../store/contacts/contactsSlice';
import { reorderContacts } from '../../store/contacts/contactsThunks';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settings/alertSettingsSlice';
import { spacing } from '../../theme';
import { screenContentStyle, useAnnouncement } from '../common';
import { ContactCard, type ContactAction } from './ContactCard';
import { SwipeToDelete } from './SwipeToDelete';
import { useContactDeletion } from './useContactDeletion';

/** Without a vertical threshold, the list's pan gesture would also capture swipes and scrolling. */
const DRAG_ACTIVATION_DISTANCE_PT = 16;

interface ContactListProps {
  header: ReactElement;
  footer: ReactElement;
}

export function ContactList({ header, footer }: ContactListProps): ReactElement {
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const contacts = useStoreSelector(selectContacts);
  const isSequential = useStoreSelector(selectSettings)?.mode === 'sequential';
  const { requestDeletion, deletionPrompt, deletingId } = useContactDeletion();
  const [announcement, setAnnouncement] = useState<string | null>(null);
  useAnnouncement(announcement);

  function moveContact(fromIndex: number, toIndex: number): void {
    if (fromIndex === toIndex) {
      return;
    }
    const ids = contacts.map(({ id }) => id);
    const movedIds = ids.splice(fromIndex, 1);
    ids.splice(toIndex, 0, ...movedIds);
    setAnnouncement(`${contacts[fromIndex]?.name} is now ${toIndex + 1} of ${ids.length}`);
    dispatch(reorderContacts(ids)).catch(showError);
  }

  function listActions(contact: Contact, index: number): ContactAction[] {
    const moveActions = [
      { name: 'moveUp', label: 'Move up', toIndex: index - 1 },
      { name: 'moveDown', label: 'Move down', toIndex: index + 1 },
    ]
      .filter(({ toIndex }) => toIndex >= 0 && toIndex < contacts.length)
      .map(({ toIndex, ...action }) => ({
        ...action,
        onActivate: () => moveContact(index, toIndex),
      }));
    return [
      ...moveActions,
      { name: 'delete', label: 'Delete', onActivate: () => requestDeletion(contact) },
    ];
  }

  function renderContact({
    item: contact,
    drag,
    isActive,
  }: RenderItemParams<Contact>): ReactElement {
    const index = contacts.indexOf(contact);
    return (
      <View style={[styles.item, contact.id === deletingId && styles.deletingItem]}>
        <SwipeToDelete isEnabled={!isActive} onDelete={() => requestDeletion(contact)}>
          {isOpen => (
            <ContactCard
              contact={contact}
              position={isSequential ? index + 1 : undefined}
              isDragging={isActive}
              actions={listActions(contact, index)}
              onPress={() => {
                if (!isOpen) {
                  navigation.navigate('ContactForm', { contactId: contact.id });
                }
              }}
              onDragStart={contacts.length > 1 ? drag : undefined}
            />
          )}
        </SwipeToDelete>
      </View>
    );
  }

  return (
    <>
      <DraggableFlatList
        data={contacts}
        keyExtractor={contact => contact.id}
        renderItem={renderContact}
        activationDistance={DRAG_ACTIVATION_DISTANCE_PT}
        onDragBegin={() => haptics.playPattern('impact')}
        onPlaceholderIndexChange={() => haptics.playPattern('selection')}
        onDragEnd={({ from, to }) => moveContact(from, to)}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
        containerStyle={styles.fill}
        style={styles.fill}
        contentContainerStyle={[screenContentStyle, styles.content]}
      />
      {deletionPrompt}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The list shifts cells by their measured height, so the spacing must be inside each cell.
  content: { gap: 0 },
  item: { paddingBottom: spacing.md },
  deletingItem: { opacity: 0.45, pointerEvents: 'none' },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, marginTop: 'auto' },
});
