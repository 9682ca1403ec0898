import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function DeleteAccountScreen(): ReactElement {
  return <Screen title="DeleteAccount" />;
}
