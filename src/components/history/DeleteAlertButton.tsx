import type { ReactElement } from 'react';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useConfirmation } from '../../hooks/useConfirmation';
import { deleteAlert } from '../../store/history/historyThunks';
import { useStoreDispatch } from '../../store/hooks';
import { IconButton } from '../common';

export function DeleteAlertButton({ alertId }: { alertId: string }): ReactElement {
  const dispatch = useStoreDispatch();
  const closeScreen = useCloseScreen();
  const { requestConfirmation, confirmationSheet, isRunning } = useConfirmation({
    title: 'Delete this alert?',
    body: 'Its location and photo are deleted too, and your contacts’ links stop working.',
    confirmLabel: 'Delete',
    confirmVariant: 'danger',
    onConfirm: async () => {
      await dispatch(deleteAlert(alertId));
      closeScreen();
    },
  });

  return (
    <>
      <IconButton
        icon="delete-outline"
        label="Delete alert"
        variant="danger"
        isDisabled={isRunning}
        onPress={requestConfirmation}
      />
      {confirmationSheet}
    </>
  );
}
