import type { LocationInput } from '../../api/types';
import { createLocationInput } from '../../utils/location';
import type { StoreState } from '../types';
import { selectBatteryPercent, selectLastFix } from './locationFixSlice';

/** Returns the last fix and the battery level as a request reports them at `nowMs`. */
export function selectLocationInput(state: StoreState, nowMs: number): LocationInput | null {
  const fix = selectLastFix(state);
  return fix && { ...createLocationInput(fix, nowMs), batteryPercent: selectBatteryPercent(state) };
}
