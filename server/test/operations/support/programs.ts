import { spawn, type SpawnOptionsWithoutStdio } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, vi } from 'vitest';

/** For `vi.waitFor` and `expect.poll` on the effects of another process. */
export const POLL_OPTIONS = { timeout: 40_000, interval: 100 };

export async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Creates a directory that is removed when the test finishes. */
export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'holdfast-test-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

/** Starts a program that is killed when the test finishes. */
export function startProgram(command: string, args: string[], options?: SpawnOptionsWithoutStdio) {
  const child = spawn(command, args, options);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk: string) => (output += chunk));
  }
  const exited = once(child, 'close').then(() => ({ exitCode: child.exitCode, output }));
  const stop = (signal: NodeJS.Signals) => {
    child.kill(signal);
    return exited;
  };
  onTestFinished(async () => {
    await stop('SIGKILL');
  });
  return {
    exited,
    stop,
    getOutput: () => output,
    waitForOutput: (text: string) => vi.waitFor(() => expect(output).toContain(text), POLL_OPTIONS),
  };
}
