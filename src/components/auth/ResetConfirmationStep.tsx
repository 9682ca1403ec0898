import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import Toast from 'react-native-toast-message';
import { object } from 'yup';
import { createSubmitHandler } from '../../hooks/createSubmitHandler';
import { useAction } from '../../hooks/useAction';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { confirmPasswordReset, requestPasswordReset } from '../../store/session/authThunks';
import { selectIsSignedIn } from '../../store/session/sessionSlice';
import { newPasswordSchema, resetCodeSchema } from '../../utils/forms/fieldSchemas';
import { Button, FormTextField, Screen } from '../common';
import { FormIntro } from './FormIntro';
import { PasswordField } from './PasswordField';
import { PromptLink } from './PromptLink';

const confirmationSchema = object({ code: resetCodeSchema, password: newPasswordSchema });

export function ResetConfirmationStep({ email }: { email: string }): ReactElement {
  const dispatch = useStoreDispatch();
  const isSignedIn = useStoreSelector(selectIsSignedIn);
  const form = useForm({
    resolver: yupResolver(confirmationSchema),
    defaultValues: { code: '', password: '' },
  });
  const { isDirty, isSubmitting } = form.formState;
  const { discardPrompt, leaveScreen } = useDiscardPrompt(isDirty);

  const resending = useAction(async () => {
    await dispatch(requestPasswordReset(email));
    form.resetField('code');
    Toast.show({ type: 'success', text1: 'New code requested', text2: 'Use the newest email.' });
  });

  const submitForm = createSubmitHandler(form, async values => {
    await dispatch(confirmPasswordReset({ email, ...values }));
    Toast.show({ type: 'success', text1: 'Password changed' });
    // For a user who was signed out, the navigator has already replaced this screen.
    if (isSignedIn) {
      leaveScreen();
    }
  });

  return (
    <Screen
      title="Reset password"
      footer={<Button label="Save password" isLoading={isSubmitting} onPress={submitForm} />}
    >
      <FormIntro
        icon="mark-email-unread"
        title="Check your email"
        body={`If ${email} has an account, a code is on its way. It works for 15 minutes.`}
      />
      <FormTextField
        control={form.control}
        name="code"
        label="6-digit code"
        icon="dialpad"
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        kind="new"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <PromptLink
        prompt="No email?"
        label="Send a new code"
        isLoading={resending.isRunning}
        onPress={resending.runAction}
      />
      {discardPrompt}
    </Screen>
  );
}
