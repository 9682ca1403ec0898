import { startTriggerTest } from '../../../src/store/triggers/testMode';
import { selectTriggerTest } from '../../../src/store/triggers/triggersSlice';
import { setEarphoneTrigger } from '../../../src/store/triggers/triggersThunks';
import { listPostedAlerts, startThunk } from '../../support/alerts';
import { advanceTime, restartApplication, startApplication } from '../../support/startApplication';
import {
  pressFakeButton,
  pressVolumeUp,
  setForeground,
  startWithButton,
  triplePressVolumeUp,
} from '../../support/triggers';

describe('a Bluetooth test', () => {
  async function startBluetoothTest() {
    const app = await startWithButton();
    await startThunk(app, startTriggerTest('bluetooth'));
    return app;
  }

  it('sends nothing', async () => {
    const app = await startBluetoothTest();

    await pressFakeButton(app);

    expect(listPostedAlerts(app)).toEqual([]);
  });

  it('ends after 30 s', async () => {
    const app = await startBluetoothTest();

    await advanceTime(30_000);
    await pressFakeButton(app);

    expect(listPostedAlerts(app)).toHaveLength(1);
  });

  it('ends when the app goes to the background', async () => {
    const app = await startBluetoothTest();

    await setForeground(app, false);
    await pressFakeButton(app);

    expect(listPostedAlerts(app)).toHaveLength(1);
  });

  it('does not survive a restart', async () => {
    const app = await restartApplication(await startBluetoothTest());

    await pressFakeButton(app);

    expect(listPostedAlerts(app)).toHaveLength(1);
  });
});

describe('an earphone test', () => {
  it('counts a triple press before the user has opted in', async () => {
    const app = await startApplication();
    await startThunk(app, startTriggerTest('earphone'));

    await triplePressVolumeUp(app);

    expect(selectTriggerTest(app.store.getState())?.detectionCount).toBe(1);
  });

  it('sends nothing', async () => {
    const app = await startApplication();
    await startThunk(app, setEarphoneTrigger(true));
    await startThunk(app, startTriggerTest('earphone'));

    await triplePressVolumeUp(app);

    expect(listPostedAlerts(app)).toEqual([]);
  });

  it('sends nothing for a triple press just before it ends', async () => {
    const app = await startApplication();
    await startThunk(app, setEarphoneTrigger(true));
    await startThunk(app, startTriggerTest('earphone'));
    await advanceTime(29_300);

    await pressVolumeUp(app, [300, 300, 5_000]);

    expect(listPostedAlerts(app)).toEqual([]);
  });

  it('leaves the Bluetooth button armed', async () => {
    const app = await startWithButton();
    await startThunk(app, startTriggerTest('earphone'));

    await pressFakeButton(app);

    expect(listPostedAlerts(app)).toMatchObject([{ reason: 'bluetooth' }]);
  });
});
