import { randomInt } from 'node:crypto';
import type { MessageGateway } from '../message-gateway.js';
import { SendError } from '../send-error.js';
import { DELIVERY_REPORT_PATH, FAILURE_REPORT_MASK, REPORT_TYPE } from './delivery-reports.js';
import { splitText } from './split-text.js';

const SEND_TIMEOUT_MS = 10_000;
/** Many carriers join no more than this, so a longer text goes out as several messages. */
const MAX_PARTS_PER_MESSAGE = 10;
const KANNEL_CODING_BY_ENCODING = { gsm: '0', ucs2: '2' };

export interface KannelOptions {
  /** The address of smsbox's `sendsms` interface. */
  sendUrl: string;
  username: string;
  password: string;
  /** The E.164 number that recipients see and reply to. */
  from: string;
  /** The origin at which Kannel reaches this server. */
  callbackUrl: string;
  callbackSecret: string;
}

/** Returns the percent-encoded user data header by which a phone joins the parts of a text. */
function encodeConcatenationHeader(
  firstReference: number,
  partCount: number,
  index: number,
): string {
  const messageIndex = Math.floor(index / MAX_PARTS_PER_MESSAGE);
  const startIndex = messageIndex * MAX_PARTS_PER_MESSAGE;
  const reference = (firstReference + messageIndex) % 256;
  const messagePartCount = Math.min(partCount - startIndex, MAX_PARTS_PER_MESSAGE);
  const header = Buffer.from([
    0x05,
    0x00,
    0x03,
    reference,
    messagePartCount,
    index - startIndex + 1,
  ]);
  return header.toString('hex').replace(/../g, '%$&');
}

/** Kannel also answers 202 while the carrier is down: it stores the part and sends it later. */
async function submitPart(url: string, signal: AbortSignal): Promise<void> {
  const response = await fetch(url, { signal }).catch(() => {
    const reason = signal.aborted ? `no response in ${SEND_TIMEOUT_MS} ms` : 'connection failed';
    throw new SendError('provider_unavailable', `Kannel sendsms failed: ${reason}`);
  });
  await response.body?.cancel();
  if (response.status !== 202) {
    throw new SendError('provider_unavailable', `Kannel sendsms failed: status=${response.status}`);
  }
}

export function createKannelAdapter(options: KannelOptions): MessageGateway['sendText'] {
  const { sendUrl, username, password, from, callbackUrl, callbackSecret } = options;
  return async ({ messageId, to, text }) => {
    const { encoding, parts } = splitText(text);
    const reference = randomInt(256);
    const signal = AbortSignal.timeout(SEND_TIMEOUT_MS);
    for (const [index, part] of parts.entries()) {
      // Any part can fail the text, and only the last part can confirm it.
      const successMask = index === parts.length - 1 ? REPORT_TYPE.delivered : 0;
      const query = new URLSearchParams({
        username,
        password,
        from,
        to,
        text: part,
        charset: 'UTF-8',
        coding: KANNEL_CODING_BY_ENCODING[encoding],
        'dlr-mask': String(FAILURE_REPORT_MASK | successMask),
        'dlr-url': `${callbackUrl}${DELIVERY_REPORT_PATH}?secret=${callbackSecret}&messageId=${messageId}&type=%d`,
      });
      // The header is binary, and URLSearchParams would encode it as UTF-8.
      const headerParameter =
        parts.length > 1 ? `&udh=${encodeConcatenationHeader(reference, parts.length, index)}` : '';
      await submitPart(`${sendUrl}?${query.toString()}${headerParameter}`, signal);
    }
    return { state: 'sent', providerId: null };
  };
}
