import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function TimerScreen(): ReactElement {
  return <Screen title="Timer" />;
}
