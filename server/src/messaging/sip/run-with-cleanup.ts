const pendingCleanups = new Set<() => void>();

process.once('exit', () => pendingCleanups.forEach(cleanUp => cleanUp()));

/** Like `try` and `finally`, but also calls `cleanUp` if the process exits during `operation`. */
export async function runWithCleanup<Result>(
  operation: () => Promise<Result>,
  cleanUp: () => void,
): Promise<Result> {
  pendingCleanups.add(cleanUp);
  try {
    return await operation();
  } finally {
    pendingCleanups.delete(cleanUp);
    cleanUp();
  }
}
