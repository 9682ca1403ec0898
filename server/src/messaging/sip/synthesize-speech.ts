import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';

const execFileAsync = promisify(execFile);

const SYNTHESIS_TIMEOUT_MS = 10_000;
const WORDS_PER_MINUTE = 150;

/** espeak-ng reads `[[…]]` as phonemes, and a control character as a command such as "mute". */
function removeSpeechCommands(text: string): string {
  return text.replace(/[\p{Cc}[\]]/gu, ' ');
}

/**
 * Writes `text`, spoken `playCount` times with a second of silence before each, to `wavPath` as
 * 8 kHz mono audio. Leaves its intermediate files in the same directory.
 */
export async function synthesizeSpeech(
  text: string,
  playCount: number,
  wavPath: string,
): Promise<void> {
  const textPath = `${wavPath}.txt`;
  const voicePath = `${wavPath}.voice.wav`;
  const options = { timeout: SYNTHESIS_TIMEOUT_MS };
  await writeFile(textPath, removeSpeechCommands(text));

  const voice = ['-v', 'en-gb', '-s', String(WORDS_PER_MINUTE)];
  await execFileAsync('espeak-ng', [...voice, '-f', textPath, '-w', voicePath], options);

  const format = ['--rate', '8000', '--channels', '1', '--bits', '16'];
  const effects = ['pad', '1', 'repeat', String(playCount - 1)];
  await execFileAsync('sox', ['--guard', voicePath, ...format, wavPath, ...effects], options);
}
