import { START_TIME } from './fixtures';
import { ignoreListLibraryWarnings } from './ignoreListLibraryWarnings';

ignoreListLibraryWarnings();

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(START_TIME) });
});

afterEach(() => {
  jest.clearAllTimers();
});
