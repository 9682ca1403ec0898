import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  createTemporaryDirectory,
  findFreePort,
  startProgram,
} from '../../operations/support/programs.js';
import { startAudioEndpoint } from './audio-endpoint.js';

/** Starts sipp as a trunk that takes one call. Its exit code is 0 if the call followed `steps`. */
export async function startSipp(steps: string[]) {
  const directory = await createTemporaryDirectory();
  const audio = await startAudioEndpoint();
  const port = await findFreePort();
  await writeFile(
    path.join(directory, 'scenario.xml'),
    `<?xml version="1.0"?>\n<scenario name="trunk">\n${steps.join('\n')}\n<label id="end"/><nop/></scenario>`,
  );
  const args = [
    ['-sf', 'scenario.xml', '-m', '1', '-nostdin'],
    ['-i', '127.0.0.1', '-bind_local', '-p', port],
    ['-ci', '127.0.0.1', '-cp', await findFreePort()],
    ['-mi', '127.0.0.1', '-mp', await findFreePort()],
    ['-key', 'audio_port', audio.port],
    ['-trace_msg', '-message_file', 'messages.log'],
  ];
  const { exited } = startProgram('sipp', args.flat().map(String), { cwd: directory });
  return {
    host: `127.0.0.1:${port}`,
    audio,
    exited,
    readMessages: () => readFile(path.join(directory, 'messages.log'), 'utf8'),
  };
}
