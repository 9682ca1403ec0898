import { useEffect, useState } from 'react';
import { usePermissionRequest } from '../../hooks/usePermissionRequest';
import type { AdapterState } from '../../services/bluetooth/BluetoothService';
import { useServices } from '../../services/ServicesContext';
import type { Tone } from '../../theme';
import { getBluetoothPermissionLabel } from '../../utils/triggers/bluetoothPermission';
import type { ButtonProps, IconName } from '../common';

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

function describeMissingPermission(
  label: string,
  onRequest: () => Promise<void>,
): BluetoothProblem {
  return {
    icon: 'bluetooth',
    tone: 'info',
    title: 'Let Holdfast find your button',
    body: `Allow ${label} when your phone asks. A button can’t send an SOS without it.`,
    action: { label: 'Continue', onPress: onRequest },
  };
}

function describeBlockedPermission(
  label: string,
  onOpenSettings: () => Promise<void>,
): BluetoothProblem {
  return {
    icon: 'bluetooth-disabled',
    tone: 'warning',
    title: 'Holdfast can’t use Bluetooth',
    body: `Allow ${label} for Holdfast in Settings. A button can’t send an SOS without it.`,
    action: { label: 'Open Settings', onPress: onOpenSettings },
  };
}

/** Never prompts by itself: it reads the adapter only once the permission is granted. */
export function useBluetoothStatus(): BluetoothStatus {
  const { bluetooth, device } = useServices();
  const { status: permission, requestAccess, openSettings } = usePermissionRequest('bluetooth');
  const [adapterState, setAdapterState] = useState<AdapterState>('unknown');
  const permissionLabel = getBluetoothPermissionLabel(device);

  useEffect(() => {
    if (permission === 'granted') {
      return bluetooth.onAdapterStateChange(setAdapterState);
    }
  }, [bluetooth, permission]);

  if (permission === 'requestable') {
    return { isReady: false, problem: describeMissingPermission(permissionLabel, requestAccess) };
  }
  if (permission === 'blocked' || adapterState === 'unauthorized') {
    return { isReady: false, problem: describeBlockedPermission(permissionLabel, openSettings) };
  }
  return { isReady: adapterState === 'on', problem: ADAPTER_PROBLEMS[adapterState] };
}
