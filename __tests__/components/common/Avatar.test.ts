import { formatInitials } from '../../../src/components/common/Avatar';

it.each([
  ['Sam Okafor', 'SO'],
  ['dad', 'D'],
  ['  Mary Jane  Watson ', 'MW'],
  ['Ольга Иванова', 'ОИ'],
  ['𠮷田', '𠮷'],
  ['E\u0301mile', 'E\u0301'],
  ['❤️ Mum (work)', 'MW'],
  ['999', ''],
])('abbreviates %j to %j', (name, expectedInitials) => {
  expect(formatInitials(name)).toBe(expectedInitials);
});
