import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function BluetoothPairingScreen(): ReactElement {
  return <Screen title="BluetoothPairing" />;
}
