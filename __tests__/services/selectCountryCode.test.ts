import { selectCountryCode } from '../../src/services/device/selectCountryCode';

it('returns the first code in upper case', async () => {
  expect(await selectCountryCode([Promise.resolve('de'), Promise.resolve('GB')])).toBe('DE');
});

it('skips a source that rejects', async () => {
  const candidates = [Promise.reject(new Error('No network')), Promise.resolve('GB')];

  expect(await selectCountryCode(candidates)).toBe('GB');
});

it.each(['', '419', '--', null])('returns null for the code %p', async code => {
  expect(await selectCountryCode([Promise.resolve(code)])).toBeNull();
});
