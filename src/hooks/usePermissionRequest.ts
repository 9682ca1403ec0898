import { useState } from 'react';
import { useAction } from './useAction';
import type { PermissionName, PermissionStatus } from '../services/permissions/PermissionsService';
import { useServices } from '../services/ServicesContext';
import { selectPermissions } from '../store/device/deviceSlice';
import { requestPermission } from '../store/device/permissionThunks';
import { useStoreDispatch, useStoreSelector } from '../store/hooks';

interface PermissionRequest {
  /** Undefined until the first check. */
  status: PermissionStatus | undefined;
  /** The latest request from this component ended without the permission. */
  wasRefused: boolean;
  isRequesting: boolean;
  requestAccess: () => Promise<void>;
  openSettings: () => Promise<void>;
}

export function usePermissionRequest(
  name: PermissionName,
  onGranted?: () => void,
): PermissionRequest {
  const dispatch = useStoreDispatch();
  const { permissions } = useServices();
  const checkedStatus = useStoreSelector(selectPermissions)[name];
  const [requestResult, setRequestResult] = useState<PermissionStatus | null>(null);
  const request = useAction(async () => {
    const result = await dispatch(requestPermission(name));
    setRequestResult(result);
    if (result === 'granted') {
      onGranted?.();
    }
  });
  // Android reports `blocked` only as the result of a request. A later check says `requestable`.
  const isStillBlocked = checkedStatus === 'requestable' && requestResult === 'blocked';

  return {
    status: isStillBlocked ? 'blocked' : checkedStatus,
    wasRefused: requestResult !== null && requestResult !== 'granted',
    isRequesting: request.isRunning,
    requestAccess: request.runAction,
    openSettings: () => permissions.openSettings(name),
  };
}
