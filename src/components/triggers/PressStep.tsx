import type { ReactElement } from 'react';
import type { DiscoveredDevice } from '../../services/bluetooth/BluetoothService';
import { getDeviceName } from '../../utils/triggers/discoveredDevices';
import { Button, type IconName } from '../common';
import { PairingLayout } from './PairingLayout';
import { PulsingIcon } from './PulsingIcon';
import { StatusMessage } from './StatusMessage';
import { useButtonPairing, type PairingStatus } from './useButtonPairing';

interface PairingMessage {
  icon: IconName;
  title: string;
  body: string;
  isProblem?: boolean;
}

function getPairingMessage(status: PairingStatus, name: string): PairingMessage {
  const messages: Record<PairingStatus, PairingMessage> = {
    connecting: {
      icon: 'bluetooth-searching',
      title: 'Connecting',
      body: `Keep ${name} next to your phone.`,
    },
    connected: {
      icon: 'settings-remote',
      title: `Press ${name} once`,
      body: 'This won’t send an SOS. It checks that Holdfast can hear your button.',
    },
    saving: {
      icon: 'bluetooth-connected',
      title: 'Got it',
      body: 'Pairing now. Don’t press again.',
    },
    disconnected: {
      icon: 'link-off',
      title: 'Can’t connect yet',
      body: `Bring ${name} closer, and check that it’s on and not connected to another phone. We’ll keep trying.`,
      isProblem: true,
    },
    unsupported: {
      icon: 'block',
      title: 'This device won’t work',
      body: 'Holdfast can’t hear its presses, as with all camera remotes and keyboards. Try a key finder sold as “iTag”.',
      isProblem: true,
    },
    saveFailed: {
      icon: 'sync-problem',
      title: 'Not paired yet',
      body: `Check your connection, then press ${name} again. It won’t send an SOS.`,
      isProblem: true,
    },
  };
  return messages[status];
}

interface PressStepProps {
  device: DiscoveredDevice;
  onChooseAnother: () => void;
}

export function PressStep({ device, onChooseAnother }: PressStepProps): ReactElement {
  const status = useButtonPairing(device);
  const { icon, title, body, isProblem } = getPairingMessage(status, getDeviceName(device));

  return (
    <PairingLayout
      footer={
        <Button
          label="Choose another"
          variant={status === 'unsupported' ? 'primary' : 'secondary'}
          isDisabled={status === 'saving'}
          onPress={onChooseAnother}
        />
      }
    >
      {isProblem ? (
        <StatusMessage icon={icon} tone="warning" title={title} body={body} />
      ) : (
        <StatusMessage illustration={<PulsingIcon icon={icon} />} title={title} body={body} />
      )}
    </PairingLayout>
  );
}
