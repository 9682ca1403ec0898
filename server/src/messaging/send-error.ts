export const SEND_ERROR_CODES = [
  'provider_unavailable',
  'not_available',
  'address_rejected',
  'undelivered',
  'busy',
  'no_answer',
  'call_rejected',
] as const;

export type SendErrorCode = (typeof SEND_ERROR_CODES)[number];

/** A failed send. `message` is logged, so it must hold no address and no message text. */
export class SendError extends Error {
  readonly code: SendErrorCode;

  constructor(code: SendErrorCode, message: string) {
    super(message);
    this.name = 'SendError';
    this.code = code;
  }

  /** A temporary failure is retried; every other code is final for that message. */
  get isTemporary(): boolean {
    return this.code === 'provider_unavailable';
  }
}
