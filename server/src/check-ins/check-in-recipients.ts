import type { ListedContact } from '../contacts/list-contacts.js';
import { ApiError } from '../http/api-error.js';

export interface CheckInRecipient {
  email: string;
  optOutToken: string;
}

/** Returns each address that gets check-in emails once, even if several contacts share it. */
export function selectCheckInRecipients(contacts: ListedContact[]): CheckInRecipient[] {
  const recipientByEmail = new Map<string, CheckInRecipient>();
  for (const { email, optOutToken, receivesCheckIn, optedOutChannels } of contacts) {
    const isSubscribed = receivesCheckIn && !optedOutChannels.includes('email');
    if (isSubscribed && email !== null && optOutToken !== null) {
      recipientByEmail.set(email, { email, optOutToken });
    }
  }
  return [...recipientByEmail.values()];
}

export function assertHasCheckInRecipient(contacts: ListedContact[]): void {
  if (selectCheckInRecipients(contacts).length > 0) {
    return;
  }
  const message = contacts.some(contact => contact.receivesCheckIn)
    ? 'Your check-in contacts have opted out of emails. Choose someone else to get your check-ins.'
    : 'Choose a contact with an email address to get your check-ins.';
  throw new ApiError(409, 'no_check_in_contacts', message);
}
