import fc from 'fast-check';
import { selectOpenAlerts } from '../../../src/store/alerts/alertSelectors';
import { cancelCountdown, endAlerts } from '../../../src/store/alerts/endAlerts';
import { triggerAlert } from '../../../src/store/alerts/triggerAlert';
import { startThunk } from '../../support/alerts';
import {
  advanceTime,
  crashAndRestartApplication,
  startApplication,
  type TestApplication,
} from '../../support/startApplication';

/** The test starts the app several hundred times. */
const TEST_TIMEOUT_MS = 180_000;

const STEPS = [
  'trigger',
  'cancel',
  'safe',
  'online',
  'offline',
  'losingResponses',
  'captivePortal',
  'crash',
  'wait 1 s',
  'wait 31 s',
] as const;

function listOpenIds({ store }: TestApplication) {
  return selectOpenAlerts(store.getState()).map(alert => alert.id);
}

/** Returns whether each alert has ended: as the user asked, and as the server has it at the end. */
async function runSteps(steps: (typeof STEPS)[number][]) {
  jest.clearAllTimers();
  let app = await startApplication();
  await advanceTime(1_000);
  const triggeredAtMsById = new Map<string, number>();
  const expected: Record<string, boolean> = {};

  for (const [index, step] of steps.entries()) {
    switch (step) {
      case 'trigger': {
        const id = `alert-${index}`;
        if ((await app.store.dispatch(triggerAlert('button', { id }))) === 'raised') {
          triggeredAtMsById.set(id, Date.now());
          expected[id] = false;
        }
        break;
      }
      case 'cancel':
        for (const id of listOpenIds(app)) {
          expected[id] ||= Date.now() - Number(triggeredAtMsById.get(id)) < 5_000;
        }
        await startThunk(app, cancelCountdown());
        break;
      case 'safe':
        listOpenIds(app).forEach(id => (expected[id] = true));
        await startThunk(app, endAlerts('safe'));
        break;
      case 'crash':
        app = await crashAndRestartApplication(app);
        break;
      case 'wait 1 s':
        await advanceTime(1_000);
        break;
      case 'wait 31 s':
        await advanceTime(31_000);
        break;
      default:
        app.server.network = step;
    }
  }

  app.server.network = 'online';
  await advanceTime(10_000);
  const actual = Object.fromEntries(
    app.server.alerts.map(alert => [alert.id, alert.resolvedAt !== null]),
  );
  return { actual, expected };
}

it(
  'leaves the server as the user asked, whatever is lost and whenever the app crashes',
  async () => {
    const stepsArbitrary = fc.array(fc.constantFrom(...STEPS), { minLength: 4, maxLength: 14 });

    await fc.assert(
      fc.asyncProperty(stepsArbitrary, async steps => {
        const { actual, expected } = await runSteps(steps);
        expect(actual).toEqual(expected);
      }),
      { seed: 2027, numRuns: 200 },
    );
  },
  TEST_TIMEOUT_MS,
);
