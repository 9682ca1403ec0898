import { useState, type ReactElement } from 'react';
import Toast from 'react-native-toast-message';
import type { TriggerDevice } from '../../api/types';
import { useAction } from '../../hooks/useAction';
import { useAppDispatch } from '../../store/hooks';
import { removeButton } from '../../store/triggers/triggersThunks';
import { ConfirmSheet } from '../common';

interface RemovalOptions {
  device: Pick<TriggerDevice, 'id' | 'name'>;
  /** The confirmation's body. */
  consequence: string;
  onRemoved?: () => void;
}

interface ButtonRemoval {
  requestRemoval: () => void;
  isRemoving: boolean;
  removalPrompt: ReactElement;
}

export function useButtonRemoval({
  device,
  consequence,
  onRemoved,
}: RemovalOptions): ButtonRemoval {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useAction(async () => {
    // The sheet would cover the PIN prompt.
    setIsConfirming(false);
    await dispatch(removeButton(device.id));
    Toast.show({ type: 'success', text1: 'Button removed' });
    onRemoved?.();
  });

  return {
    requestRemoval: () => setIsConfirming(true),
    isRemoving: removal.isRunning,
    removalPrompt: (
      <ConfirmSheet
        isVisible={isConfirming}
        title={`Remove ${device.name}?`}
        body={consequence}
        confirmLabel="Remove"
        confirmVariant="danger"
        onConfirm={removal.run}
        onCancel={() => setIsConfirming(false)}
      />
    ),
  };
}
