import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { object } from 'yup';
import type { SignInInput } from '../../api/types';
import { currentPasswordSchema, emailSchema } from '../../utils/forms/fieldSchemas';

const signInSchema = object({ email: emailSchema, password: currentPasswordSchema });

/** Returns the state of a `SignInForm`. A change of `email` resets it. */
export function useSignInForm(email = ''): UseFormReturn<SignInInput> {
  return useForm<SignInInput>({
    resolver: yupResolver(signInSchema),
    values: { email, password: '' },
  });
}
