import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useNow } from '../../hooks/useNow';
import { useStoreSelector } from '../../store/hooks';
import type { PairedButton } from '../../store/triggers/PairedButton';
import { selectConnectedButtons, selectPairedButtons } from '../../store/triggers/buttonSelectors';
import { describeButton, getButtonStatus } from '../../utils/triggers/buttonStatus';
import { Chip, ListRow } from '../common';
import { BluetoothNotice } from './BluetoothNotice';
import { TriggerCard } from './TriggerCard';

function ButtonRow({ button }: { button: PairedButton }): ReactElement {
  const navigation = useNavigation();
  const nowMs = useNow(30_000);

  return (
    <ListRow
      icon="bluetooth"
      title={button.name}
      titleBadge={<Chip {...getButtonStatus(button)} />}
      subtitle={describeButton(button, nowMs)}
      onPress={() => navigation.navigate('BluetoothButton', { deviceId: button.id })}
    />
  );
}

export function BluetoothCard({ onTest }: { onTest: () => void }): ReactElement {
  const navigation = useNavigation();
  const buttons = useStoreSelector(selectPairedButtons);
  const connectedButtons = useStoreSelector(selectConnectedButtons);
  const openPairing = (): void => navigation.navigate('BluetoothPairing');

  if (buttons.length === 0) {
    return (
      <TriggerCard action={{ label: 'Pair a button', icon: 'add', onPress: openPairing }}>
        <ListRow
          icon="bluetooth"
          title="Bluetooth button"
          titleBadge={<Chip label="Not paired" icon="link-off" />}
          subtitle="One press on a keyring button sends an SOS. Works while locked."
        />
      </TriggerCard>
    );
  }
  return (
    <TriggerCard
      notice={<BluetoothNotice />}
      testAction={{
        'aria-label': 'Test the Bluetooth button',
        isDisabled: connectedButtons.length === 0,
        onPress: onTest,
      }}
      action={{ label: 'Pair another', icon: 'add', onPress: openPairing }}
    >
      {buttons.map(button => (
        <ButtonRow key={button.id} button={button} />
      ))}
    </TriggerCard>
  );
}
