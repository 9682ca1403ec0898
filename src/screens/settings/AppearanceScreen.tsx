import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function AppearanceScreen(): ReactElement {
  return <Screen title="Appearance" />;
}
