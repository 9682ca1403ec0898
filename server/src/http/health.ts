import { Router } from 'express';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../context.js';
import { ApiError } from './api-error.js';
import { describeRoute } from './openapi.js';

export const healthRoutes = [
  describeRoute({
    method: 'get',
    path: '/health',
    summary: 'Report whether alerts can be sent',
    isPublic: true,
    response: z.object({ status: z.literal('ok') }),
  }),
];

export function createHealthRouter({ db }: Context, isQueueStalled: () => boolean): Router {
  return Router().get('/health', async (request, response) => {
    await sql`select 1`.execute(db).catch((error: unknown) => {
      request.log.error({ err: error }, 'Health query failed');
      throw new ApiError(503, 'database_unreachable', 'The database can’t be reached.');
    });
    if (isQueueStalled()) {
      throw new ApiError(503, 'queue_stalled', 'Messages that are due aren’t being sent.');
    }
    response.json({ status: 'ok' });
  });
}
