import { createSelector } from '@reduxjs/toolkit';
import { findRegionChange } from '../../utils/region/regionChange';
import { selectUser } from '../session/sessionSlice';
import type { StoreState } from '../types';
import { selectEmergencyNumber } from './selectEmergencyNumber';

/** The change that the user has yet to answer, or null. */
export const selectRegionChange = createSelector(
  [(state: StoreState) => state.region, selectEmergencyNumber],
  ({ confirmed, detected }, emergencyNumber) =>
    confirmed && detected && findRegionChange(confirmed, detected, emergencyNumber),
);

export function selectUnsentEmergencyNumber(state: StoreState): string | null {
  const { localEmergencyNumber } = state.region;
  return localEmergencyNumber === selectUser(state)?.emergencyNumber ? null : localEmergencyNumber;
}

export function selectUnsentTimeZone(state: StoreState): string | null {
  const timeZone = state.region.detected?.timeZone ?? null;
  return timeZone === selectUser(state)?.timeZone ? null : timeZone;
}
