import { formatLongDuration } from '../../src/utils/time';

it.each([
  [1, '1 minute'],
  [59, '59 minutes'],
  [60, '1 hour'],
  [61, '1 hour 1 minute'],
  [1_440, '24 hours'],
])('formats %i minutes as "%s"', (durationMin, expectedText) => {
  expect(formatLongDuration(durationMin)).toBe(expectedText);
});
