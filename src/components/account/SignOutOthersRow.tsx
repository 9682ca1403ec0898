import { useState, type ReactElement } from 'react';
import Toast from 'react-native-toast-message';
import { useAction } from '../../hooks/useAction';
import { signOutOtherDevices } from '../../store/account/accountThunks';
import { useAppDispatch } from '../../store/hooks';
import { ConfirmSheet, ListRow } from '../common';

export function SignOutOthersRow(): ReactElement {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const signingOut = useAction(async () => {
    setIsConfirming(false);
    await dispatch(signOutOtherDevices());
    Toast.show({ type: 'success', text1: 'Other devices are signed out' });
  });

  return (
    <>
      <ListRow
        icon="devices"
        title="Sign out of other devices"
        subtitle={signingOut.isRunning ? 'Signing them out…' : 'For a lost or shared phone'}
        isDisabled={signingOut.isRunning}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Sign out of other devices?"
        body="They can’t send an SOS until you sign in on them again. This phone stays signed in."
        confirmLabel="Sign them out"
        onConfirm={signingOut.run}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
