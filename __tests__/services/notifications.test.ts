import { createNotificationDispatcher } from '../../src/services/notifications/createNotificationDispatcher';
import { getNextTriggerTime } from '../../src/services/notifications/getNextTriggerTime';

describe('getNextTriggerTime', () => {
  it('keeps a future time', () => {
    expect(getNextTriggerTime({ timestampMs: 2_000 }, 1_000)).toBe(2_000);
  });

  it('returns null for a single notification that is due', () => {
    expect(getNextTriggerTime({ timestampMs: 1_000 }, 1_000)).toBeNull();
  });

  it('moves a past weekly time to the same weekday and local time', () => {
    const reminder = { timestampMs: Date.parse('2027-03-01T09:00'), repeatsWeekly: true };

    expect(getNextTriggerTime(reminder, Date.parse('2027-03-30T12:00'))).toBe(
      Date.parse('2027-04-05T09:00'),
    );
  });
});

describe('createNotificationDispatcher', () => {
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
});
