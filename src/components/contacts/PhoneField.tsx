import type { ReactElement } from 'react';
import { useWatch, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useCountryCode } from '../../hooks/useCountryCode';
import { describeTypedPhone } from '../../utils/forms/phoneNumbers';
import { FormTextField, type TextFieldProps } from '../common';

interface PhoneFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** Replaces `hint` with a note on how the typed number is read, if there is one. */
export function PhoneField<Values extends FieldValues>({
  hint,
  ...fieldProps
}: PhoneFieldProps<Values>): ReactElement {
  const text: string = useWatch({ control: fieldProps.control, name: fieldProps.name });
  const countryCode = useCountryCode();

  return (
    <FormTextField
      icon="call"
      inputMode="tel"
      hint={describeTypedPhone(text, countryCode) ?? hint}
      {...fieldProps}
    />
  );
}
