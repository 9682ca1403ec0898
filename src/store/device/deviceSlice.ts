import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type {
  PermissionName,
  PermissionStatus,
} from '../../services/permissions/PermissionsService';

interface DeviceState {
  isForeground: boolean;
  /** What the system reports. It can be wrong, so it never prevents a request. */
  isConnected: boolean;
  /** A permission is absent until its first check. */
  permissions: Partial<Record<PermissionName, PermissionStatus>>;
}

const initialState: DeviceState = { isForeground: false, isConnected: true, permissions: {} };

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    foregroundChanged: (state, action: PayloadAction<boolean>) => {
      state.isForeground = action.payload;
    },
    connectionChanged: (state, action: PayloadAction<boolean>) => {
      state.isConnected = action.payload;
    },
    permissionChecked: (
      state,
      action: PayloadAction<{ name: PermissionName; status: PermissionStatus }>,
    ) => {
      state.permissions[action.payload.name] = action.payload.status;
    },
  },
  selectors: {
    selectIsForeground: state => state.isForeground,
    selectIsConnected: state => state.isConnected,
    selectPermissions: state => state.permissions,
  },
});

export const { foregroundChanged, connectionChanged, permissionChecked } = deviceSlice.actions;
export const { selectIsForeground, selectIsConnected, selectPermissions } = deviceSlice.selectors;
