import type { ReactElement } from 'react';
import type { AlertSettings } from '../../api/types';
import { showError } from '../../hooks/showError';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { selectIsDiscreetModeOn } from '../../store/preferences/preferencesSlice';
import { updatePreferences } from '../../store/settings/settingsThunks';
import { formatShortDuration } from '../../utils/time';
import { Footnote, ListGroup, SectionHeader, Stepper, SwitchRow } from '../common';
import { EmergencyNumberRow } from './EmergencyNumberRow';
import { SendModeControl } from './SendModeControl';
import { useSaveSettings } from './useSaveSettings';

const WAIT_OPTIONS_SEC = [60, 120, 180, 240, 300, 420, 600];
const UPDATE_INTERVAL_OPTIONS_MIN = [1, 2, 5, 10, 15, 30, 60];

interface SectionProps {
  settings: AlertSettings;
}

export function SendModeSection({ settings }: SectionProps): ReactElement {
  const saveSettings = useSaveSettings();

  return (
    <>
      <SectionHeader title="How contacts are alerted" />
      <SendModeControl />
      {settings.mode === 'sequential' && (
        <ListGroup>
          <Stepper
            label="Wait per contact"
            value={settings.sequentialWaitSec}
            options={WAIT_OPTIONS_SEC}
            formatValue={formatShortDuration}
            onChange={sequentialWaitSec => saveSettings({ sequentialWaitSec })}
          />
        </ListGroup>
      )}
    </>
  );
}

export function EmergencyCallSection({ settings }: SectionProps): ReactElement {
  const saveSettings = useSaveSettings();

  return (
    <>
      <SectionHeader title="Emergency services" />
      <ListGroup>
        <SwitchRow
          icon="call"
          title="Emergency autodial"
          subtitle="Gets the call ready when an SOS goes out. You press Call."
          value={settings.autodial}
          onValueChange={autodial => saveSettings({ autodial })}
        />
        <EmergencyNumberRow />
      </ListGroup>
    </>
  );
}

export function SharingSection({ settings }: SectionProps): ReactElement {
  const saveSettings = useSaveSettings();

  return (
    <>
      <SectionHeader title="What you share" />
      <ListGroup>
        <SwitchRow
          icon="photo-camera"
          title="Include photo"
          subtitle="Sends the photo you’ve saved with your next SOS."
          value={settings.includePhoto}
          onValueChange={includePhoto => saveSettings({ includePhoto })}
        />
        <SwitchRow
          icon="share-location"
          title="Live location"
          subtitle="Keeps contacts updated until the alert ends, for up to 2 hours."
          value={settings.liveUpdates}
          onValueChange={liveUpdates => saveSettings({ liveUpdates })}
        />
        {settings.liveUpdates && (
          <Stepper
            label="Update interval"
            subtitle="Between emails"
            value={settings.updateIntervalMin}
            options={UPDATE_INTERVAL_OPTIONS_MIN}
            formatValue={intervalMin => formatShortDuration(intervalMin * 60)}
            onChange={updateIntervalMin => saveSettings({ updateIntervalMin })}
          />
        )}
      </ListGroup>
      <Footnote
        icon="battery-alert"
        text="Live location can drain your battery quickly during an alert."
      />
    </>
  );
}

export function DiscreetModeSection(): ReactElement {
  const dispatch = useStoreDispatch();
  const isOn = useStoreSelector(selectIsDiscreetModeOn);

  return (
    <>
      <SectionHeader title="On this phone" />
      <ListGroup>
        <SwitchRow
          icon="visibility-off"
          title="Discreet mode"
          subtitle="Keeps the screen dark and quiet during an alert."
          value={isOn}
          onValueChange={isDiscreetModeOn =>
            dispatch(updatePreferences({ isDiscreetModeOn })).catch(showError)
          }
        />
      </ListGroup>
    </>
  );
}
