import type { ReactElement } from 'react';
import type { DiscoveredDevice } from '../../services/bluetooth/BluetoothService';
import { useServices } from '../../services/ServicesContext';
import { doesScanNeedLocation } from '../../utils/triggers/bluetoothPermission';
import { describeProximity, getDeviceName } from '../../utils/triggers/discoveredDevices';
import {
  Banner,
  Button,
  FadeInView,
  Footnote,
  ListGroup,
  ListRow,
  SectionHeader,
  Spinner,
} from '../common';
import { PairingLayout } from './PairingLayout';
import { PulsingIcon } from './PulsingIcon';
import { StatusMessage } from './StatusMessage';
import { useButtonScan } from './useButtonScan';

const WAKE_UP_HINT =
  'Keep it next to your phone. Most switch on when you hold them until they beep.';

interface ScanStepProps {
  onSelect: (device: DiscoveredDevice) => void;
}

interface DeviceListProps extends ScanStepProps {
  devices: DiscoveredDevice[];
  isScanning: boolean;
}

function DeviceList({ devices, isScanning, onSelect }: DeviceListProps): ReactElement {
  return (
    <>
      <Banner
        isAnnounced
        icon="bluetooth-searching"
        title="Choose your button"
        body={WAKE_UP_HINT}
      />
      <SectionHeader
        title="Devices near you"
        trailing={isScanning && <Spinner label="Searching" />}
      />
      <ListGroup>
        {devices.map(device => (
          <FadeInView key={device.bleId}>
            <ListRow
              icon="bluetooth"
              title={getDeviceName(device)}
              subtitle={describeProximity(device)}
              onPress={() => onSelect(device)}
            />
          </FadeInView>
        ))}
      </ListGroup>
    </>
  );
}

export function SearchingMessage(): ReactElement {
  return (
    <StatusMessage
      illustration={<PulsingIcon icon="bluetooth-searching" />}
      title="Looking for your button"
      body={WAKE_UP_HINT}
    />
  );
}

function NothingFoundMessage({ hasFailed }: { hasFailed: boolean }): ReactElement {
  const { device } = useServices();
  const advice = hasFailed
    ? 'Turn Bluetooth off and on, then search again.'
    : 'Check that yours is switched on, close by and not connected to another phone or app.';

  return (
    <StatusMessage
      icon="search-off"
      tone="warning"
      title={hasFailed ? 'The search didn’t work' : 'No buttons found'}
      body={doesScanNeedLocation(device) ? `${advice} Location must be on too.` : advice}
    />
  );
}

export function ScanStep({ onSelect }: ScanStepProps): ReactElement {
  const { status, devices, restartScan } = useButtonScan();
  const isScanning = status === 'scanning';
  const isEmpty = devices.length === 0;

  return (
    <PairingLayout
      footer={
        !isScanning && (
          <Button
            label="Search again"
            icon="refresh"
            variant={isEmpty ? 'primary' : 'secondary'}
            onPress={restartScan}
          />
        )
      }
    >
      {isEmpty && isScanning && <SearchingMessage />}
      {isEmpty && !isScanning && <NothingFoundMessage hasFailed={status === 'failed'} />}
      {!isEmpty && <DeviceList devices={devices} isScanning={isScanning} onSelect={onSelect} />}
      <Footnote
        icon="info-outline"
        text="Most key finders sold as “iTag” work. Camera remotes, AirTags, Tiles and Flic buttons don’t."
      />
    </PairingLayout>
  );
}
