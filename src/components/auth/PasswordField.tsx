import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { MIN_PASSWORD_LENGTH } from '../../utils/forms/fieldSchemas';
import { FormTextField, type TextFieldProps } from '../common';

const FIELD_PROPS_BY_KIND = {
  current: { autoComplete: 'current-password' },
  new: { autoComplete: 'new-password', hint: `At least ${MIN_PASSWORD_LENGTH} characters.` },
} satisfies Record<string, Partial<TextFieldProps>>;

interface PasswordFieldProps<Values extends FieldValues> extends Partial<TextFieldProps> {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** Tells a password manager whether to fill the field or to suggest a password. */
  kind: keyof typeof FIELD_PROPS_BY_KIND;
}

export function PasswordField<Values extends FieldValues>({
  kind,
  label = 'Password',
  ...fieldProps
}: PasswordFieldProps<Values>): ReactElement {
  return (
    <FormTextField
      label={label}
      icon="lock"
      isPassword
      {...FIELD_PROPS_BY_KIND[kind]}
      {...fieldProps}
    />
  );
}
