import { useState, type ReactNode } from 'react';
import Toast from 'react-native-toast-message';
import type { Contact } from '../../api/types';
import { showError } from '../../hooks/showError';
import { deleteContact } from '../../store/contacts/contactsThunks';
import { useStoreDispatch } from '../../store/hooks';
import { DeleteContactSheet } from './DeleteContactSheet';

interface ContactDeletion {
  /** Opens `deletionPrompt`. */
  requestDeletion: (contact: Contact) => void;
  deletionPrompt: ReactNode;
  /** The contact whose request is in flight. */
  deletingId: string | null;
}

export function useContactDeletion(onDeleted?: () => void): ContactDeletion {
  const dispatch = useStoreDispatch();
  const [contact, setContact] = useState<Contact | null>(null);
  const [deletingId, setDeletingId] = useState<string | null>(null);

  async function confirmDeletion(id: string): Promise<void> {
    setContact(null);
    setDeletingId(id);
    try {
      await dispatch(deleteContact(id));
      Toast.show({ type: 'success', text1: 'Contact deleted' });
      onDeleted?.();
    } catch (error) {
      showError(error);
    }
    setDeletingId(null);
  }

  const deletionPrompt = contact && (
    <DeleteContactSheet
      contact={contact}
      onConfirm={() => confirmDeletion(contact.id)}
      onCancel={() => setContact(null)}
    />
  );
  return { requestDeletion: setContact, deletionPrompt, deletingId };
}
