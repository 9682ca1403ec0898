import { setUpTests } from 'react-native-reanimated';
import { START_TIME } from './fixtures';
import { ignoreListLibraryWarnings } from './ignoreListLibraryWarnings';

setUpTests();
ignoreListLibraryWarnings();

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(START_TIME) });
});

afterEach(() => {
  jest.clearAllTimers();
});
