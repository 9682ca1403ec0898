import { startProgram } from '../../operations/support/programs.js';
import { KANNEL_FROM } from './kannel.js';

/** fakesmsc logs `<from to [udh header] format body>`, percent-encoded unless the format is text. */
const PART_PATTERN = /Got message \d+: <(\S+) (\S+) (?:udh (\S+) )?(text|data|ucs-2) (.*?)>\n/gs;
/** Its link is line-based, so it logs each further line of a text as a message with no sender. */
const LINE_BREAK_PATTERN = />\n.*Got message \d+: <(?!\+)/g;

function decodePercentEncoding(encoded: string) {
  const latin1 = encoded
    .replaceAll('+', ' ')
    .replace(/%(..)/g, (_match, hex: string) => String.fromCharCode(parseInt(hex, 16)));
  return Buffer.from(latin1, 'latin1');
}

/** The body of a GSM part is UTF-8, as Kannel holds it. */
function parseParts(output: string) {
  const matches = output.replace(LINE_BREAK_PATTERN, '\n').matchAll(PART_PATTERN);
  return [...matches].map(([, from, to, header = '', format, body = '']) => ({
    from,
    to,
    header: [...decodePercentEncoding(header)],
    body: format === 'text' ? Buffer.from(body) : decodePercentEncoding(body),
  }));
}

/** Throws if `body` starts or ends with half of a character. */
export function decodeUcs2(body: Buffer) {
  return new TextDecoder('utf-16be', { fatal: true }).decode(body);
}

/**
 * Connects Kannel's carrier simulator, which reports every part as delivered. `reply` is a message
 * that it sends on connecting, in its syntax: `text STOP` or `ucs2 %00%31`.
 */
export async function startFakeSmsc(carrierPort: number, reply?: { from: string; body: string }) {
  const connection = ['-H', '127.0.0.1', '-r', String(carrierPort)];
  const messages = reply
    ? ['-m', '1', `${reply.from} ${KANNEL_FROM} ${reply.body}`]
    : ['-m', '0', 'unused'];
  const fakeSmsc = startProgram('/usr/lib/kannel/test/fakesmsc', [...connection, ...messages]);
  await fakeSmsc.waitForOutput('fakesmsc starting');
  return { listParts: () => parseParts(fakeSmsc.getOutput()) };
}
