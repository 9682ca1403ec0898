import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { PasswordField } from '../../components/auth/PasswordField';
import { PromptLink } from '../../components/auth/PromptLink';
import { AppText, Button } from '../../components/common';
import { EmailField } from '../../components/forms/EmailField';
import { createSubmitHandler } from '../../hooks/createSubmitHandler';
import type { ScreenProps } from '../../navigation/types';
import { useStoreDispatch } from '../../store/hooks';
import { signUp } from '../../store/session/authThunks';
import { emailSchema, newPasswordSchema } from '../../utils/forms/fieldSchemas';

const signUpSchema = object({ email: emailSchema, password: newPasswordSchema });

export function SignUpScreen({ navigation, route }: ScreenProps<'SignUp'>): ReactElement {
  const dispatch = useStoreDispatch();
  const form = useForm({
    resolver: yupResolver(signUpSchema),
    defaultValues: { email: route.params.email, password: '' },
  });

  const submitForm = createSubmitHandler(form, values => dispatch(signUp(values)));

  return (
    <AuthLayout title="Create your account">
      <EmailField
        control={form.control}
        name="email"
        autoComplete="email"
        textContentType="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        kind="new"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <Button label="Create account" isLoading={form.formState.isSubmitting} onPress={submitForm} />
      <AppText variant="caption" color="textSecondary" align="center">
        Holdfast alerts the people you choose.{'\n'}It doesn’t contact emergency services.
      </AppText>
      <PromptLink
        prompt="Have an account?"
        label="Sign in"
        onPress={() => navigation.popTo('SignIn', { email: form.getValues('email') })}
      />
    </AuthLayout>
  );
}
