import type { AppStore, ThunkDependencies } from '../types';
import { watchTriggerTest } from './testMode';
import { watchButtons } from './watchButtons';
import { watchEarphone } from './watchEarphone';
import { watchExtensions } from './watchExtensions';
import { watchExternalAlerts } from './watchExternalAlerts';

/** Starts every trigger other than the SOS button and the timer. */
export function watchTriggers(store: AppStore, dependencies: ThunkDependencies): void {
  watchExternalAlerts(store, dependencies);
  watchTriggerTest(store);
  watchButtons(store);
  watchEarphone(store);
  watchExtensions(store, dependencies);
}
