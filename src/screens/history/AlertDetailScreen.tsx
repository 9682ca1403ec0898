import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function AlertDetailScreen(): ReactElement {
  return <Screen title="AlertDetail" />;
}
