import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { z } from 'zod';
import { serializeError } from '../logger.js';

const routeSchema = z.object({ path: z.string() });

function createRequestId(_request: Request, response: Response): string {
  const requestId = randomUUID();
  response.setHeader('X-Request-Id', requestId);
  return requestId;
}

function summarizeRequest(
  request: Request,
  response: Response,
  { durationMs }: { durationMs: number },
): object {
  return {
    method: request.method,
    route: routeSchema.safeParse(request.route).data?.path,
    statusCode: response.statusCode,
    durationMs,
  };
}

/** Logs each request by its route pattern, because its URL and headers hold tokens. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    genReqId: createRequestId,
    quietReqLogger: true,
    quietResLogger: true,
    customAttributeKeys: { reqId: 'requestId', responseTime: 'durationMs' },
    customSuccessObject: summarizeRequest,
    customErrorObject: (request, response, _error, fields: { durationMs: number }) =>
      summarizeRequest(request, response, fields),
    wrapSerializers: false,
    serializers: { err: serializeError },
  });
}
