import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function PhotoScreen(): ReactElement {
  return <Screen title="Photo" />;
}
