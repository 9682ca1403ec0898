import { setTimeout } from 'node:timers/promises';

/** Resolves after `durationMs`, or as soon as `signal` is aborted. */
export async function sleepUnlessAborted(durationMs: number, signal: AbortSignal): Promise<void> {
  await setTimeout(durationMs, undefined, { signal }).catch(() => undefined);
}
