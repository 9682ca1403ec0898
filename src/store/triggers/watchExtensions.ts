import Toast from 'react-native-toast-message';
import type { SharedFix, SosRequest } from '../../services/extensions/ExtensionService';
import { selectIsForeground } from '../device/deviceSlice';
import { selectLastFix } from '../location/locationFixSlice';
import { screenRequested } from '../navigation/navigationSlice';
import { selectIsDiscreetModeOn } from '../preferences/preferencesSlice';
import { selectIsSignedIn } from '../session/sessionSlice';
import type { AppStore, AppThunk, StoreState, ThunkDependencies } from '../types';
import { watchState } from '../watchState';
import { importSavedAlerts } from './importSavedAlerts';

/** Fixes arrive once a second during an alert or a timer, and sharing one writes a file. */
const FIX_SHARING_INTERVAL_MS = 15_000;

function selectSharedFix(state: StoreState): SharedFix | null {
  const fix = selectLastFix(state);
  return (
    fix && { lat: fix.lat, lng: fix.lng, accuracyM: fix.accuracyM, capturedAt: fix.timestampMs }
  );
}

/** Changes with the first fix of each `FIX_SHARING_INTERVAL_MS`. */
function selectFixIntervalIndex(state: StoreState): number | null {
  const fix = selectLastFix(state);
  return fix && Math.floor(fix.timestampMs / FIX_SHARING_INTERVAL_MS);
}

function watchSharedContext(store: AppStore, { services }: ThunkDependencies): void {
  watchState(
    store,
    state => ({
      isSignedIn: selectIsSignedIn(state),
      isDiscreet: selectIsDiscreetModeOn(state),
      fixIntervalIndex: selectFixIntervalIndex(state),
      // Leaving the app shares the latest fix, even within an interval.
      isForeground: selectIsForeground(state),
    }),
    ({ isSignedIn, isDiscreet }) => {
      if (isSignedIn) {
        const lastFix = selectSharedFix(store.getState());
        void services.extensions.shareContext({ apiUrl: services.apiUrl, lastFix, isDiscreet });
      }
    },
  );

  // Only a sign-out clears: at start-up the session may yet resume, and its saved alerts must stay.
  watchState(store, selectIsSignedIn, isSignedIn => {
    if (isSignedIn) {
      return () => {
        void services.extensions.clearContext();
      };
    }
  });
}

/** The iMessage extension raises no event, so each foreground change imports too. */
function watchSavedAlerts(store: AppStore, { services }: ThunkDependencies): void {
  function importAlerts(): void {
    void store.dispatch(importSavedAlerts());
  }

  watchState(
    store,
    state => ({ isSignedIn: selectIsSignedIn(state), isForeground: selectIsForeground(state) }),
    ({ isSignedIn }) => {
      if (isSignedIn) {
        importAlerts();
        return services.extensions.onSavedAlertsChange(importAlerts);
      }
    },
  );
}

/** Any app or web page can make `request`, so it only opens a screen, after sign-in if need be. */
function handleSosRequest(request: SosRequest): AppThunk<void> {
  return (dispatch, getState) => {
    dispatch(screenRequested({ name: 'ConfirmSos', params: request }));
    if (!selectIsSignedIn(getState())) {
      Toast.show({ type: 'error', text1: 'Sign in to send an SOS' });
    }
  };
}

export function watchExtensions(store: AppStore, dependencies: ThunkDependencies): void {
  watchSharedContext(store, dependencies);
  watchSavedAlerts(store, dependencies);
  dependencies.services.extensions.onSosRequest(request =>
    store.dispatch(handleSosRequest(request)),
  );
}
