import type { TimerInput } from '../../src/api/types';
import { selectRunningTimer } from '../../src/store/timer/timerSelectors';
import { startTimer } from '../../src/store/timer/timerThunks';
import { startThunk } from './alerts';
import { parseBody } from './mockRequests';
import { startApplication, type StartOptions, type TestApplication } from './startApplication';

export const MINUTE_MS = 60_000;

/** Starts the app and a confirmed timer of 10 minutes, which runs out at 21:10. */
export async function startWithTimer(options?: StartOptions) {
  const app = await startApplication(options);
  await startThunk(app, startTimer(600, 'Along the canal'));
  return { ...app, timerId: getRunningTimer(app)?.id ?? '' };
}

export function getRunningTimer({ store }: TestApplication) {
  return selectRunningTimer(store.getState());
}

export function listTimerRequests({ api }: TestApplication) {
  return api.history.put
    .filter(({ url }) => url?.startsWith('/timers/'))
    .map(parseBody<TimerInput>);
}
