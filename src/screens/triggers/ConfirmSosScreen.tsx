import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function ConfirmSosScreen(): ReactElement {
  return <Screen title="ConfirmSos" />;
}
