import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function ContactsScreen(): ReactElement {
  return <Screen title="Contacts" />;
}
