import type { ReactElement } from 'react';
import { useStoreSelector } from '../../store/hooks';
import { selectEmergencyNumber } from '../../store/region/selectEmergencyNumber';
import { useAppTheme } from '../../theme';
import { Button } from '../common';
import { useTelephony } from './useTelephony';

export function EmergencyCallButton(): ReactElement {
  const { isDiscreet } = useAppTheme();
  const { callEmergencyNumber } = useTelephony();
  const emergencyNumber = useStoreSelector(selectEmergencyNumber);

  return (
    <Button
      label={`Call ${emergencyNumber}`}
      icon={isDiscreet ? undefined : 'call'}
      variant={isDiscreet ? 'ghost' : 'dangerOutline'}
      onPress={callEmergencyNumber}
    />
  );
}
