import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function SignUpScreen(): ReactElement {
  return <Screen title="SignUp" />;
}
