import { useState, type ReactElement } from 'react';
import { Button } from '../../components/common';
import { PairedStep } from '../../components/triggers/PairedStep';
import { PairingLayout } from '../../components/triggers/PairingLayout';
import { PressStep } from '../../components/triggers/PressStep';
import { ScanStep, SearchingMessage } from '../../components/triggers/ScanStep';
import { StatusMessage } from '../../components/triggers/StatusMessage';
import { useBluetoothStatus } from '../../components/triggers/useBluetoothStatus';
import type { DiscoveredDevice } from '../../services/bluetooth/BluetoothService';
import { useStoreSelector } from '../../store/hooks';
import { selectPairedButtons } from '../../store/triggers/buttonSelectors';

export function BluetoothPairingScreen(): ReactElement {
  const { isReady, problem } = useBluetoothStatus();
  const [device, setDevice] = useState<DiscoveredDevice | null>(null);
  const button = useStoreSelector(selectPairedButtons).find(({ bleId }) => bleId === device?.bleId);

  // This comes first, so that the screen never asks for a press of a button that is already armed.
  if (button) {
    return <PairedStep name={button.name} />;
  }
  if (problem) {
    const { action, ...message } = problem;
    return (
      <PairingLayout footer={action && <Button {...action} />}>
        <StatusMessage {...message} />
      </PairingLayout>
    );
  }
  if (!isReady) {
    return (
      <PairingLayout>
        <SearchingMessage />
      </PairingLayout>
    );
  }
  return device ? (
    <PressStep device={device} onChooseAnother={() => setDevice(null)} />
  ) : (
    <ScanStep onSelect={setDevice} />
  );
}
