import path from 'node:path';
import type { MessageGateway } from '../message-gateway.js';
import { SendError, type SendErrorCode } from '../send-error.js';
import { writeBaresipConfig, type SipTrunk } from './baresip-config.js';
import { runCall, type CallRecord, type CallTimeouts } from './run-call.js';
import { synthesizeSpeech } from './synthesize-speech.js';
import { runInTemporaryDirectory } from './temporary-directory.js';

export const SIP_PROGRAMS = ['baresip', 'espeak-ng', 'sox', 'setpriv'];
export const DEFAULT_CALL_TIMEOUTS: CallTimeouts = {
  responseMs: 10_000,
  answerMs: 45_000,
  durationMs: 180_000,
};

const PROMPT_PLAY_COUNT = 3;
const CONFIRMATION_SPEECH = 'Thank you. You’re marked as responding. Here is the message again.';

const ERROR_CODE_BY_SIP_STATUS = new Map<number | null, SendErrorCode>([
  [404, 'address_rejected'], // Not Found
  [410, 'address_rejected'], // Gone
  [480, 'no_answer'], // Temporarily Unavailable
  [484, 'address_rejected'], // Address Incomplete
  [486, 'busy'], // Busy Here
  [600, 'busy'], // Busy Everywhere
  [603, 'call_rejected'], // Decline
  [604, 'address_rejected'], // Does Not Exist Anywhere
  [607, 'call_rejected'], // Unwanted
  [608, 'call_rejected'], // Rejected
]);

/** Any other failure before the phone rang is the trunk's, such as a wrong password or no credit. */
function classifyUnansweredCall({ statusCode, hasRung }: CallRecord): SendError {
  const code =
    ERROR_CODE_BY_SIP_STATUS.get(statusCode) ?? (hasRung ? 'no_answer' : 'provider_unavailable');
  return new SendError(code, `SIP call failed: statusCode=${statusCode} hasRung=${hasRung}`);
}

/** Places each call with a baresip process of its own. */
export function createSipAdapter(
  trunk: SipTrunk,
  timeouts = DEFAULT_CALL_TIMEOUTS,
): MessageGateway['placeCall'] {
  return async ({ to, speech }, onAcknowledged) => {
    // The files hold the SIP password and the user's message.
    const record = await runInTemporaryDirectory(async configDirectory => {
      const promptPath = path.join(configDirectory, 'prompt.wav');
      const confirmationPath = path.join(configDirectory, 'confirmation.wav');
      await synthesizeSpeech(speech, PROMPT_PLAY_COUNT, promptPath);
      await synthesizeSpeech(`${CONFIRMATION_SPEECH} ${speech}`, 1, confirmationPath);
      await writeBaresipConfig(configDirectory, trunk, promptPath);
      const sipUri = `sip:${to}@${trunk.host}`;
      return runCall({
        configDirectory,
        sipUri,
        promptPath,
        confirmationPath,
        timeouts,
        onAcknowledged,
      });
    }).catch((error: Error) => {
      throw new SendError('provider_unavailable', `SIP call could not start: ${error.message}`);
    });
    if (!record.isAnswered) {
      throw classifyUnansweredCall(record);
    }
    return { state: 'delivered', providerId: null, isAcknowledged: record.isAcknowledged };
  };
}
