import type { ReactElement } from 'react';
import { showFormError } from '../../hooks/showError';
import { useIsTallWindow } from '../../hooks/useIsTallWindow';
import { useProfileForm } from '../../hooks/useProfileForm';
import { useAppDispatch } from '../../store/hooks';
import { updateUser } from '../../store/session/userThunks';
import { Button } from '../common';
import { OnboardingPage, type StepProgress } from './OnboardingPage';
import { ProfileFields } from './ProfileFields';

interface ProfileStepProps {
  progress: StepProgress;
  onContinue: () => void;
}

/** Can be skipped, so that a lost connection doesn't keep the user from the SOS button. */
export function ProfileStep({ progress, onContinue }: ProfileStepProps): ReactElement {
  const dispatch = useAppDispatch();
  const isTall = useIsTallWindow();
  const form = useProfileForm();
  const { isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(async values => {
    try {
      await dispatch(updateUser(values));
      onContinue();
    } catch (error) {
      showFormError(error, form);
    }
  });

  return (
    <OnboardingPage
      progress={progress}
      icon={isTall ? 'person' : undefined}
      title="What’s your name?"
      body="Every alert starts with it, so your contacts know who needs help."
      primaryButton={<Button label="Continue" isLoading={isSubmitting} onPress={submitForm} />}
      onSkip={isSubmitting ? undefined : onContinue}
    >
      <ProfileFields form={form} onSubmit={submitForm} />
    </OnboardingPage>
  );
}
