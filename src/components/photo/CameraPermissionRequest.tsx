import { useState, type ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../services/ServicesContext';
import { selectPermissions } from '../../store/device/deviceSlice';
import { requestPermission } from '../../store/device/permissionThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { EmptyState, PermissionNotice } from '../common';

export function CameraPermissionRequest(): ReactElement {
  const dispatch = useAppDispatch();
  const { permissions } = useServices();
  const status = useAppSelector(selectPermissions).camera;
  // Android reports `blocked` only for a request, and the next check overwrites it in the store.
  const [wasRequestBlocked, setWasRequestBlocked] = useState(false);
  const requesting = useAction(async () => {
    setWasRequestBlocked((await dispatch(requestPermission('camera'))) === 'blocked');
  });

  if (status === 'blocked' || wasRequestBlocked) {
    return (
      <PermissionNotice
        variant="screen"
        icon="no-photography"
        title="Camera access is off"
        body="Allow it in your phone’s Settings to take a photo. Your SOS works without one."
        onOpenSettings={() => permissions.openSettings('camera')}
      />
    );
  }
  return (
    <EmptyState
      icon="photo-camera"
      title="Add a photo to your next SOS"
      body="A number plate, a door or what you’re wearing can help your contacts find you."
      action={{
        label: 'Allow camera',
        isLoading: requesting.isRunning,
        onPress: () => {
          void requesting.run();
        },
      }}
    />
  );
}
