import { watchAccountDeletion } from './account/watchAccountDeletion';
import { watchAlerts } from './alerts/watchAlerts';
import { watchTelephony } from './alerts/watchTelephony';
import { watchCheckInRetries } from './checkIns/watchCheckInRetries';
import { watchCheckIns } from './checkIns/watchCheckIns';
import { watchDevice } from './device/watchDevice';
import { watchEntitlement } from './entitlement/watchEntitlement';
import { watchLocation } from './location/watchLocation';
import { watchOutbox } from './outbox/watchOutbox';
import { watchPhotoFiles } from './photo/watchPhotoFiles';
import { watchPin } from './pin/watchPin';
import { watchRegion } from './region/watchRegion';
import { watchSession } from './session/watchSession';
import { watchTimer } from './timer/watchTimer';
import { watchTriggers } from './triggers/watchTriggers';
import type { AppStore, ThunkDependencies } from './types';
import { watchBackgroundWork } from './watchBackgroundWork';
import { watchPushMessages } from './watchPushMessages';
import { watchServerData } from './watchServerData';

/** Starts the work that follows from the store's state. It runs with or without a mounted screen. */
export function startWatchers(store: AppStore, dependencies: ThunkDependencies): void {
  watchDevice(store, dependencies);
  watchSession(store, dependencies);
  watchPin(store);
  watchAlerts(store);
  watchOutbox(store);
  watchServerData(store);
  watchPushMessages(store, dependencies);
  watchTelephony(store, dependencies);
  watchTimer(store, dependencies);
  watchCheckIns(store, dependencies);
  watchCheckInRetries(store, dependencies);
  watchTriggers(store, dependencies);
  watchPhotoFiles(store, dependencies);
  watchRegion(store);
  watchEntitlement(store);
  watchAccountDeletion(store);
  watchLocation(store, dependencies);
  watchBackgroundWork(store, dependencies);
}
