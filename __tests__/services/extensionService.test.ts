/** @jest-environment node */
import { DeviceEventEmitter, type TaskProvider } from 'react-native';
import { createExtensionService } from '../../src/services/extensions/createExtensionService';
import type { SosRequest } from '../../src/services/extensions/ExtensionService';
import type { Spec as AppGroupModule } from '../../src/services/specs/NativeAppGroupIOS';
import type { NativeSosRequest } from '../../src/services/specs/NativeSosRequests';

const UNCONFIRMED_ALERT = { id: 'alert-1', reason: 'voice', triggeredAt: 1000 };
const CONFIRMED_ALERT = { ...UNCONFIRMED_ALERT, confirmedId: 'server-1' };
const CANCELLED_ALERT = { ...CONFIRMED_ALERT, cancelledAt: 4000 };

function addListener(eventName: string, listener: () => unknown) {
  return DeviceEventEmitter.addListener(eventName, listener);
}

/** Builds the service over in-memory versions of the native modules. */
function createFixture({ platform = 'ios' } = {}) {
  const alertFiles = new Map<string, string>();
  const tasks = new Map<string, TaskProvider>();
  const pendingRequests: NativeSosRequest[] = [];
  let fileCount = 0;

  const appGroup = {
    writeContext: jest.fn(() => Promise.resolve()),
    removeAllFiles: () => Promise.resolve(alertFiles.clear()),
    listAlertFiles: () => Promise.resolve([...alertFiles].map(([name, json]) => ({ name, json }))),
    removeAlertFile: (name: string) => {
      alertFiles.delete(name);
      return Promise.resolve();
    },
    onAlertSaved: listener => addListener('alertSaved', listener),
  } satisfies AppGroupModule;

  const service = createExtensionService({
    appGroup: platform === 'ios' ? appGroup : null,
    sosRequests: {
      takePendingRequest: () => Promise.resolve(pendingRequests.pop() ?? null),
      onRequestReceived: listener => addListener('requestReceived', listener),
    },
    appRegistry: { registerHeadlessTask: (name, provider) => tasks.set(name, provider) },
  });

  return {
    service,
    appGroup,
    saveAlert: (alert: object) => {
      fileCount += 1;
      alertFiles.set(`${fileCount}.alert`, JSON.stringify(alert));
      DeviceEventEmitter.emit('alertSaved');
    },
    receiveRequest: (request: NativeSosRequest) => {
      pendingRequests.push(request);
      DeviceEventEmitter.emit('requestReceived');
    },
    runTask: (reason: string) => tasks.get('SosTrigger')?.()({ reason }),
  };
}

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

afterEach(() => DeviceEventEmitter.removeAllListeners());

describe('the shared context', () => {
  it('is written as the JSON that Swift decodes', async () => {
    const { service, appGroup } = createFixture();

    await service.shareContext({ apiUrl: 'https://example.com', lastFix: null, isDiscreet: true });

    expect(appGroup.writeContext).toHaveBeenCalledWith(
      '{"apiUrl":"https://example.com","lastFix":null,"isDiscreet":true}',
    );
  });

  it('is cleared together with the saved alerts', async () => {
    const { service, saveAlert } = createFixture();
    saveAlert(UNCONFIRMED_ALERT);

    await service.clearContext();

    expect(await service.listSavedAlerts()).toEqual([]);
  });
});

describe('saved alerts', () => {
  it('have null for the fields that Swift omits', async () => {
    const { service, saveAlert } = createFixture();
    saveAlert(UNCONFIRMED_ALERT);

    expect(await service.listSavedAlerts()).toEqual([
      {
        id: 'alert-1',
        reason: 'voice',
        triggeredAt: 1000,
        location: null,
        message: null,
        confirmedId: null,
        cancelledAt: null,
      },
    ]);
  });

  it('are listed in their latest state, whatever the order of the files', async () => {
    const { service, saveAlert } = createFixture();
    [CONFIRMED_ALERT, CANCELLED_ALERT, UNCONFIRMED_ALERT].forEach(saveAlert);

    expect(await service.listSavedAlerts()).toMatchObject([{ id: 'alert-1', cancelledAt: 4000 }]);
  });

  it('are listed oldest trigger first', async () => {
    const { service, saveAlert } = createFixture();
    saveAlert({ id: 'alert-2', reason: 'widget', triggeredAt: 2000 });
    saveAlert(CONFIRMED_ALERT);

    expect(await service.listSavedAlerts()).toMatchObject([{ id: 'alert-1' }, { id: 'alert-2' }]);
  });

  it('stay saved after they are listed', async () => {
    const { service, saveAlert } = createFixture();
    saveAlert(UNCONFIRMED_ALERT);

    await service.listSavedAlerts();

    expect(await service.listSavedAlerts()).toHaveLength(1);
  });

  it('are removed with their earlier states', async () => {
    const { service, saveAlert } = createFixture();
    [UNCONFIRMED_ALERT, CONFIRMED_ALERT].forEach(saveAlert);
    const alerts = await service.listSavedAlerts();

    await Promise.all(alerts.map(alert => service.removeSavedAlert(alert)));

    expect(await service.listSavedAlerts()).toEqual([]);
  });

  it.each([
    ['a cancellation', CANCELLED_ALERT],
    ['another alert', { id: 'alert-2', reason: 'widget', triggeredAt: 2000 }],
  ])('keep %s saved between listing and removal', async (_description, laterAlert) => {
    const { service, saveAlert } = createFixture();
    saveAlert(UNCONFIRMED_ALERT);
    const alerts = await service.listSavedAlerts();
    saveAlert(laterAlert);

    await Promise.all(alerts.map(alert => service.removeSavedAlert(alert)));

    expect(await service.listSavedAlerts()).toMatchObject([laterAlert]);
  });

  it('notify a listener', () => {
    const { service, saveAlert } = createFixture();
    const listener = jest.fn();
    service.onSavedAlertsChange(listener);

    saveAlert(UNCONFIRMED_ALERT);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('do not notify a listener that has unsubscribed', () => {
    const { service, saveAlert } = createFixture();
    const listener = jest.fn();
    const unsubscribe = service.onSavedAlertsChange(listener);

    unsubscribe();
    saveAlert(UNCONFIRMED_ALERT);

    expect(listener).not.toHaveBeenCalled();
  });

  it('do not exist on Android', async () => {
    const { service } = createFixture({ platform: 'android' });

    expect(await service.listSavedAlerts()).toEqual([]);
  });
});

describe('the Headless JS task', () => {
  it('finishes after the handler has processed its reason', async () => {
    const { service, runTask } = createFixture({ platform: 'android' });
    const handledReasons: string[] = [];
    service.registerTriggerHandler(async reason => {
      await flushPromises();
      handledReasons.push(reason);
    });

    await runTask('widget');

    expect(handledReasons).toEqual(['widget']);
  });
});

describe('an untrusted request', () => {
  it('is delivered if it launched the app', async () => {
    const { service, receiveRequest } = createFixture();
    receiveRequest({ reason: 'voice' });

    const request = await new Promise<SosRequest>(resolve => service.onSosRequest(resolve));

    expect(request).toEqual({ reason: 'voice', text: null });
  });

  it('is delivered once while the app is running', async () => {
    const { service, receiveRequest } = createFixture();
    const requests: SosRequest[] = [];
    service.onSosRequest(request => requests.push(request));

    receiveRequest({ reason: 'message_ext', text: 'At Fox & Hound #2' });
    await flushPromises();

    expect(requests).toEqual([{ reason: 'message_ext', text: 'At Fox & Hound #2' }]);
  });
});
