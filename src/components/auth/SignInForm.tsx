import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ApiError } from '../../api/ApiError';
import type { SignInInput } from '../../api/types';
import { showFormError } from '../../hooks/showError';
import { useStoreDispatch } from '../../store/hooks';
import { signIn } from '../../store/session/authThunks';
import { spacing } from '../../theme';
import { Button } from '../common';
import { EmailField } from '../forms/EmailField';
import { PasswordField } from './PasswordField';

interface SignInFormProps {
  form: UseFormReturn<SignInInput>;
  isEmailEditable?: boolean;
}

export function SignInForm({ form, isEmailEditable = true }: SignInFormProps): ReactElement {
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();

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
        editable={isEmailEditable}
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
