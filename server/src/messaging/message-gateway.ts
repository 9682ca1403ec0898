export interface TextMessage {
  /** Identifies the message in a later delivery report. */
  messageId: string;
  /** E.164 number of the recipient. */
  to: string;
  text: string;
}

export interface VoiceCall {
  /** E.164 number of the recipient. */
  to: string;
  /** Plain text that is spoken to the recipient. The adapter repeats it. */
  speech: string;
}

export interface SendResult {
  /** `sent`: the provider accepted the message. `delivered`: it confirmed arrival. */
  state: 'sent' | 'delivered';
  providerId: string | null;
}

export interface CallResult extends SendResult {
  /** True if the recipient pressed key 1. An answer by voicemail leaves it false. */
  isAcknowledged: boolean;
}

/** Sends texts and calls. Each operation enforces its own timeout and rejects with a `SendError`. */
export interface MessageGateway {
  sendText: (message: TextMessage) => Promise<SendResult>;
  /** Resolves when the call has ended. Calls `onAcknowledged` as soon as key 1 is pressed. */
  placeCall: (call: VoiceCall, onAcknowledged?: () => void) => Promise<CallResult>;
}
