import * as contactsApi from '../../api/contactsApi';
import type { AppThunk } from '../types';
import { contactsReceived } from './contactsSlice';

export function refreshContacts(): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    dispatch(contactsReceived(await contactsApi.listContacts(apiClient)));
  };
}
