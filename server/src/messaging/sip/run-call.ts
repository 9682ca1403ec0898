import { startBaresip, type CallEvent } from './baresip-process.js';

const ACKNOWLEDGEMENT_KEY = '1';
const SIP_STATUS_RINGING = 180;

export interface CallTimeouts {
  /** From dialling to the trunk's first response. */
  responseMs: number;
  /** From that response to the answer. */
  answerMs: number;
  /** From the answer to the end of the call. */
  durationMs: number;
}

interface CallOptions {
  configDirectory: string;
  sipUri: string;
  promptPath: string;
  /** Played after the acknowledgement key. */
  confirmationPath: string;
  timeouts: CallTimeouts;
  onAcknowledged?: () => void;
}

export interface CallRecord {
  hasTrunkResponded: boolean;
  hasRung: boolean;
  isAnswered: boolean;
  isAcknowledged: boolean;
  /** The SIP status with which the trunk refused the call, if it did. */
  statusCode: number | null;
}

/** Places one call, and resolves with what happened once baresip has exited. */
export async function runCall(options: CallOptions): Promise<CallRecord> {
  const { timeouts } = options;
  const record: CallRecord = {
    hasTrunkResponded: false,
    hasRung: false,
    isAnswered: false,
    isAcknowledged: false,
    statusCode: null,
  };
  const baresip = startBaresip(options.configDirectory, handleEvent);
  let hangUpTimer = setTimeout(baresip.hangUp, timeouts.responseMs);

  function rescheduleHangUp(delayMs: number): void {
    clearTimeout(hangUpTimer);
    hangUpTimer = setTimeout(baresip.hangUp, delayMs);
  }

  function handleEvent(event: CallEvent): void {
    switch (event.type) {
      case 'progress':
        if (!record.hasTrunkResponded) {
          rescheduleHangUp(timeouts.answerMs);
        }
        record.hasTrunkResponded = true;
        record.hasRung ||= event.statusCode >= SIP_STATUS_RINGING;
        break;
      case 'answered':
        record.isAnswered = true;
        rescheduleHangUp(timeouts.durationMs);
        // With early media, the prompt has been playing since the phone began to ring.
        baresip.playAudio(options.promptPath);
        break;
      case 'key':
        if (event.key === ACKNOWLEDGEMENT_KEY && record.isAnswered && !record.isAcknowledged) {
          record.isAcknowledged = true;
          baresip.playAudio(options.confirmationPath);
          options.onAcknowledged?.();
        }
        break;
      case 'ended':
        record.statusCode = event.statusCode;
        baresip.hangUp();
        break;
    }
  }

  baresip.dial(options.sipUri);
  await baresip.exited.finally(() => clearTimeout(hangUpTimer));
  return record;
}
