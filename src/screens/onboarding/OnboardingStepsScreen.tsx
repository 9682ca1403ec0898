import { useState, type ReactElement } from 'react';
import type { OnboardingPermission } from '../../components/onboarding/permissionContent';
import { PermissionStep } from '../../components/onboarding/PermissionStep';
import { ProfileStep } from '../../components/onboarding/ProfileStep';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useStoreDispatch } from '../../store/hooks';
import { completeOnboarding } from '../../store/session/authThunks';

type StepName = 'profile' | OnboardingPermission;

const ALL_STEPS: StepName[] = ['profile', 'location', 'backgroundLocation', 'notifications'];

export function OnboardingStepsScreen(): ReactElement {
  const dispatch = useStoreDispatch();
  const [steps, setSteps] = useState(ALL_STEPS);
  const [stepIndex, setStepIndex] = useState(0);
  const step = steps[stepIndex] ?? 'profile';
  const progress = { stepIndex, stepCount: steps.length };
  useAndroidBackButton(stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : null);

  function advanceStep(): void {
    if (stepIndex === steps.length - 1) {
      dispatch(completeOnboarding());
    } else {
      setStepIndex(stepIndex + 1);
    }
  }

  function finishPermissionStep({ isGranted }: { isGranted: boolean }): void {
    // The system grants background location only on top of foreground location.
    if (step === 'location') {
      setSteps(ALL_STEPS.filter(name => isGranted || name !== 'backgroundLocation'));
    }
    advanceStep();
  }

  return step === 'profile' ? (
    <ProfileStep progress={progress} onContinue={advanceStep} />
  ) : (
    <PermissionStep
      key={step}
      name={step}
      progress={progress}
      onContinue={() => finishPermissionStep({ isGranted: true })}
      onSkip={() => finishPermissionStep({ isGranted: false })}
    />
  );
}
