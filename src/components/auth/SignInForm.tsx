import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { object } from 'yup';
import { ApiError } from '../../api/ApiError';
import type { SignInInput } from '../../api/types';
import { showFormError } from '../../hooks/showError';
import { useStoreDispatch } from '../../store/hooks';
import { signIn } from '../../store/session/authThunks';
import { spacing } from '../../theme';
import { currentPasswordSchema, emailSchema } from '../../utils/forms/fieldSchemas';
import { Button } from '../common';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';

const signInSchema = object({ email: emailSchema, password: currentPasswordSchema });

interface SignInFormProps {
  /** Restricts the form to this account. */
  accountEmail?: string;
}

export function SignInForm({ accountEmail }: SignInFormProps): ReactElement {
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const form = useForm<SignInInput>({
    resolver: yupResolver(signInSchema),
    defaultValues: { email: accountEmail ?? '', password: '' },
  });

  function showSignInError(error: unknown): void {
    if (error instanceof ApiError && error.code === 'invalid_credentials') {
      form.setError('password', { message: error.message }, { shouldFocus: true });
    } else {
      showFormError(error, form);
    }
  }

  const submitForm = form.handleSubmit(values => dispatch(signIn(values)).catch(showSignInError));

  return (
    <>
      <EmailField
        control={form.control}
        name="email"
        editable={accountEmail === undefined}
        autoComplete="email"
        textContentType="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        kind="current"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <Button
        label="Forgot password?"
        variant="link"
        onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
        style={styles.resetLink}
      />
      <Button label="Sign in" isLoading={form.formState.isSubmitting} onPress={submitForm} />
    </>
  );
}

const styles = StyleSheet.create({
  resetLink: { alignSelf: 'flex-end', marginVertical: -spacing.sm },
});
