import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { persistReducer, type PersistState } from 'redux-persist';
import type { StorageService } from '../services/storage/StorageService';
import { trackedAlertsSlice } from './alerts/trackedAlertsSlice';
import { checkInsSlice } from './checkIns/checkInsSlice';
import { contactsSlice } from './contacts/contactsSlice';
import { deviceSlice } from './device/deviceSlice';
import { entitlementSlice } from './entitlement/entitlementSlice';
import { historySlice } from './history/historySlice';
import { locationFixSlice } from './location/locationFixSlice';
import { navigationSlice } from './navigation/navigationSlice';
import { outboxSlice } from './outbox/outboxSlice';
import { photoSlice } from './photo/photoSlice';
import { pinSlice } from './pin/pinSlice';
import { preferencesSlice } from './preferences/preferencesSlice';
import { regionSlice } from './region/regionSlice';
import { sessionSlice, signedOut } from './session/sessionSlice';
import { alertSettingsSlice } from './settings/alertSettingsSlice';
import { timerSlice } from './timer/timerSlice';
import { triggersSlice } from './triggers/triggersSlice';

type SliceState<Slice extends { getInitialState: () => unknown }> = ReturnType<
  Slice['getInitialState']
>;

type PersistedState<Slice extends { getInitialState: () => unknown }> = SliceState<Slice> & {
  _persist: PersistState;
};

export interface StoreState {
  device: SliceState<typeof deviceSlice>;
  preferences: PersistedState<typeof preferencesSlice>;
  navigation: SliceState<typeof navigationSlice>;
  outbox: SliceState<typeof outboxSlice>;
  alerts: PersistedState<typeof trackedAlertsSlice>;
  checkIns: PersistedState<typeof checkInsSlice>;
  contacts: PersistedState<typeof contactsSlice>;
  entitlement: PersistedState<typeof entitlementSlice>;
  history: PersistedState<typeof historySlice>;
  location: PersistedState<typeof locationFixSlice>;
  photo: PersistedState<typeof photoSlice>;
  pin: PersistedState<typeof pinSlice>;
  region: PersistedState<typeof regionSlice>;
  session: PersistedState<typeof sessionSlice>;
  settings: PersistedState<typeof alertSettingsSlice>;
  timer: PersistedState<typeof timerSlice>;
  triggers: PersistedState<typeof triggersSlice>;
}

interface NamedReducer<State> {
  name: string;
  reducer: Reducer<State>;
}

function resetAtSignOut<State>({ name, reducer }: NamedReducer<State>): NamedReducer<State> {
  return {
    name,
    reducer: (state, action) => reducer(signedOut.match(action) ? undefined : state, action),
  };
}

/**
 * Each slice has its own storage key, so that a fix or a poll doesn't rewrite the others. A slice
 * keeps what must not outlive the process under `transient`.
 */
function persistSlice<State>(
  storage: StorageService,
  { name, reducer }: NamedReducer<State>,
): Reducer<State & { _persist: PersistState }> {
  return persistReducer(
    // With a timeout, a slow read would be replaced by the initial state.
    { key: name, version: 1, storage, blacklist: ['transient'], timeout: 0 },
    reducer,
  );
}

export function createRootReducer(storage: StorageService): Reducer<StoreState> {
  return combineReducers({
    device: deviceSlice.reducer,
    preferences: persistSlice(storage, preferencesSlice),
    navigation: resetAtSignOut(navigationSlice).reducer,
    // The outbox stores itself, because a trigger must be able to await the write.
    outbox: resetAtSignOut(outboxSlice).reducer,
    alerts: persistSlice(storage, resetAtSignOut(trackedAlertsSlice)),
    checkIns: persistSlice(storage, resetAtSignOut(checkInsSlice)),
    contacts: persistSlice(storage, resetAtSignOut(contactsSlice)),
    entitlement: persistSlice(storage, resetAtSignOut(entitlementSlice)),
    history: persistSlice(storage, resetAtSignOut(historySlice)),
    location: persistSlice(storage, resetAtSignOut(locationFixSlice)),
    photo: persistSlice(storage, resetAtSignOut(photoSlice)),
    pin: persistSlice(storage, resetAtSignOut(pinSlice)),
    region: persistSlice(storage, resetAtSignOut(regionSlice)),
    session: persistSlice(storage, resetAtSignOut(sessionSlice)),
    settings: persistSlice(storage, resetAtSignOut(alertSettingsSlice)),
    timer: persistSlice(storage, resetAtSignOut(timerSlice)),
    triggers: persistSlice(storage, resetAtSignOut(triggersSlice)),
  });
}
