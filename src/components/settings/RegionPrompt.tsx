import { useState, type ReactElement } from 'react';
import { selectOpenAlerts } from '../../store/alerts/alertSelectors';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { selectRegionChange } from '../../store/region/regionSelectors';
import { regionConfirmed } from '../../store/region/regionSlice';
import { selectEmergencyNumber } from '../../store/region/selectEmergencyNumber';
import { describeRegionChange, type RegionChange } from '../../utils/region/regionChange';
import { Banner } from '../common';
import { EmergencyNumberSheet } from './EmergencyNumberSheet';

const TITLES_BY_CAUSE: Record<RegionChange['cause'], string> = {
  country: 'Your country has changed',
  timeZone: 'Your time zone has changed',
};

function RegionBanner({ change }: { change: RegionChange }): ReactElement {
  const dispatch = useStoreDispatch();
  const emergencyNumber = useStoreSelector(selectEmergencyNumber);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const suggestedNumber = change.suggestion?.emergencyNumber;

  return (
    <>
      <Banner
        icon="flight"
        title={TITLES_BY_CAUSE[change.cause]}
        body={
          suggestedNumber
            ? `Change your emergency number to ${suggestedNumber}?`
            : `Is ${emergencyNumber} still your emergency number?`
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <EmergencyNumberSheet
          title="Change your emergency number?"
          body={describeRegionChange(change)}
          defaultNumber={suggestedNumber ?? ''}
          secondaryAction={{
            label: `Keep ${emergencyNumber}`,
            onPress: () => dispatch(regionConfirmed()),
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

/** A banner, because a sheet that opened by itself would cover the SOS button. */
export function RegionPrompt(): ReactElement | null {
  const change = useStoreSelector(selectRegionChange);
  const hasOpenAlert = useStoreSelector(state => selectOpenAlerts(state).length > 0);

  return change && !hasOpenAlert ? <RegionBanner change={change} /> : null;
}
