import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function SafetyPinScreen(): ReactElement {
  return <Screen title="SafetyPin" />;
}
