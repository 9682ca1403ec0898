/** Returns a handler for axios-mock-adapter that responds after `delayMs` on the fake clock. */
export function replyAfter(delayMs: number, status: number, body?: unknown) {
  return () =>
    new Promise<[number, unknown]>(resolve => setTimeout(() => resolve([status, body]), delayMs));
}
