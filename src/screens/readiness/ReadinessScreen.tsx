import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function ReadinessScreen(): ReactElement {
  return <Screen title="Readiness" />;
}
