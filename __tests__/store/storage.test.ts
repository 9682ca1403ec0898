import { createFakeServices } from '../../dev/fakes/createFakeServices';
import {
  preferencesChanged,
  selectIsDiscreetModeOn,
} from '../../src/store/preferences/preferencesSlice';
import { sendSos, triggerSos } from '../support/alerts';
import { reportFixEachSecond } from '../support/location';
import {
  advanceTime,
  restartApplication,
  startApplication,
  type TestApplication,
} from '../support/startApplication';
import { startWithTimer } from '../support/timers';

describe('after a start-up with unreadable storage', () => {
  async function restartWithReadError(previous: TestApplication) {
    await advanceTime(100);
    jest.clearAllTimers();
    const services = createFakeServices({ keyValueStore: previous.services.keyValueStore });
    services.storage.setReadError(new Error('Storage unavailable'));
    return startApplication({ services });
  }

  async function startWithQueuedAlert() {
    const app = await startApplication();
    app.server.network = 'offline';
    await triggerSos(app, 'bluetooth');
    return app;
  }

  it('the next start-up has the preferences', async () => {
    const app = await startApplication();
    app.store.dispatch(preferencesChanged({ isDiscreetModeOn: true }));

    const { store } = await restartApplication(await restartWithReadError(app));

    expect(selectIsDiscreetModeOn(store.getState())).toBe(true);
  });

  it('a queued alert is sent once the storage is readable', async () => {
    const app = await restartWithReadError(await startWithQueuedAlert());

    app.services.storage.setReadError(null);
    await advanceTime(8_000);

    expect(app.server.alerts).toMatchObject([{ reason: 'bluetooth' }]);
  });

  it('a new alert does not overwrite a queued one', async () => {
    const app = await restartWithReadError(await startWithQueuedAlert());
    await triggerSos(app, 'button');

    await restartApplication(app);

    expect(app.server.alerts).toMatchObject([{ reason: 'bluetooth' }, { reason: 'button' }]);
  });
});

describe('writes', () => {
  it('cover only the alerts when an alert is polled', async () => {
    const app = await startApplication();
    await sendSos(app);
    await advanceTime(100);
    const setItem = jest.spyOn(app.services.storage, 'setItem');

    await advanceTime(2_000);

    expect(setItem.mock.calls.map(([key]) => key)).toEqual(['persist:alerts']);
  });

  it('cover one fix in 10 s while a timer runs', async () => {
    const app = await startWithTimer();
    await advanceTime(100);
    const setItem = jest.spyOn(app.services.storage, 'setItem');

    await reportFixEachSecond(app, 25);

    expect(setItem.mock.calls.map(([key]) => key)).toEqual([
      'persist:location',
      'persist:location',
    ]);
  });
});
