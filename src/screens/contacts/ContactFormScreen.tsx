import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, IconButton, Screen } from '../../components/common';
import { ContactFields } from '../../components/contacts/ContactFields';
import { ContactOptions } from '../../components/contacts/ContactOptions';
import { useContactDeletion } from '../../components/contacts/useContactDeletion';
import { createSubmitHandler } from '../../hooks/createSubmitHandler';
import { useCountryCode } from '../../hooks/useCountryCode';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import type { ScreenProps } from '../../navigation/types';
import { selectContacts } from '../../store/contacts/contactsSlice';
import { addContact, updateContact } from '../../store/contacts/contactsThunks';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import {
  createContactFormValues,
  createContactInput,
  createContactSchema,
  type ContactFormValues,
} from '../../utils/contacts/contactForm';

export function ContactFormScreen({ route }: ScreenProps<'ContactForm'>): ReactElement {
  const dispatch = useStoreDispatch();
  const countryCode = useCountryCode();
  // A snapshot, so that the screen doesn't change while it closes after a save or a deletion.
  const [contacts] = useState(useStoreSelector(selectContacts));
  const contact = contacts.find(({ id }) => id === route.params?.contactId);
  const savedValues = createContactFormValues(contact);
  const form = useForm<ContactFormValues>({
    resolver: yupResolver(createContactSchema(countryCode)),
    defaultValues: {
      ...savedValues,
      receivesCheckIn: route.params?.receivesCheckIn ?? savedValues.receivesCheckIn,
    },
  });
  const { isDirty, isSubmitting } = form.formState;
  const { discardPrompt, leaveScreen } = useDiscardPrompt(isDirty);
  const { requestDeletion, deletionPrompt, deletingId } = useContactDeletion(leaveScreen);

  const submitForm = createSubmitHandler(form, async values => {
    const input = createContactInput(values, contact);
    await dispatch(contact ? updateContact(contact.id, input) : addContact(input));
    leaveScreen();
  });

  return (
    <Screen
      title={contact ? 'Edit contact' : 'Add contact'}
      headerAction={
        contact && (
          <IconButton
            icon="delete-outline"
            label="Delete contact"
            variant="danger"
            isDisabled={deletingId !== null || isSubmitting}
            onPress={() => requestDeletion(contact)}
          />
        )
      }
      footer={
        <Button
          label="Save contact"
          isLoading={isSubmitting}
          isDisabled={deletingId !== null}
          onPress={submitForm}
        />
      }
    >
      <ContactFields form={form} />
      <ContactOptions
        form={form}
        savedContact={contact}
        otherContacts={contacts.filter(other => other !== contact)}
      />
      {discardPrompt}
      {deletionPrompt}
    </Screen>
  );
}
