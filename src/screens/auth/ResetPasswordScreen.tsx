import { useState, type ReactElement } from 'react';
import { ResetConfirmationStep } from '../../components/auth/ResetConfirmationStep';
import { ResetRequestStep } from '../../components/auth/ResetRequestStep';
import type { ScreenProps } from '../../navigation/types';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactElement {
  const [submittedEmail, setSubmittedEmail] = useState<string | null>(null);

  return submittedEmail === null ? (
    <ResetRequestStep initialEmail={route.params.email} onContinue={setSubmittedEmail} />
  ) : (
    <ResetConfirmationStep email={submittedEmail} />
  );
}
