import { useEffect, useState } from 'react';
import type { AdapterState } from '../../services/bluetooth/BluetoothService';
import type { DeviceService } from '../../services/device/DeviceService';
import { useServices } from '../../services/ServicesContext';
import { selectPermissions } from '../../store/device/deviceSlice';
import { requestPermission } from '../../store/device/permissionThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { Tone } from '../../theme';
import type { ButtonProps, IconName } from '../common';

const MIN_NEARBY_DEVICES_ANDROID_VERSION = 12;

interface BluetoothProblem {
  icon: IconName;
  tone: Tone;
  title: string;
  body: string;
  action?: ButtonProps;
}

/** Neither is set until the permission and the adapter's state are known. */
interface BluetoothStatus {
  isReady: boolean;
  problem?: BluetoothProblem;
}

const ADAPTER_PROBLEMS: Partial<Record<AdapterState, BluetoothProblem>> = {
  off: {
    icon: 'bluetooth-disabled',
    tone: 'warning',
    title: 'Bluetooth is off',
    body: 'A button can’t reach this phone until you turn Bluetooth on in Settings.',
  },
  unsupported: {
    icon: 'bluetooth-disabled',
    tone: 'neutral',
    title: 'This phone can’t use a button',
    body: 'It doesn’t have Bluetooth Low Energy. The other triggers still work.',
  },
};

/** Before Android 12, a Bluetooth scan needs the location permission and Location switched on. */
export function doesScanNeedLocation({ platform, osMajorVersion }: DeviceService): boolean {
  return platform === 'android' && osMajorVersion < MIN_NEARBY_DEVICES_ANDROID_VERSION;
}

/** Returns the permission's name in the system's prompt and settings. */
function getPermissionLabel(device: DeviceService): string {
  if (device.platform === 'ios') {
    return 'Bluetooth';
  }
  return doesScanNeedLocation(device) ? 'Location' : 'Nearby devices';
}

function usePermissionProblem(isRequestable: boolean): BluetoothProblem {
  const dispatch = useAppDispatch();
  const { device, permissions } = useServices();
  // Android reports `blocked` only as a request's result, and the next check overwrites it.
  const [wasBlocked, setWasBlocked] = useState(false);
  const label = getPermissionLabel(device);

  async function requestAccess(): Promise<void> {
    setWasBlocked((await dispatch(requestPermission('bluetooth'))) === 'blocked');
  }

  if (isRequestable && !wasBlocked) {
    return {
      icon: 'bluetooth',
      tone: 'info',
      title: 'Let Holdfast find your button',
      body: `Allow ${label} when your phone asks. A button can’t send an SOS without it.`,
      action: {
        label: 'Continue',
        onPress: () => {
          void requestAccess();
        },
      },
    };
  }
  return {
    icon: 'bluetooth-disabled',
    tone: 'warning',
    title: 'Holdfast can’t use Bluetooth',
    body: `Allow ${label} for Holdfast in Settings. A button can’t send an SOS without it.`,
    action: {
      label: 'Open Settings',
      onPress: () => {
        void permissions.openSettings('bluetooth');
      },
    },
  };
}

/** Never prompts by itself: it reads the adapter only once the permission is granted. */
export function useBluetoothStatus(): BluetoothStatus {
  const { bluetooth } = useServices();
  const permission = useAppSelector(selectPermissions).bluetooth;
  const permissionProblem = usePermissionProblem(permission === 'requestable');
  const [adapterState, setAdapterState] = useState<AdapterState>('unknown');

  useEffect(() => {
    if (permission === 'granted') {
      return bluetooth.onAdapterStateChange(setAdapterState);
    }
  }, [bluetooth, permission]);

  if (permission === 'requestable' || permission === 'blocked' || adapterState === 'unauthorized') {
    return { isReady: false, problem: permissionProblem };
  }
  return { isReady: adapterState === 'on', problem: ADAPTER_PROBLEMS[adapterState] };
}
