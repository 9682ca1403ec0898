import { useEffect, useState } from 'react';
import { showError } from '../../hooks/showError';
import { useIsJustMounted } from '../../hooks/useIsJustMounted';
import type { DiscoveredDevice } from '../../services/bluetooth/BluetoothService';
import { useServices } from '../../services/ServicesContext';
import { useStoreDispatch } from '../../store/hooks';
import { pairButton } from '../../store/triggers/triggersThunks';
import { getDeviceName } from '../../utils/triggers/discoveredDevices';

/** After this long the user is told what to try. The attempt itself continues. */
const CONNECTION_TIMEOUT_MS = 15_000;

export type PairingStatus =
  'connecting' | 'connected' | 'disconnected' | 'unsupported' | 'saving' | 'saveFailed';

/** Connects to `device` and pairs it at its first press, which proves that presses arrive. */
export function useButtonPairing(device: DiscoveredDevice): PairingStatus {
  const dispatch = useStoreDispatch();
  const { bluetooth, haptics } = useServices();
  const [status, setStatus] = useState<PairingStatus>('connecting');
  const hasTimedOut = !useIsJustMounted(CONNECTION_TIMEOUT_MS);

  useEffect(() => {
    const { bleId } = device;
    let batteryPercent: number | null = null;
    let isSaving = false;

    async function saveButton(): Promise<void> {
      isSaving = true;
      setStatus('saving');
      haptics.playPattern('impact');
      try {
        await dispatch(pairButton({ bleId, name: getDeviceName(device), batteryPercent }));
        haptics.playPattern('success');
      } catch (error) {
        isSaving = false;
        setStatus('saveFailed');
        showError(error);
      }
    }

    return bluetooth.connectButton(bleId, event => {
      if (isSaving) {
        return;
      }
      if (event.type === 'press') {
        void saveButton();
      } else if (event.type === 'battery') {
        batteryPercent = event.percent;
      } else {
        setStatus(event.type);
      }
    });
  }, [bluetooth, device, dispatch, haptics]);

  return status === 'connecting' && hasTimedOut ? 'disconnected' : status;
}
