import type { ReactElement } from 'react';
import { Button, type ButtonVariant } from '../common';
import { useTelephony } from './useTelephony';

export function AllClearTextButton({ variant }: { variant: ButtonVariant }): ReactElement {
  const { composeAllClear } = useTelephony();

  return (
    <Button label="Text them you’re safe" icon="sms" variant={variant} onPress={composeAllClear} />
  );
}
