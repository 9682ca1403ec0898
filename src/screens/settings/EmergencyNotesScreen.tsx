import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function EmergencyNotesScreen(): ReactElement {
  return <Screen title="EmergencyNotes" />;
}
