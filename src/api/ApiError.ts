import type { ErrorBody } from './types';

/** A failed request. `message` and `fieldErrors` are fit to show to the user. */
export class ApiError extends Error {
  /** Null when no answer came from the Holdfast server. */
  readonly status: number | null;
  readonly code: string;
  readonly fieldErrors: Record<string, string>;

  constructor(status: number | null, { code, message, fieldErrors = {} }: ErrorBody) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
  }

  /** The server read the request and refused it. */
  get isRefusal(): boolean {
    return this.status !== null && this.status < 500;
  }

  /** The same request can succeed later: on a retry, after a sign-in or after a rate limit. */
  get isRetryable(): boolean {
    return !this.isRefusal || this.status === 401 || this.status === 429;
  }
}

export function createUnreachableError(): ApiError {
  return new ApiError(null, {
    code: 'unreachable',
    message: 'Can’t reach Holdfast. Check your connection and try again.',
  });
}

/** A `catch` handler for a request that is repeated later anyway. Other errors are rethrown. */
export function ignoreApiError(error: unknown): void {
  if (!(error instanceof ApiError)) {
    throw error;
  }
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 404;
}

/** A `catch` handler for a resource that may already be deleted. Other errors are rethrown. */
export function ignoreNotFoundError(error: unknown): void {
  if (!isNotFoundError(error)) {
    throw error;
  }
}
