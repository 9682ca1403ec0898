import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { generateDueTimes, type Recurrence } from '../../src/check-ins/due-times.js';

const DAILY_AT_TEN: Recurrence = {
  times: ['10:00'],
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  pausedUntil: null,
  timeZone: 'UTC',
};

function formatTime(date: Date) {
  return date.toISOString().replace(':00.000Z', 'Z');
}

function takeDueTimes(overrides: Partial<Recurrence>, after: string, count: number) {
  const dueAt: string[] = [];
  const windowOpensAt: string[] = [];
  for (const dueTime of generateDueTimes({ ...DAILY_AT_TEN, ...overrides }, new Date(after))) {
    dueAt.push(formatTime(dueTime.dueAt));
    windowOpensAt.push(formatTime(dueTime.windowOpensAt));
    if (dueAt.length === count) {
      break;
    }
  }
  return { dueAt, windowOpensAt };
}

describe('due times', () => {
  it('excludes a due time equal to `after`', () => {
    expect(takeDueTimes({}, '2027-01-15T10:00Z', 1).dueAt).toEqual(['2027-01-16T10:00Z']);
  });

  it('numbers weekdays from Monday as 1 to Sunday as 7', () => {
    const { dueAt } = takeDueTimes({ weekdays: [1, 7] }, '2027-01-15T00:00Z', 3);

    expect(dueAt).toEqual(['2027-01-17T10:00Z', '2027-01-18T10:00Z', '2027-01-24T10:00Z']);
  });

  it.each([
    ['Pacific/Kiritimati', '2027-01-17T20:00Z'],
    ['Asia/Kathmandu', '2027-01-18T04:15Z'],
    ['Pacific/Pago_Pago', '2027-01-18T21:00Z'],
  ])('reads Monday at 10:00 in %s as %s', (timeZone, expected) => {
    const { dueAt } = takeDueTimes({ weekdays: [1], timeZone }, '2027-01-15T00:00Z', 1);

    expect(dueAt).toEqual([expected]);
  });

  it('includes a due time whose local date is behind the UTC date', () => {
    const recurrence = { times: ['23:00'], timeZone: 'Pacific/Honolulu' };

    expect(takeDueTimes(recurrence, '2027-01-16T08:00Z', 1).dueAt).toEqual(['2027-01-16T09:00Z']);
  });

  it('resumes at local midnight on `pausedUntil`', () => {
    const recurrence = { times: ['00:00'], pausedUntil: '2027-02-01', timeZone: 'Asia/Tokyo' };

    expect(takeDueTimes(recurrence, '2027-01-15T00:00Z', 1).dueAt).toEqual(['2027-01-31T15:00Z']);
  });

  it('continues the same sequence from any of its due times', () => {
    const time = fc
      .date({ noInvalidDate: true, min: new Date('2027-01-01'), max: new Date('2028-01-01') })
      .map(date => date.toISOString());
    const recurrence = fc.record({
      times: fc
        .uniqueArray(
          time.map(iso => iso.slice(11, 16)),
          { minLength: 1, maxLength: 6 },
        )
        .map(times => times.sort()),
      weekdays: fc.subarray(DAILY_AT_TEN.weekdays, { minLength: 1 }),
      timeZone: fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
    });

    fc.assert(
      fc.property(recurrence, time, (overrides, after) => {
        const { dueAt, windowOpensAt } = takeDueTimes(overrides, after, 20);

        expect(takeDueTimes(overrides, String(dueAt[0]), 19)).toEqual({
          dueAt: dueAt.slice(1),
          windowOpensAt: windowOpensAt.slice(1),
        });
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe('windows', () => {
  it('opens 4 hours before the due time', () => {
    expect(takeDueTimes({}, '2027-01-15T00:00Z', 1).windowOpensAt).toEqual(['2027-01-15T06:00Z']);
  });

  it('opens halfway from the previous due time when that is later', () => {
    const { windowOpensAt } = takeDueTimes({ times: ['10:00', '13:00'] }, '2027-01-15T12:00Z', 1);

    expect(windowOpensAt).toEqual(['2027-01-15T11:30Z']);
  });

  it('measures halfway from a due time on the previous day', () => {
    const { windowOpensAt } = takeDueTimes({ times: ['01:00', '22:00'] }, '2027-01-15T00:30Z', 1);

    expect(windowOpensAt).toEqual(['2027-01-14T23:30Z']);
  });
});

describe('daylight saving', () => {
  const timeZone = 'Europe/Berlin';

  it('has one due time on the day that skips 02:30', () => {
    const { dueAt } = takeDueTimes({ times: ['02:30'], timeZone }, '2027-03-27T00:00Z', 3);

    expect(dueAt).toEqual(['2027-03-27T01:30Z', '2027-03-28T01:30Z', '2027-03-29T00:30Z']);
  });

  it('has one due time on the day that repeats 02:30', () => {
    const { dueAt } = takeDueTimes({ times: ['02:30'], timeZone }, '2027-10-30T00:00Z', 3);

    expect(dueAt).toEqual(['2027-10-30T00:30Z', '2027-10-31T01:30Z', '2027-11-01T01:30Z']);
  });

  it('merges a skipped 02:30 with 03:30', () => {
    const { dueAt } = takeDueTimes({ times: ['02:30', '03:30'], timeZone }, '2027-03-28T00:00Z', 2);

    expect(dueAt).toEqual(['2027-03-28T01:30Z', '2027-03-29T00:30Z']);
  });
});
