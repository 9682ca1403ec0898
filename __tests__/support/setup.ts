import { failOnConsoleOutput } from './failOnConsoleOutput';
import { START_TIME } from './fixtures';

// React captures a stack trace for each element. Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 10;

failOnConsoleOutput();

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(START_TIME) });
});

afterEach(() => {
  jest.clearAllTimers();
});
