import { createNotificationDispatcher } from '../../src/services/notifications/createNotificationDispatcher';

const PRESS = { type: 'press', notificationId: 'timer-warning', target: 'timer' } as const;

it('delivers the press that launched the app to a later listener', async () => {
  const dispatcher = createNotificationDispatcher();
  const listener = jest.fn();

  const dispatch = dispatcher.dispatchEvent(PRESS);
  dispatcher.subscribe(listener);
  await dispatch;

  expect(listener.mock.calls).toEqual([[PRESS]]);
});

it("settles with the listener's promise", async () => {
  const dispatcher = createNotificationDispatcher();
  dispatcher.subscribe(() => Promise.reject(new Error('Listener failed')));

  await expect(dispatcher.dispatchEvent(PRESS)).rejects.toThrow('Listener failed');
});
