import type { ReactElement, ReactNode } from 'react';
import { Screen } from '../common';

interface PairingLayoutProps {
  footer?: ReactNode;
  children: ReactNode;
}

export function PairingLayout({ footer, children }: PairingLayoutProps): ReactElement {
  return (
    <Screen title="Pair a button" footer={footer}>
      {children}
    </Screen>
  );
}
