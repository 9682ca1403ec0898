import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function PinResetScreen(): ReactElement {
  return <Screen title="PinReset" />;
}
