import { getUndetectableKey, isTriplePress } from '../../../src/utils/triggers/triplePress';

function createVolumeUpChanges(timestampsMs: number[]) {
  return timestampsMs.map((timestampMs, index) => ({ timestampMs, level: (index + 1) / 16 }));
}

describe('isTriplePress', () => {
  it.each([
    ['fast', [0, 150, 300]],
    ['uneven', [0, 200, 900]],
    ['deliberate', [0, 700, 1_400]],
  ])('accepts three %s presses', (_description, timestampsMs) => {
    expect(isTriplePress(createVolumeUpChanges(timestampsMs))).toBe(true);
  });

  it.each([
    ['no change', []],
    ['two presses', [0, 300]],
    ['three changes over 6 s', [0, 3_000, 6_000]],
    ['a held key', [0, 500, 550, 600, 650]],
    ['a held key that stops after three steps', [0, 500, 550]],
    ['a held earphone key that repeats slowly', [0, 400, 800, 1_200]],
  ])('rejects %s', (_description, timestampsMs) => {
    expect(isTriplePress(createVolumeUpChanges(timestampsMs))).toBe(false);
  });

  it('accepts presses in both directions', () => {
    const changes = [
      { level: 0.9375, timestampMs: 0 },
      { level: 1, timestampMs: 300 },
      { level: 0.9375, timestampMs: 600 },
    ];

    expect(isTriplePress(changes)).toBe(true);
  });

  it('counts a level that is reported twice as one press', () => {
    const changes = [
      { level: 0.5, timestampMs: 0 },
      { level: 0.5, timestampMs: 300 },
      { level: 0.5625, timestampMs: 600 },
    ];

    expect(isTriplePress(changes)).toBe(false);
  });
});

describe('getUndetectableKey', () => {
  it.each([
    [1, 'up'],
    [13 / 15, 'up'],
    [13 / 16, null],
    [3 / 16, null],
    [2 / 15, 'down'],
    [0, 'down'],
  ])('at level %d returns %s', (level, expectedKey) => {
    expect(getUndetectableKey(level)).toBe(expectedKey);
  });
});
