import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { ITAG_DEVICE, NORDIC_DEVICE } from '../../../dev/fakes/fakeBleDevices';
import { selectIsPinPromptOpen } from '../../../src/store/pin/pinSlice';
import { signOut, startSession } from '../../../src/store/session/sessionThunks';
import { startTriggerTest } from '../../../src/store/triggers/testMode';
import {
  selectHasPairedButton,
  selectPairedButtons,
} from '../../../src/store/triggers/buttonSelectors';
import {
  pairButton,
  refreshTriggerDevices,
  removeButton,
  renameButton,
  setEarphoneTrigger,
} from '../../../src/store/triggers/triggersThunks';
import { listPostedAlerts, sendSos, startThunk } from '../../support/alerts';
import { replyAfter } from '../../support/delayedReply';
import { startWithPins } from '../../support/pins';
import { advanceTime, startApplication } from '../../support/startApplication';
import {
  createTriggerDevice,
  DEVICE_PATH_PATTERN,
  pairFakeButton,
  pressFakeButton,
  startWithButton,
} from '../../support/triggers';

describe('pairing', () => {
  it('starts the background task', async () => {
    const { services } = await startWithButton({
      services: createFakeServices({ platform: 'android' }),
    });

    expect(services.backgroundTask.getRunningTask()).toMatchObject({ usesBluetooth: true });
  });

  it('does not interrupt the connection of another button', async () => {
    const app = await startWithButton();
    const onDisconnect = jest.fn();
    app.services.bleClient.onDisconnect(ITAG_DEVICE.bleId, onDisconnect);

    await pairFakeButton(app, NORDIC_DEVICE);

    expect(onDisconnect).not.toHaveBeenCalled();
  });

  it('is not undone by a refresh that began earlier', async () => {
    const app = await startApplication();
    app.api.onGet('/trigger-devices').reply(replyAfter(5_000, 200, []));
    await startThunk(app, refreshTriggerDevices());

    await pairFakeButton(app);
    await advanceTime(5_000);

    expect(selectHasPairedButton(app.store.getState())).toBe(true);
  });
});

describe('removal', () => {
  it('closes the connection', async () => {
    const app = await startWithButton();

    await startThunk(app, removeButton('device-1'));

    expect(app.services.bleClient.isConnected(ITAG_DEVICE.bleId)).toBe(false);
  });

  it('succeeds when the server no longer has the button', async () => {
    const app = await startWithButton();
    app.api.onDelete(DEVICE_PATH_PATTERN).reply(404, { code: 'not_found', message: 'Not found.' });

    await startThunk(app, removeButton('device-1'));

    expect(selectPairedButtons(app.store.getState())).toEqual([]);
  });
});

describe('a button paired on another phone', () => {
  it('causes no Bluetooth call, which could prompt', async () => {
    const services = createFakeServices();
    const onAdapterStateChange = jest.spyOn(services.bleClient, 'onAdapterStateChange');

    await startApplication({ services, triggerDevices: [createTriggerDevice()] });

    expect(onAdapterStateChange).not.toHaveBeenCalled();
  });

  it('does not count as paired', async () => {
    const { store } = await startApplication({ triggerDevices: [createTriggerDevice()] });

    expect(selectPairedButtons(store.getState())).toEqual([]);
  });
});

describe('signing out', () => {
  it('closes the connection', async () => {
    const app = await startWithButton();

    await startThunk(app, signOut());

    expect(app.services.bleClient.isConnected(ITAG_DEVICE.bleId)).toBe(false);
  });

  it('leaves the button working after the next sign-in', async () => {
    const app = await startWithButton();
    await startThunk(app, signOut());
    await startThunk(app, startSession({ token: 'token-2', user: app.server.user }));

    await pressFakeButton(app);

    expect(listPostedAlerts(app)).toMatchObject([{ reason: 'bluetooth' }]);
  });
});

describe('during an alert', () => {
  it.each([
    ['pairing', pairButton({ bleId: NORDIC_DEVICE.bleId, name: 'Pendant' })],
    ['renaming', renameButton('device-1', 'Keys')],
    ['removal', removeButton('device-1')],
    ['the earphone switch', setEarphoneTrigger(false)],
    ['test mode', startTriggerTest('bluetooth')],
  ])('%s asks for the PIN', async (_description, thunk) => {
    const app = await startWithPins();
    await pairFakeButton(app);
    await sendSos(app);

    await startThunk(app, thunk);

    expect(selectIsPinPromptOpen(app.store.getState())).toBe(true);
  });
});
