import { DEFAULT_EMERGENCY_NUMBER } from '../../utils/region/emergencyNumbers';
import { selectUser } from '../session/sessionSlice';
import type { RootState } from '../types';

export function selectEmergencyNumber(state: RootState): string {
  return (
    state.region.localEmergencyNumber ??
    selectUser(state)?.emergencyNumber ??
    DEFAULT_EMERGENCY_NUMBER
  );
}
