import { useEffect, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import type { ContactFormValues } from '../../utils/contacts/contactForm';
import { FormTextField } from '../common';
import { EmailField } from '../forms/EmailField';
import { PhoneField } from '../forms/PhoneField';

interface ContactFieldsProps {
  form: UseFormReturn<ContactFormValues>;
}

/** Autofill is off because it would offer the user's own details. */
export function ContactFields({ form }: ContactFieldsProps): ReactElement {
  // The email field's "phone number or email address" error also depends on the phone field.
  const phone = useWatch({ control: form.control, name: 'phone' });
  useEffect(() => {
    if (phone !== '' && form.getFieldState('email').error?.type === 'required') {
      form.clearErrors('email');
    }
  }, [form, phone]);

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        icon="person"
        autoComplete="off"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <PhoneField
        control={form.control}
        name="phone"
        label="Phone"
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField control={form.control} name="email" autoComplete="off" enterKeyHint="done" />
    </>
  );
}
