import { ignoreNotFoundError } from '../../api/ApiError';
import * as contactsApi from '../../api/contactsApi';
import type { ContactInput } from '../../api/types';
import { requirePinWhileActive } from '../pin/requirePin';
import type { AppThunk } from '../types';
import {
  contactDeleted,
  contactSaved,
  contactsReceived,
  contactsReordered,
  pendingOrderChanged,
  selectContactsRevision,
  selectPendingOrderIds,
} from './contactsSlice';

export function refreshContacts(): AppThunk {
  return async (dispatch, getState, { apiClient }) => {
    const revision = selectContactsRevision(getState());
    const contacts = await contactsApi.listContacts(apiClient);
    if (selectContactsRevision(getState()) === revision) {
      dispatch(contactsReceived(contacts));
    }
  };
}

export function addContact(input: ContactInput): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    await dispatch(requirePinWhileActive());
    dispatch(contactSaved(await contactsApi.createContact(apiClient, input)));
  };
}

export function updateContact(id: string, input: ContactInput): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    await dispatch(requirePinWhileActive());
    dispatch(contactSaved(await contactsApi.updateContact(apiClient, id, input)));
  };
}

export function deleteContact(id: string): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    await dispatch(requirePinWhileActive());
    await contactsApi.deleteContact(apiClient, id).catch(ignoreNotFoundError);
    dispatch(contactDeleted(id));
  };
}

/** Shows the new order at once, and the confirmed one again if the request or the PIN fails. */
export function reorderContacts(ids: string[]): AppThunk {
  return async (dispatch, getState, { apiClient }) => {
    dispatch(pendingOrderChanged(ids));
    try {
      await dispatch(requirePinWhileActive());
      dispatch(contactsReordered(await contactsApi.reorderContacts(apiClient, ids)));
    } finally {
      const isLatestOrder = selectPendingOrderIds(getState()) === ids;
      if (isLatestOrder) {
        dispatch(pendingOrderChanged(null));
      }
    }
  };
}
