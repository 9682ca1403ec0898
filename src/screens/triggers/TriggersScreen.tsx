import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function TriggersScreen(): ReactElement {
  return <Screen title="Triggers" />;
}
