import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function BluetoothButtonScreen(): ReactElement {
  return <Screen title="BluetoothButton" />;
}
