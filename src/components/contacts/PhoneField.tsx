import type { ReactElement } from 'react';
import { useWatch, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useCountryCode } from '../../hooks/useCountryCode';
import { formatPhone, parsePhone } from '../../utils/phoneNumbers';
import { FormTextField, type TextFieldProps } from '../common';

interface PhoneFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** Replaces `hint` with the international form of the number, if that differs from the text. */
export function PhoneField<Values extends FieldValues>({
  hint,
  ...fieldProps
}: PhoneFieldProps<Values>): ReactElement {
  const text: string = useWatch({ control: fieldProps.control, name: fieldProps.name });
  const { phone } = parsePhone(text, useCountryCode());
  const savedText = phone === null ? text : formatPhone(phone);

  return (
    <FormTextField
      icon="call"
      inputMode="tel"
      hint={savedText === text ? hint : `Saved as ${savedText}`}
      {...fieldProps}
    />
  );
}
