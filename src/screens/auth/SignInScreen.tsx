import type { ReactElement } from 'react';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { PromptLink } from '../../components/auth/PromptLink';
import { SignInForm } from '../../components/auth/SignInForm';
import type { ScreenProps } from '../../navigation/types';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  return (
    <AuthLayout title="Welcome back">
      <SignInForm />
      <PromptLink
        prompt="New here?"
        label="Create an account"
        onPress={() => navigation.navigate('SignUp')}
      />
    </AuthLayout>
  );
}
