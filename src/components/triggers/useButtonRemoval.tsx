import Toast from 'react-native-toast-message';
import type { TriggerDevice } from '../../api/types';
import { useConfirmation, type Confirmation } from '../../hooks/useConfirmation';
import { useStoreDispatch } from '../../store/hooks';
import { removeButton } from '../../store/triggers/triggersThunks';

interface RemovalOptions {
  device: Pick<TriggerDevice, 'id' | 'name'>;
  /** The confirmation's body. */
  consequence: string;
  onRemoved?: () => void;
}

export function useButtonRemoval({ device, consequence, onRemoved }: RemovalOptions): Confirmation {
  const dispatch = useStoreDispatch();

  return useConfirmation({
    title: `Remove ${device.name}?`,
    body: consequence,
    confirmLabel: 'Remove',
    confirmVariant: 'danger',
    onConfirm: async () => {
      await dispatch(removeButton(device.id));
      Toast.show({ type: 'success', text1: 'Button removed' });
      onRemoved?.();
    },
  });
}
