import type { ReactElement } from 'react';
import { useConfirmation } from '../../hooks/useConfirmation';
import { deleteEndedAlerts } from '../../store/history/historyThunks';
import { useStoreDispatch } from '../../store/hooks';
import { Button } from '../common';

export function DeleteAllButton(): ReactElement {
  const dispatch = useStoreDispatch();
  const { requestConfirmation, confirmationSheet, isRunning } = useConfirmation({
    title: 'Delete your history?',
    body: 'Every alert that has ended is deleted, with its location and photo. This can’t be undone.',
    confirmLabel: 'Delete history',
    confirmVariant: 'danger',
    onConfirm: () => dispatch(deleteEndedAlerts()),
  });

  return (
    <>
      <Button
        label="Delete all"
        variant="link"
        isLoading={isRunning}
        onPress={requestConfirmation}
      />
      {confirmationSheet}
    </>
  );
}
