import { useState, type ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { deleteEndedAlerts } from '../../store/history/historyThunks';
import { useAppDispatch } from '../../store/hooks';
import { Button, ConfirmSheet } from '../common';

export function DeleteAllButton(): ReactElement {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAction(async () => {
    setIsConfirming(false);
    await dispatch(deleteEndedAlerts());
  });

  return (
    <>
      <Button
        label="Delete all"
        variant="link"
        isLoading={deletion.isRunning}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Delete your history?"
        body="Every alert that has ended is deleted, with its location and photo. This can’t be undone."
        confirmLabel="Delete history"
        confirmVariant="danger"
        onConfirm={deletion.run}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
