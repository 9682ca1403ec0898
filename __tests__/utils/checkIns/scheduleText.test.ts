import { formatSchedule } from '../../../src/utils/checkIns/scheduleText';

it.each([
  [[1, 2, 3, 4, 5, 6, 7], 'Every day at 10:00 and 18:00'],
  [[1, 2, 3, 4, 5], 'Monday to Friday at 10:00 and 18:00'],
  [[6, 7], 'Saturday and Sunday at 10:00 and 18:00'],
  [[5, 1, 3], 'Mon, Wed and Fri at 10:00 and 18:00'],
])('describes weekdays %j as "%s"', (weekdays, expected) => {
  expect(formatSchedule({ weekdays, times: ['10:00', '18:00'] })).toBe(expected);
});
