import { getDurationError, parseDurationSec } from '../../../src/utils/timer/timerForm';

it.each([
  ['1', '30', 5_400],
  ['', '90', 5_400],
  [' 2 ', '', 7_200],
  ['\u200e١', '３０', 5_400],
])('reads %j hours and %j minutes as %i seconds', (hours, minutes, expected) => {
  expect(parseDurationSec({ hours, minutes })).toBe(expected);
});

it.each(['1.5', '1,5', '-1', '1 2', '1:30', 'two'])('refuses %j hours', hours => {
  expect(getDurationError(parseDurationSec({ hours, minutes: '' }))).toBe(
    'Use whole numbers, like 1 hour and 30 minutes.',
  );
});

it.each([0, 86_460])('refuses a duration of %i seconds', durationSec => {
  expect(getDurationError(durationSec)).toBe('Choose a time between 1 minute and 24 hours.');
});

it.each([60, 86_400])('accepts a duration of %i seconds', durationSec => {
  expect(getDurationError(durationSec)).toBeUndefined();
});
