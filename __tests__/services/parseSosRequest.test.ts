import { parseSosRequest } from '../../src/services/extensions/parseSosRequest';

it('replaces the reason of a trigger inside the app', () => {
  expect(parseSosRequest({ reason: 'duress' }).reason).toBe('widget');
});

it('drops a text that is only spaces and NUL bytes', () => {
  expect(parseSosRequest({ text: ' \0\n' }).text).toBeNull();
});

it('truncates the text to 300 code points', () => {
  expect(parseSosRequest({ text: '🆘'.repeat(301) }).text).toBe('🆘'.repeat(300));
});
