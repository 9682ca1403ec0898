import { boolean, object, type ObjectSchema } from 'yup';
import type { Channel, Contact, ContactInput } from '../../api/types';
import type { ContactDetails } from './contactChannels';
import { createPhoneSchema, nameSchema, optionalEmailSchema } from '../forms/fieldSchemas';
import { formatPhone, parsePhone } from '../forms/phoneNumbers';
import { normalizeTypedEmail, normalizeTypedNumber } from '../forms/typedText';

/** A switch's value takes effect only while its address is filled in. */
export interface ContactFormValues {
  name: string;
  phone: string;
  email: string;
  useSms: boolean;
  useCall: boolean;
  useEmail: boolean;
  receivesCheckIn: boolean;
  sendIntroduction: boolean;
}

export function createContactSchema(countryCode: string | null): ObjectSchema<ContactFormValues> {
  return object({
    name: nameSchema,
    phone: createPhoneSchema(countryCode),
    email: optionalEmailSchema.when('phone', {
      is: '',
      then: schema => schema.required('Enter a phone number or an email address.'),
    }),
    useSms: boolean().required(),
    useCall: boolean().required(),
    useEmail: boolean().required(),
    receivesCheckIn: boolean().required(),
    sendIntroduction: boolean().required(),
  });
}

/** A channel without an address starts as `true`, so that entering the address turns it on. */
export function createContactFormValues(contact?: Contact): ContactFormValues {
  return {
    name: contact?.name ?? '',
    phone: contact?.phone ? formatPhone(contact.phone) : '',
    email: contact?.email ?? '',
    useSms: !contact?.phone || contact.useSms,
    useCall: !contact?.phone || contact.useCall,
    useEmail: !contact?.email || contact.useEmail,
    receivesCheckIn: contact?.receivesCheckIn ?? false,
    sendIntroduction: true,
  };
}

export function createContactInput(
  values: ContactFormValues,
  savedContact?: Contact,
): Required<ContactInput> {
  const phone = normalizeTypedNumber(values.phone) || null;
  const email = normalizeTypedEmail(values.email) || null;
  return {
    name: values.name,
    phone,
    email,
    useSms: phone !== null && values.useSms,
    useCall: phone !== null && values.useCall,
    useEmail: email !== null && values.useEmail,
    receivesCheckIn: email !== null && values.receivesCheckIn,
    sendIntroduction: isNewEmail(email, savedContact) && values.sendIntroduction,
  };
}

export function isNewEmail(email: string | null, savedContact?: Contact): boolean {
  return email !== null && email !== savedContact?.email;
}

/** Returns the contact as it would be saved. Opt-outs and failures belong to an address. */
export function createContactDraft(
  values: ContactFormValues,
  countryCode: string | null,
  savedContact?: Contact,
): ContactDetails {
  const phone = parsePhone(values.phone, countryCode).phone ?? values.phone;
  const input = createContactInput({ ...values, phone }, savedContact);

  function isAddressUnchanged(channel: Channel): boolean {
    const addressField = channel === 'email' ? 'email' : 'phone';
    return input[addressField] === savedContact?.[addressField];
  }

  return {
    ...input,
    optedOutChannels: savedContact?.optedOutChannels.filter(isAddressUnchanged) ?? [],
    failedChannels: savedContact?.failedChannels.filter(isAddressUnchanged) ?? [],
  };
}
