import type { ErrorRequestHandler, Response } from 'express';
import { z, ZodError } from 'zod';
import { ApiError, RateLimitError } from './api-error.js';

/** Express and its body parsers attach a 4xx `status` to the errors that the client caused. */
const clientErrorSchema = z.object({ status: z.number().min(400).max(499) });

function convertZodError(error: ZodError): ApiError {
  const fieldErrors: Record<string, string> = {};
  for (const issue of error.issues) {
    fieldErrors[issue.path.join('.') || 'body'] ??= issue.message;
  }
  const message = [...new Set(Object.values(fieldErrors))].join(' ');
  return new ApiError(400, 'invalid_input', message, fieldErrors);
}

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof ZodError) {
    return convertZodError(error);
  }
  const status = clientErrorSchema.safeParse(error).data?.status;
  if (status === 413) {
    return new ApiError(413, 'too_large', 'That’s too much to send. The limit is 32 kB.');
  }
  if (status !== undefined) {
    return new ApiError(status, 'malformed_request', 'We couldn’t read that request.');
  }
  return new ApiError(500, 'server_error', 'Something went wrong on our side. Try again.');
}

export function setErrorStatus(response: Response, error: ApiError): void {
  response.status(error.status);
  if (error instanceof RateLimitError) {
    response.set('Retry-After', String(error.retryAfterSec));
  }
}

export const handleError: ErrorRequestHandler = (error: unknown, request, response, _next) => {
  const apiError = convertToApiError(error);
  const { status, code, message, fieldErrors } = apiError;
  if (status === 500) {
    request.log.error({ err: error }, 'Request failed');
  }
  setErrorStatus(response, apiError);
  response.json({ code, message, fieldErrors });
};
