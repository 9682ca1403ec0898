import type { AppStore, ThunkDependencies } from '../types';
import { watchExternalAlerts } from './externalAlerts';
import { watchTriggerTest } from './testMode';
import { watchButtons } from './watchButtons';
import { watchEarphone } from './watchEarphone';
import { watchExtensions } from './watchExtensions';

/** Starts every trigger other than the SOS button and the timer. */
export function watchTriggers(store: AppStore, dependencies: ThunkDependencies): void {
  watchExternalAlerts(store, dependencies);
  watchTriggerTest(store);
  watchButtons(store);
  watchEarphone(store);
  watchExtensions(store, dependencies);
}
