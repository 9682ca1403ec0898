import { format } from 'node:util';
import { LIBRARY_WARNINGS } from '../../dev/libraryWarnings';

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
      .filter(message => !LIBRARY_WARNINGS.some(warning => message.startsWith(warning)));
    expect(unexpectedMessages).toEqual([]);
  });
}
