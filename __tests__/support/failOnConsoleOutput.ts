import { format } from 'node:util';

/** react-native-draggable-flatlist 4.0.3 calls these deprecated APIs, whatever its props are. */
const LIST_LIBRARY_WARNINGS = [
  '[Reanimated] Dependencies should only be used on the web',
  'InteractionManager has been deprecated',
];

/** Fails each test that writes to the console. A test that expects output mocks the method. */
export function failOnConsoleOutput() {
  const messages: string[] = [];

  beforeEach(() => {
    for (const method of ['log', 'info', 'warn', 'error'] as const) {
      console[method] = (...args: unknown[]) => messages.push(format(...args));
    }
  });

  afterEach(() => {
    const unexpectedMessages = messages
      .splice(0)
      .filter(message => !LIST_LIBRARY_WARNINGS.some(warning => message.startsWith(warning)));
    expect(unexpectedMessages).toEqual([]);
  });
}
