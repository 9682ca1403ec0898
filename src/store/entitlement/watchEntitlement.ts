import { ignoreApiError } from '../../api/ApiError';
import { selectHasValidSession } from '../session/sessionSlice';
import type { AppStore, StoreState } from '../types';
import { repeatAtInterval } from '../watchState';
import { selectIsPlanOutdated, selectUnsentReceipt } from './entitlementSlice';
import { refreshEntitlement } from './entitlementThunks';

/** An interval, because the delay of a timeout is limited to 24.8 days. */
const CHECK_INTERVAL_MS = 30_000;

function selectCheckIntervalMs(state: StoreState): number | null {
  return selectHasValidSession(state) ? CHECK_INTERVAL_MS : null;
}

/** Retries a queued receipt, and detects a plan that expires while the app is running. */
export function watchEntitlement(store: AppStore): void {
  repeatAtInterval(store, selectCheckIntervalMs, async () => {
    const state = store.getState();
    if (selectUnsentReceipt(state) !== null || selectIsPlanOutdated(state, Date.now())) {
      await store.dispatch(refreshEntitlement()).catch(ignoreApiError);
    }
  });
}
