import { useState, type ReactElement } from 'react';
import { ResetConfirmationStep } from '../../components/auth/ResetConfirmationStep';
import { ResetRequestStep } from '../../components/auth/ResetRequestStep';
import type { ScreenProps } from '../../navigation/types';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactElement {
  const [email, setEmail] = useState(route.params.email);
  const [step, setStep] = useState<'request' | 'confirmation'>('request');

  function showConfirmationStep(submittedEmail: string): void {
    setEmail(submittedEmail);
    setStep('confirmation');
  }

  return step === 'request' ? (
    <ResetRequestStep initialEmail={email} onContinue={showConfirmationStep} />
  ) : (
    <ResetConfirmationStep email={email} onBack={() => setStep('request')} />
  );
}
