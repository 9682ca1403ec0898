import { getTriggerGuide } from '../../../src/utils/triggers/guides';

describe('the widget guide', () => {
  it.each([
    ['ios', 17, ['Widget']],
    ['ios', 18, ['Lock Screen control', 'Widget']],
    ['android', 15, ['Quick Settings tile', 'Widget']],
  ] as const)('on %s %d offers %j', (platform, osMajorVersion, expectedTitles) => {
    const { methods } = getTriggerGuide('widget', { platform, osMajorVersion });

    expect(methods.map(method => method.title)).toEqual(expectedTitles);
  });

  it.each([
    [13, false],
    [14, true],
  ])('on Android %d mentions battery optimisation: %s', (osMajorVersion, isExpected) => {
    const { limits } = getTriggerGuide('widget', { platform: 'android', osMajorVersion });

    expect(limits.some(limit => limit.includes('battery optimisation'))).toBe(isExpected);
  });
});

describe('the voice guide', () => {
  it.each([
    ['ios', 18, 'yes'],
    ['android', 15, 'no'],
  ] as const)('on %s %d works while locked: %s', (platform, osMajorVersion, expectedSupport) => {
    const { methods } = getTriggerGuide('voice', { platform, osMajorVersion });

    expect(methods[0]?.worksWhileLocked).toBe(expectedSupport);
  });
});
