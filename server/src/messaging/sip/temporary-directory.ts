import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Waits until its standard input is closed, then removes the directory `$1`. */
const REMOVAL_SCRIPT = 'read -r line; rm -rf -- "$1"';

/**
 * Runs `operation` in a directory that only this user can read. A process of its own removes the
 * directory, because the kernel closes that process's input even if this one gets SIGKILL.
 */
export async function runInTemporaryDirectory<Result>(
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'holdfast-call-'));
  const removal = spawn('/bin/sh', ['-c', REMOVAL_SCRIPT, 'sh', directory], {
    stdio: ['pipe', 'ignore', 'ignore'],
    // A signal to this process's group must not reach it.
    detached: true,
  });
  await once(removal, 'spawn');
  const removed = once(removal, 'close');
  try {
    return await operation(directory);
  } finally {
    removal.stdin.destroy();
    await removed;
  }
}
