import type { ReactElement } from 'react';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { PromptLink } from '../../components/auth/PromptLink';
import { SignInForm } from '../../components/auth/SignInForm';
import { useSignInForm } from '../../components/auth/useSignInForm';
import type { ScreenProps } from '../../navigation/types';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const form = useSignInForm(route.params?.email);

  return (
    <AuthLayout title="Welcome back">
      <SignInForm form={form} />
      <PromptLink
        prompt="New here?"
        label="Create an account"
        onPress={() => navigation.navigate('SignUp', { email: form.getValues('email') })}
      />
    </AuthLayout>
  );
}
