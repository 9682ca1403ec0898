/** Settles with `operation`, or resolves with null after `timeoutMs` without cancelling it. */
export function waitWithTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
): Promise<Result | null> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => resolve(null), timeoutMs);
    void operation.then(resolve, reject).finally(() => clearTimeout(timeout));
  });
}
