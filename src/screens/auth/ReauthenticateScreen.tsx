import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function ReauthenticateScreen(): ReactElement {
  return <Screen title="Reauthenticate" />;
}
