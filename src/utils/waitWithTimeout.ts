/** Settles with `operation`, or resolves after `timeoutMs`. The operation itself isn't cancelled. */
export function waitWithTimeout(operation: Promise<void>, timeoutMs: number): Promise<void> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(resolve, timeoutMs);
    void operation.then(resolve, reject).finally(() => clearTimeout(timeout));
  });
}
