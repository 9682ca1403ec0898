import type { ReactElement } from 'react';
import { usePermissionRequest } from '../../hooks/usePermissionRequest';
import { EmptyView } from '../common';

export function CameraPermissionRequest(): ReactElement {
  const { status, isRequesting, requestAccess, openSettings } = usePermissionRequest('camera');

  if (status === 'blocked') {
    return (
      <EmptyView
        tone="warning"
        icon="no-photography"
        title="Camera access is off"
        body="Allow it in your phone’s Settings to take a photo. Your SOS works without one."
        action={{ label: 'Open Settings', onPress: openSettings }}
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
