import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

/** A refusal that the client receives as `{ code, message, fieldErrors }`. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fieldErrors: Record<string, string> | undefined;

  /** The app shows `message` and `fieldErrors` to the user as they are. */
  constructor(status: number, code: string, message: string, fieldErrors?: Record<string, string>) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}

export class RateLimitError extends ApiError {
  readonly retryAfterSec: number;

  /** `reason` names the limit. The message adds how long to wait. */
  constructor(reason: string, retryAfterMs: number) {
    const wait = formatDistanceStrict(0, Math.max(retryAfterMs, millisecondsInMinute), {
      roundingMethod: 'ceil',
    });
    super(429, 'rate_limited', `${reason} Try again in ${wait}.`);
    this.retryAfterSec = Math.ceil(retryAfterMs / millisecondsInSecond);
  }
}

/** Also the answer for another user's resource, so that its existence is not revealed. */
export function createNotFoundError(resourceName: string): ApiError {
  return new ApiError(404, 'not_found', `We couldn’t find that ${resourceName}.`);
}

export function createFieldError(fieldName: string, message: string): ApiError {
  return new ApiError(400, 'invalid_input', message, { [fieldName]: message });
}
