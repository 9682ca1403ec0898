import { useState, type ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import type { PermissionStatus } from '../../services/permissions/PermissionsService';
import { useServices } from '../../services/ServicesContext';
import { selectPermissions } from '../../store/device/deviceSlice';
import { requestPermission } from '../../store/device/permissionThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Banner, Button } from '../common';
import { OnboardingPage, type StepProgress } from './OnboardingPage';
import { PERMISSION_CONTENT, type OnboardingPermission } from './permissionContent';

interface PermissionStepProps {
  name: OnboardingPermission;
  progress: StepProgress;
  onContinue: () => void;
  onSkip: () => void;
}

export function PermissionStep({
  name,
  progress,
  onContinue,
  onSkip,
}: PermissionStepProps): ReactElement {
  const dispatch = useAppDispatch();
  const { permissions } = useServices();
  const status = useAppSelector(selectPermissions)[name];
  // Android reports `blocked` only in answer to a request, so the store's next check loses it.
  const [promptResult, setPromptResult] = useState<PermissionStatus | null>(null);
  const content = PERMISSION_CONTENT[name];
  const isGranted = status === 'granted';
  const isBlocked = status === 'blocked' || promptResult === 'blocked';
  const isDenied = !isGranted && (isBlocked || promptResult !== null);

  const request = useAction(async () => {
    const result = await dispatch(requestPermission(name));
    if (result === 'granted') {
      onContinue();
    } else {
      setPromptResult(result);
    }
  });

  function renderPrimaryButton(): ReactElement {
    if (isGranted) {
      return <Button label="Continue" onPress={onContinue} />;
    }
    if (isBlocked) {
      return <Button label="Open Settings" onPress={() => permissions.openSettings(name)} />;
    }
    return (
      <Button label={content.requestLabel} isLoading={request.isRunning} onPress={request.run} />
    );
  }

  return (
    <OnboardingPage
      progress={progress}
      icon={content.icon}
      title={content.title}
      body={content.body}
      primaryButton={renderPrimaryButton()}
      onSkip={isGranted || request.isRunning ? undefined : onSkip}
    >
      {isGranted && <Banner tone="success" title={content.grantedTitle} />}
      {isDenied && (
        <Banner tone="warning" title={content.deniedTitle} body={content.deniedBody} isAnnounced />
      )}
      {name === 'backgroundLocation' && (
        <Banner
          tone="warning"
          icon="battery-alert"
          title="This can drain your battery"
          body="It stops when the alert or timer ends."
        />
      )}
    </OnboardingPage>
  );
}
