import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function ChangePasswordScreen(): ReactElement {
  return <Screen title="ChangePassword" />;
}
