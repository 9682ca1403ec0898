import type { ReactElement } from 'react';
import { usePermissionRequest } from '../../hooks/usePermissionRequest';
import { Banner, Button } from '../common';
import { StepLayout, type StepProgress } from './StepLayout';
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
  const { status, wasRefused, isRequesting, requestAccess, openSettings } = usePermissionRequest(
    name,
    onContinue,
  );
  const content = PERMISSION_CONTENT[name];

  function renderPrimaryButton(): ReactElement {
    if (status === 'granted') {
      return <Button label="Continue" onPress={onContinue} />;
    }
    if (status === 'blocked') {
      return <Button label="Open Settings" onPress={openSettings} />;
    }
    return <Button label={content.requestLabel} isLoading={isRequesting} onPress={requestAccess} />;
  }

  function renderBanner(): ReactElement | undefined {
    if (status === 'granted') {
      return <Banner tone="success" title={content.grantedTitle} body={content.warning?.title} />;
    }
    if (status === 'blocked' || wasRefused) {
      return (
        <Banner tone="warning" title={content.deniedTitle} body={content.deniedBody} isAnnounced />
      );
    }
    return content.warning && <Banner tone="warning" {...content.warning} />;
  }

  return (
    <StepLayout
      progress={progress}
      icon={content.icon}
      title={content.title}
      body={content.body}
      primaryButton={renderPrimaryButton()}
      onSkip={status === 'granted' || isRequesting ? undefined : onSkip}
    >
      {renderBanner()}
    </StepLayout>
  );
}
