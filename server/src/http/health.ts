import { Router } from 'express';
import { z } from 'zod';
import type { Context } from '../context.js';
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

export function createHealthRouter({ pool }: Context): Router {
  return Router().get('/health', async (_request, response) => {
    await pool.query('select');
    response.json({ status: 'ok' });
  });
}
