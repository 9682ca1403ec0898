import type { ReactElement } from 'react';
import { usePermissionRequest } from '../../hooks/usePermissionRequest';
import { EmptyView, PermissionNotice } from '../common';

export function CameraPermissionRequest(): ReactElement {
  const { status, isRequesting, requestAccess, openSettings } = usePermissionRequest('camera');

  if (status === 'blocked') {
    return (
      <PermissionNotice
        variant="screen"
        icon="no-photography"
        title="Camera access is off"
        body="Allow it in your phone’s Settings to take a photo. Your SOS works without one."
        onOpenSettings={openSettings}
      />
    );
  }
  return (
    <EmptyView
      icon="photo-camera"
      title="Add a photo to your next SOS"
      body="A number plate, a door or what you’re wearing can help your contacts find you."
      action={{ label: 'Allow camera', isLoading: isRequesting, onPress: requestAccess }}
    />
  );
}
