import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { FormTextField, type TextFieldProps } from '../common';

interface EmailFieldProps<Values extends FieldValues> extends Partial<TextFieldProps> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

export function EmailField<Values extends FieldValues>({
  label = 'Email',
  ...fieldProps
}: EmailFieldProps<Values>): ReactElement {
  return (
    <FormTextField
      label={label}
      icon="email"
      placeholder="name@example.com"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
