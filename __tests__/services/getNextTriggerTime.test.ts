import { getNextTriggerTime } from '../../src/services/notifications/getNextTriggerTime';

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
