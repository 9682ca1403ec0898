import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function AlertSettingsScreen(): ReactElement {
  return <Screen title="AlertSettings" />;
}
