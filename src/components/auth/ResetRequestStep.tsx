import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { createSubmitHandler } from '../../hooks/createSubmitHandler';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { requestPasswordReset } from '../../store/session/authThunks';
import { selectIsSignedIn } from '../../store/session/sessionSlice';
import { emailSchema } from '../../utils/forms/fieldSchemas';
import { Button, Screen } from '../common';
import { EmailField } from '../forms/EmailField';
import { FormIntro } from './FormIntro';
import { PromptLink } from './PromptLink';

const requestSchema = object({ email: emailSchema });

interface ResetRequestStepProps {
  initialEmail: string;
  onContinue: (email: string) => void;
}

export function ResetRequestStep({
  initialEmail,
  onContinue,
}: ResetRequestStepProps): ReactElement {
  const dispatch = useStoreDispatch();
  const isSignedIn = useStoreSelector(selectIsSignedIn);
  const form = useForm({
    resolver: yupResolver(requestSchema),
    defaultValues: { email: initialEmail },
  });

  const submitForm = createSubmitHandler(form, async ({ email }) => {
    await dispatch(requestPasswordReset(email));
    onContinue(email);
  });

  return (
    <Screen
      title="Reset password"
      footer={
        <Button label="Send code" isLoading={form.formState.isSubmitting} onPress={submitForm} />
      }
    >
      <FormIntro
        icon="lock-reset"
        title="Get a code"
        body="We’ll email you a 6-digit code so you can choose a new password."
      />
      {/* Resetting another account would switch to it and discard this account's outbox. */}
      <EmailField
        control={form.control}
        name="email"
        editable={!isSignedIn}
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <PromptLink
        prompt="Already have a code?"
        label="Enter code"
        onPress={form.handleSubmit(({ email }) => onContinue(email))}
      />
    </Screen>
  );
}
