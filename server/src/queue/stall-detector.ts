import type { WorkerEvents } from 'graphile-worker';

const MAX_IDLE_DURATION_MS = 30_000;
/** Longer than the longest job, which is a call. */
const MAX_JOB_DURATION_MS = 300_000;

export interface StallDetector {
  /** Call it for each runner of the task group, including one that replaces another. */
  observeRunner: (events: WorkerEvents) => void;
  isStalled: () => boolean;
}

/**
 * Detects a task group that neither polls for jobs nor finishes them. A backlog that is being
 * worked through is not a stall: reporting it would make a load balancer drop every instance.
 */
export function createStallDetector(): StallDetector {
  let lastActivityMs = performance.now();
  let runningJobCount = 0;

  function recordActivity(): void {
    lastActivityMs = performance.now();
  }

  return {
    observeRunner: events => {
      events.on('localQueue:getJobs:complete', recordActivity);
      events.on('job:start', () => (runningJobCount += 1));
      events.on('job:complete', () => {
        runningJobCount -= 1;
        recordActivity();
      });
    },
    isStalled: () => {
      // A group whose workers are all busy does not poll.
      const maxDurationMs = runningJobCount > 0 ? MAX_JOB_DURATION_MS : MAX_IDLE_DURATION_MS;
      return performance.now() - lastActivityMs > maxDurationMs;
    },
  };
}
