import { useState, type ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { deleteAlert } from '../../store/history/historyThunks';
import { useAppDispatch } from '../../store/hooks';
import { ConfirmSheet, IconButton } from '../common';

export function DeleteAlertButton({ alertId }: { alertId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const closeScreen = useCloseScreen();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAction(async () => {
    setIsConfirming(false);
    await dispatch(deleteAlert(alertId));
    closeScreen();
  });

  return (
    <>
      <IconButton
        icon="delete-outline"
        label="Delete alert"
        variant="danger"
        isDisabled={deletion.isRunning}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Delete this alert?"
        body="Its location and photo are deleted too, and your contacts’ links stop working."
        confirmLabel="Delete"
        confirmVariant="danger"
        onConfirm={deletion.run}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
