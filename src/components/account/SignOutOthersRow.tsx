import type { ReactElement } from 'react';
import Toast from 'react-native-toast-message';
import { useConfirmation } from '../../hooks/useConfirmation';
import { signOutOtherDevices } from '../../store/account/accountThunks';
import { useStoreDispatch } from '../../store/hooks';
import { ListRow } from '../common';

export function SignOutOthersRow(): ReactElement {
  const dispatch = useStoreDispatch();
  const { requestConfirmation, confirmationSheet, isRunning } = useConfirmation({
    title: 'Sign out of other devices?',
    body: 'They can’t send an SOS until you sign in on them again. This phone stays signed in.',
    confirmLabel: 'Sign them out',
    onConfirm: async () => {
      await dispatch(signOutOtherDevices());
      Toast.show({ type: 'success', text1: 'Other devices are signed out' });
    },
  });

  return (
    <>
      <ListRow
        icon="devices"
        title="Sign out of other devices"
        subtitle={isRunning ? 'Signing them out…' : 'For a lost or shared phone'}
        isDisabled={isRunning}
        onPress={requestConfirmation}
      />
      {confirmationSheet}
    </>
  );
}
