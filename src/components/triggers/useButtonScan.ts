import { useEffect, useState } from 'react';
import type { DiscoveredDevice } from '../../services/bluetooth/BluetoothService';
import { useServices } from '../../services/ServicesContext';
import { useStoreSelector } from '../../store/hooks';
import { selectPairedButtons } from '../../store/triggers/buttonSelectors';
import { addDiscoveredDevice } from '../../utils/triggers/discoveredDevices';

const SCAN_DURATION_MS = 20_000;

interface ButtonScan {
  status: 'scanning' | 'finished' | 'failed';
  /** Excludes the buttons that are already paired on this phone. */
  devices: DiscoveredDevice[];
  restartScan: () => void;
}

/** Scans from the moment that it mounts. The adapter must be on. */
export function useButtonScan(): ButtonScan {
  const { bluetooth } = useServices();
  const pairedBleIds = useStoreSelector(selectPairedButtons).map(button => button.bleId);
  const [status, setStatus] = useState<ButtonScan['status']>('scanning');
  const [devices, setDevices] = useState<DiscoveredDevice[]>([]);

  useEffect(() => {
    if (status !== 'scanning') {
      return;
    }
    const timeout = setTimeout(() => setStatus('finished'), SCAN_DURATION_MS);
    const stopScan = bluetooth.scanForDevices(
      device => setDevices(listedDevices => addDiscoveredDevice(listedDevices, device)),
      () => setStatus('failed'),
    );
    return () => {
      clearTimeout(timeout);
      stopScan();
    };
  }, [bluetooth, status]);

  function restartScan(): void {
    setDevices([]);
    setStatus('scanning');
  }

  return {
    status,
    devices: devices.filter(device => !pairedBleIds.includes(device.bleId)),
    restartScan,
  };
}
