import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Contact } from '../../api/types';

export const MAX_CONTACT_COUNT = 20;

interface ContactsState {
  /** As confirmed by the server. */
  items: Contact[];
  isLoaded: boolean;
  transient: {
    /** The order that the user chose, until the server answers. */
    pendingOrderIds: string[] | null;
    /** Counts confirmed changes, to detect a list that was requested before one of them. */
    revision: number;
  };
}

const initialState: ContactsState = {
  items: [],
  isLoaded: false,
  transient: { pendingOrderIds: null, revision: 0 },
};

function sortContacts(contacts: Contact[], ids: string[] | null): Contact[] {
  return ids
    ? [...contacts].sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id))
    : contacts;
}

export const contactsSlice = createSlice({
  name: 'contacts',
  initialState,
  reducers: {
    contactsReceived: (state, action: PayloadAction<Contact[]>) => {
      state.items = action.payload;
      state.isLoaded = true;
    },
    contactSaved: (state, { payload: contact }: PayloadAction<Contact>) => {
      const index = state.items.findIndex(({ id }) => id === contact.id);
      state.items[index === -1 ? state.items.length : index] = contact;
      state.transient.revision += 1;
    },
    contactDeleted: (state, action: PayloadAction<string>) => {
      state.items = state.items.filter(({ id }) => id !== action.payload);
      state.transient.revision += 1;
    },
    contactsReordered: (state, action: PayloadAction<Contact[]>) => {
      state.items = action.payload;
      state.transient.revision += 1;
    },
    pendingOrderChanged: (state, action: PayloadAction<string[] | null>) => {
      state.transient.pendingOrderIds = action.payload;
    },
  },
  selectors: {
    selectContacts: createSelector(
      [
        (state: ContactsState) => state.items,
        (state: ContactsState) => state.transient.pendingOrderIds,
      ],
      sortContacts,
    ),
    selectAreContactsLoaded: state => state.isLoaded,
    selectHasNoContacts: state => state.isLoaded && state.items.length === 0,
    selectPendingOrderIds: state => state.transient.pendingOrderIds,
    selectContactsRevision: state => state.transient.revision,
  },
});

export const {
  contactsReceived,
  contactSaved,
  contactDeleted,
  contactsReordered,
  pendingOrderChanged,
} = contactsSlice.actions;
export const {
  selectContacts,
  selectAreContactsLoaded,
  selectHasNoContacts,
  selectPendingOrderIds,
  selectContactsRevision,
} = contactsSlice.selectors;
