import type { ReactElement } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectEmergencyNumber } from '../../store/region/selectEmergencyNumber';
import { useTheme } from '../../theme';
import { Button } from '../common';
import { useTelephony } from './useTelephony';

export function EmergencyCallButton(): ReactElement {
  const { isDiscreet } = useTheme();
  const { callEmergencyNumber } = useTelephony();
  const emergencyNumber = useAppSelector(selectEmergencyNumber);

  return (
    <Button
      label={`Call ${emergencyNumber}`}
      icon={isDiscreet ? undefined : 'call'}
      variant={isDiscreet ? 'ghost' : 'dangerOutline'}
      onPress={callEmergencyNumber}
    />
  );
}
