import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function CheckInScreen(): ReactElement {
  return <Screen title="CheckIn" />;
}
