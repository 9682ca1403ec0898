import type { ReactElement } from 'react';
import { createSubmitHandler } from '../../hooks/createSubmitHandler';
import { useStoreDispatch } from '../../store/hooks';
import { updateUser } from '../../store/session/userThunks';
import { Button } from '../common';
import { ProfileFields } from '../forms/ProfileFields';
import { useProfileForm } from '../forms/useProfileForm';
import { StepLayout, type StepProgress } from './StepLayout';

interface ProfileStepProps {
  progress: StepProgress;
  onContinue: () => void;
}

/** Can be skipped, so that a lost connection doesn't keep the user from the SOS button. */
export function ProfileStep({ progress, onContinue }: ProfileStepProps): ReactElement {
  const dispatch = useStoreDispatch();
  const form = useProfileForm();
  const { isSubmitting } = form.formState;

  const submitForm = createSubmitHandler(form, async values => {
    await dispatch(updateUser(values));
    onContinue();
  });

  return (
    <StepLayout
      progress={progress}
      icon="person"
      title="What’s your name?"
      body="Every alert starts with it, so your contacts know who needs help."
      primaryButton={<Button label="Continue" isLoading={isSubmitting} onPress={submitForm} />}
      onSkip={isSubmitting ? undefined : onContinue}
    >
      <ProfileFields form={form} onSubmit={submitForm} />
    </StepLayout>
  );
}
