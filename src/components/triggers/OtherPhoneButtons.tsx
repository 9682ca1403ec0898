import type { ReactElement } from 'react';
import type { TriggerDevice } from '../../api/types';
import { useNow } from '../../hooks/useNow';
import { useStoreSelector } from '../../store/hooks';
import { selectOtherPhoneDevices } from '../../store/triggers/buttonSelectors';
import { formatDayAndTime } from '../../utils/time';
import { Footnote, IconButton, ListGroup, ListRow, SectionHeader } from '../common';
import { useButtonRemoval } from './useButtonRemoval';

function OtherPhoneButtonRow({ device }: { device: TriggerDevice }): ReactElement {
  const nowMs = useNow(60_000);
  const removal = useButtonRemoval({
    device,
    consequence: 'It will also stop working on the phone that it’s paired with.',
  });

  return (
    <>
      <ListRow
        icon="bluetooth"
        iconTone="neutral"
        title={device.name}
        subtitle={`Seen ${formatDayAndTime(device.lastSeen, nowMs)}`}
        accessory={
          <IconButton
            icon="delete-outline"
            label={`Remove ${device.name}`}
            variant="muted"
            isDisabled={removal.isRunning}
            onPress={removal.requestConfirmation}
          />
        }
      />
      {removal.confirmationSheet}
    </>
  );
}

export function OtherPhoneButtons(): ReactElement | null {
  const devices = useStoreSelector(selectOtherPhoneDevices);

  if (devices.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Not paired with this phone" />
      <ListGroup>
        {devices.map(device => (
          <OtherPhoneButtonRow key={device.id} device={device} />
        ))}
      </ListGroup>
      <Footnote text="A button paired on another phone, or before you reinstalled Holdfast, doesn’t work here until you pair it again." />
    </>
  );
}
