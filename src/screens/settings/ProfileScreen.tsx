import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function ProfileScreen(): ReactElement {
  return <Screen title="Profile" />;
}
