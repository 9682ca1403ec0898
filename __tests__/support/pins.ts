import { setPin, submitPin } from '../../src/store/pin/pinThunks';
import { requirePin } from '../../src/store/pin/requirePin';
import type { AppThunk } from '../../src/store/types';
import { startThunk } from './alerts';
import { startApplication, type StartOptions, type TestApplication } from './startApplication';

export const SAFETY_PIN = '2580';
export const DURESS_PIN = '1397';

export async function startWithPins(options?: StartOptions) {
  const app = await startApplication(options);
  await startThunk(app, setPin('safety', SAFETY_PIN));
  await startThunk(app, setPin('duress', DURESS_PIN));
  return app;
}

/** Starts a guarded `thunk` and answers its prompt with `pin`. */
export async function runWithPin(
  app: TestApplication,
  pin: string,
  thunk: AppThunk<unknown> = requirePin(),
) {
  await startThunk(app, thunk);
  await startThunk(app, submitPin(pin));
}
