import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** How long baresip may wait for the trunk to confirm a hang-up. */
const HANG_UP_TIMEOUT_MS = 2000;

/**
 * Has the kernel send baresip one SIGTERM if this process is killed, so that it hangs up. As a
 * direct child it would get one for each thread of this process, and exit without hanging up.
 * `timeout` is the single-threaded parent in between, and passes on the SIGTERM of `hangUp`.
 */
const SUPERVISOR_ARGUMENTS = [
  ['--pdeathsig', 'KILL'],
  ['timeout', '--foreground', '10m'],
  ['setpriv', '--pdeathsig', 'TERM'],
].flat();

export type CallEvent =
  | { type: 'progress'; statusCode: number }
  | { type: 'answered' }
  | { type: 'key'; key: string }
  | { type: 'ended'; statusCode: number | null };

/** Events come from baresip's output, because its control port has no authentication. */
function parseOutputLine(line: string): CallEvent | null {
  const progressCode = /call: SIP Progress: (\d{3})/.exec(line)?.[1];
  if (progressCode !== undefined) {
    return { type: 'progress', statusCode: Number(progressCode) };
  }
  const failureCode = /: session closed: (\d{3}) /.exec(line)?.[1];
  if (failureCode !== undefined) {
    return { type: 'ended', statusCode: Number(failureCode) };
  }
  if (/: session closed|: Call with \S+ terminated/.test(line)) {
    return { type: 'ended', statusCode: null };
  }
  if (line.includes(': Call established: ')) {
    return { type: 'answered' };
  }
  // A trunk sends a key either as an RTP event or as a SIP INFO request.
  const key = /received .*(?:event|DTMF): '(.)'/.exec(line)?.[1];
  return key === undefined ? null : { type: 'key', key };
}

interface BaresipProcess {
  dial: (sipUri: string) => void;
  /** Plays `wavPath` from its start. baresip hangs up when the file ends. */
  playAudio: (wavPath: string) => void;
  /** Ends the call and the process. */
  hangUp: () => void;
  exited: Promise<unknown>;
}

export function startBaresip(
  configDirectory: string,
  onEvent: (event: CallEvent) => void,
): BaresipProcess {
  const child = spawn(
    'setpriv',
    [...SUPERVISOR_ARGUMENTS, 'baresip', '-4', '-f', configDirectory],
    {
      stdio: ['pipe', 'pipe', 'ignore'],
    },
  );
  // A write fails only once baresip has exited, which `exited` reports.
  child.stdin.on('error', () => undefined);
  createInterface(child.stdout).on('line', line => {
    const event = parseOutputLine(line);
    if (event !== null && !child.killed) {
      onEvent(event);
    }
  });
  return {
    dial: sipUri => child.stdin.write(`/dial ${sipUri}\n`),
    playAudio: wavPath => child.stdin.write(`/ausrc aufile,${wavPath}\n`),
    hangUp: () => {
      if (!child.killed) {
        child.kill('SIGTERM');
        setTimeout(() => child.kill('SIGKILL'), HANG_UP_TIMEOUT_MS).unref();
      }
    },
    exited: once(child, 'close'),
  };
}
