import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function ResetPasswordScreen(): ReactElement {
  return <Screen title="ResetPassword" />;
}
