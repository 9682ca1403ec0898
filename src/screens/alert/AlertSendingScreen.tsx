import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function AlertSendingScreen(): ReactElement {
  return <Screen title="AlertSending" />;
}
