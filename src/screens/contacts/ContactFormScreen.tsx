import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function ContactFormScreen(): ReactElement {
  return <Screen title="ContactForm" />;
}
