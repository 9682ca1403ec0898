import type {
  BackgroundTaskOptions,
  BackgroundTaskService,
} from '../../src/services/backgroundTask/BackgroundTaskService';

export interface FakeBackgroundTask extends BackgroundTaskService {
  /** Returns null while no task runs. */
  getRunningTask: () => BackgroundTaskOptions | null;
}

export function createFakeBackgroundTask(): FakeBackgroundTask {
  let runningTask: BackgroundTaskOptions | null = null;
  return {
    startTask: options => {
      runningTask = options;
      return Promise.resolve(true);
    },
    stopTask: () => {
      runningTask = null;
      return Promise.resolve();
    },
    getRunningTask: () => runningTask,
  };
}
