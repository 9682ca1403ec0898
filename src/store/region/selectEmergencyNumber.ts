import { DEFAULT_EMERGENCY_NUMBER } from '../../utils/region/emergencyNumbers';
import { selectUser } from '../session/sessionSlice';
import type { StoreState } from '../types';

export function selectEmergencyNumber(state: StoreState): string {
  return (
    state.region.localEmergencyNumber ??
    selectUser(state)?.emergencyNumber ??
    DEFAULT_EMERGENCY_NUMBER
  );
}
