import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function PinSetupScreen(): ReactElement {
  return <Screen title="PinSetup" />;
}
