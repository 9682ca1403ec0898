import type { ReactElement, ReactNode } from 'react';
import { Banner } from '../common';
import { useBluetoothStatus } from './useBluetoothStatus';

/** Says why no button can connect. With Bluetooth in order, it shows `fallback`. */
export function BluetoothNotice({ fallback }: { fallback?: ReactNode }): ReactElement {
  const { problem } = useBluetoothStatus();

  return problem ? <Banner {...problem} tone="warning" /> : <>{fallback}</>;
}
