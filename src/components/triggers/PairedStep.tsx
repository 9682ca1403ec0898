import type { ReactElement } from 'react';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useIsTallWindow } from '../../hooks/useIsTallWindow';
import { Button, HaloIcon } from '../common';
import { BackgroundNotices } from './BackgroundNotices';
import { PairingLayout } from './PairingLayout';
import { SendBlockerBanner } from './SendBlockerBanner';
import { StatusMessage } from './StatusMessage';
import { useTriggerTest } from './useTriggerTest';

export function PairedStep({ name }: { name: string }): ReactElement {
  const closeScreen = useCloseScreen();
  const iconSize = useIsTallWindow() ? 96 : 64;
  const { startTest, testSheet } = useTriggerTest();

  return (
    <PairingLayout
      footer={
        <>
          <Button label="Done" onPress={closeScreen} />
          <Button
            label="Test without sending"
            variant="secondary"
            onPress={() => startTest('bluetooth')}
          />
        </>
      }
    >
      <StatusMessage
        illustration={<HaloIcon icon="check" tone="success" size={iconSize} />}
        title={`${name} is paired`}
        body="From now on, one press sends an SOS, even while your phone is locked."
      />
      <SendBlockerBanner />
      <BackgroundNotices />
      {testSheet}
    </PairingLayout>
  );
}
