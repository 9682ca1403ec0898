import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { FormTextField } from '../common';
import { PhoneField } from './PhoneField';
import type { ProfileValues } from './useProfileForm';

interface ProfileFieldsProps {
  form: UseFormReturn<ProfileValues>;
  /** Called for the return key of the last field. */
  onSubmit: () => void;
}

export function ProfileFields({ form, onSubmit }: ProfileFieldsProps): ReactElement {
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Your name"
        icon="person"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <PhoneField
        control={form.control}
        name="phone"
        label="Your phone number"
        hint="Optional. Contacts can call you back on it."
        autoComplete="tel"
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
