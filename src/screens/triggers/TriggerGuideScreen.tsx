import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function TriggerGuideScreen(): ReactElement {
  return <Screen title="TriggerGuide" />;
}
