import { submitPin } from '../../../src/store/pin/pinThunks';
import { cancelTimer, extendTimer, startTimer } from '../../../src/store/timer/timerThunks';
import { getCurrentPhase, startThunk } from '../../support/alerts';
import { SAFETY_PIN, startWithPins } from '../../support/pins';
import { advanceTime } from '../../support/startApplication';
import { MINUTE_MS } from '../../support/timers';

it.each([
  ['a cancel', cancelTimer],
  ['an extension', extendTimer],
])('does not send %s before the PIN is entered', async (_name, createThunk) => {
  const app = await startWithPins();
  await startThunk(app, startTimer(600));

  await startThunk(app, createThunk());

  expect(app.server.timers).toMatchObject([{ state: 'running', durationSec: 600 }]);
});

it('stops the alert of a timer that fires while its cancel waits for the PIN', async () => {
  const app = await startWithPins();
  await startThunk(app, startTimer(60));
  await startThunk(app, cancelTimer());
  await advanceTime(MINUTE_MS);

  await startThunk(app, submitPin(SAFETY_PIN));

  expect(getCurrentPhase(app)).toBe('ended');
});
