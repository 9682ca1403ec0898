import { ApiError } from '../http/api-error.js';
import { parsePhoneField } from '../http/phone-number.js';
import type { Contact, ContactUpdate } from './schemas.js';

const NO_ADDRESS_MESSAGE = 'Enter a phone number or an email address.';

type ContactFields = Pick<
  Contact,
  'name' | 'phone' | 'email' | 'useSms' | 'useCall' | 'useEmail' | 'receivesCheckIn'
>;

export const EMPTY_CONTACT_FIELDS: ContactFields = {
  name: '',
  phone: null,
  email: null,
  useSms: false,
  useCall: false,
  useEmail: false,
  receivesCheckIn: false,
};

/**
 * Returns `current` with `update` applied. A channel is off without its address, and entering the
 * address turns it on unless `update` says otherwise.
 */
export function applyContactUpdate(
  current: ContactFields,
  update: ContactUpdate,
  countryCode: string | null,
): ContactFields {
  const phone =
    update.phone === undefined ? current.phone : parsePhoneField(update.phone, countryCode);
  const email = update.email === undefined ? current.email : update.email;
  if (phone === null && email === null) {
    throw new ApiError(400, 'invalid_input', NO_ADDRESS_MESSAGE, {
      phone: NO_ADDRESS_MESSAGE,
      email: NO_ADDRESS_MESSAGE,
    });
  }
  return {
    name: update.name ?? current.name,
    phone,
    email,
    useSms: phone !== null && (update.useSms ?? (current.useSms || current.phone === null)),
    useCall: phone !== null && (update.useCall ?? (current.useCall || current.phone === null)),
    useEmail: email !== null && (update.useEmail ?? (current.useEmail || current.email === null)),
    receivesCheckIn: email !== null && (update.receivesCheckIn ?? current.receivesCheckIn),
  };
}
