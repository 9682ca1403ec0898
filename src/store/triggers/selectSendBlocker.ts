import { selectHasNoContacts } from '../contacts/contactsSlice';
import { selectHasValidSession } from '../session/sessionSlice';
import type { StoreState } from '../types';

/** Returns what is known to stop every trigger's alert from going out, if anything. */
export function selectSendBlocker(state: StoreState): 'session' | 'contacts' | null {
  if (!selectHasValidSession(state)) {
    return 'session';
  }
  return selectHasNoContacts(state) ? 'contacts' : null;
}
