import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatus,
} from '../../services/permissions/PermissionsService';
import type { AppThunk } from '../types';
import { permissionChecked } from './deviceSlice';

export function refreshPermissions(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await Promise.all(
      PERMISSION_NAMES.map(async name => {
        const status = await services.permissions.checkPermission(name);
        dispatch(permissionChecked({ name, status }));
      }),
    );
  };
}

/** Shows the system's prompt, if the system still offers one. */
export function requestPermission(name: PermissionName): AppThunk<Promise<PermissionStatus>> {
  return async (dispatch, _getState, { services }) => {
    const status = await services.permissions.requestPermission(name);
    dispatch(permissionChecked({ name, status }));
    return status;
  };
}

/** Shows the system's prompt, or opens Settings when only Settings can grant the permission. */
export function enablePermission(name: PermissionName): AppThunk {
  return async (dispatch, _getState, { services }) => {
    if ((await dispatch(requestPermission(name))) === 'blocked') {
      await services.permissions.openSettings(name);
    }
  };
}
