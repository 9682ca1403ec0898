import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function RemindersScreen(): ReactElement {
  return <Screen title="Reminders" />;
}
