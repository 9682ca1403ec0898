import type { ReactElement } from 'react';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { deleteEndedAlerts } from '../../store/history/historyThunks';
import { useStoreDispatch } from '../../store/hooks';
import { Button, IconButton } from '../common';

export function DeleteAllButton(): ReactElement {
  const dispatch = useStoreDispatch();
  const isNarrowWindow = useIsNarrowWindow();
  const { requestConfirmation, confirmationSheet, isRunning } = useConfirmation({
    title: 'Delete your history?',
    body: 'Every alert that has ended is deleted, with its location and photo. This can’t be undone.',
    confirmLabel: 'Delete history',
    confirmVariant: 'danger',
    onConfirm: () => dispatch(deleteEndedAlerts()),
  });

  return (
    <>
      {isNarrowWindow ? (
        <IconButton
          icon="delete-sweep"
          label="Delete all"
          variant="danger"
          isDisabled={isRunning}
          onPress={requestConfirmation}
        />
      ) : (
        <Button
          label="Delete all"
          variant="link"
          isLoading={isRunning}
          onPress={requestConfirmation}
        />
      )}
      {confirmationSheet}
    </>
  );
}
