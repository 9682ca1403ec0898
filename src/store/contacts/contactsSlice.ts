import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Contact } from '../../api/types';

interface ContactsState {
  items: Contact[];
  isLoaded: boolean;
}

const initialState: ContactsState = { items: [], isLoaded: false };

export const contactsSlice = createSlice({
  name: 'contacts',
  initialState,
  reducers: {
    contactsReceived: (_state, action: PayloadAction<Contact[]>) => ({
      items: action.payload,
      isLoaded: true,
    }),
  },
  selectors: {
    selectContacts: state => state.items,
    selectAreContactsLoaded: state => state.isLoaded,
    selectHasNoContacts: state => state.isLoaded && state.items.length === 0,
  },
});

export const { contactsReceived } = contactsSlice.actions;
export const { selectContacts, selectAreContactsLoaded, selectHasNoContacts } =
  contactsSlice.selectors;
