import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';
import { alertsSlice } from './alerts/alertsSlice';
import { checkInsSlice } from './checkIns/checkInsSlice';
import { contactsSlice } from './contacts/contactsSlice';
import { deviceSlice } from './device/deviceSlice';
import { entitlementSlice } from './entitlement/entitlementSlice';
import { historySlice } from './history/historySlice';
import { locationSlice } from './location/locationSlice';
import { navigationSlice } from './navigation/navigationSlice';
import { outboxSlice } from './outbox/outboxSlice';
import { photoSlice } from './photo/photoSlice';
import { pinSlice } from './pin/pinSlice';
import { preferencesSlice } from './preferences/preferencesSlice';
import { regionSlice } from './region/regionSlice';
import { sessionSlice, signedOut } from './session/sessionSlice';
import { settingsSlice } from './settings/settingsSlice';
import { timerSlice } from './timer/timerSlice';
import { triggersSlice } from './triggers/triggersSlice';

const combinedReducer = combineSlices(
  alertsSlice,
  checkInsSlice,
  contactsSlice,
  deviceSlice,
  entitlementSlice,
  historySlice,
  locationSlice,
  navigationSlice,
  outboxSlice,
  photoSlice,
  pinSlice,
  preferencesSlice,
  regionSlice,
  sessionSlice,
  settingsSlice,
  timerSlice,
  triggersSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

/** Signing out resets every slice that holds the user's data. */
export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (state && signedOut.match(action)) {
    return combinedReducer({ device: state.device, preferences: state.preferences }, action);
  }
  return combinedReducer(state, action);
}
