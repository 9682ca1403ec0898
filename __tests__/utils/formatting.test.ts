import { formatNames } from '../../src/utils/text';
import { formatDayAndTime, formatShortDuration, formatStopwatch } from '../../src/utils/time';

it.each([
  [['Sam Okafor'], 'Sam'],
  [['Dr Rao', 'Dad'], 'Dr Rao and Dad'],
  [['J. Smith', 'Prof Anita Rao'], 'J. Smith and Prof Anita Rao'],
  [['Sam Okafor', 'Priya Nair', 'Dad'], 'Sam, Priya and Dad'],
  [['Sam', 'Priya', 'Dad', 'Mum'], 'Sam, Priya and 2 others'],
])('lists the names %j as "%s"', (names, expected) => {
  expect(formatNames(names.map(name => ({ name })))).toBe(expected);
});

it.each([
  ['2027-01-15T18:05:00Z', 'today, 18:05'],
  ['2027-01-16T00:10:00Z', 'tomorrow, 00:10'],
  ['2027-01-03T23:14:00Z', '3 Jan, 23:14'],
  ['2026-12-28T08:02:00Z', '28 Dec 2026, 08:02'],
])('formats %s as "%s"', (time, expected) => {
  expect(formatDayAndTime(time, Date.now())).toBe(expected);
});

it.each([
  [-1, '0:00'],
  [48, '0:48'],
  [3_900, '1:05:00'],
])('formats %i s on a stopwatch as "%s"', (durationSec, expected) => {
  expect(formatStopwatch(durationSec)).toBe(expected);
});

it.each([
  [6, '6 s'],
  [1_380, '23 min'],
  [3_600, '1 h'],
  [5_400, '1 h 30 min'],
])('abbreviates %i s as "%s"', (durationSec, expected) => {
  expect(formatShortDuration(durationSec)).toBe(expected);
});
