import { z } from 'zod';
import { messageSchema } from '../http/field-schemas.js';
import { describeRoute } from '../http/openapi.js';

export const sendModeSchema = z.enum(['simultaneous', 'sequential']).meta({ id: 'SendMode' });

const alertSettingsSchema = z
  .object({
    message: messageSchema,
    mode: sendModeSchema,
    sequentialWaitSec: z.int('Choose a wait between 1 and 10 minutes.').min(60).max(600),
    autodial: z.boolean(),
    includePhoto: z.boolean(),
    liveUpdates: z.boolean(),
    updateIntervalMin: z.int('Choose a time between 1 and 60 minutes.').min(1).max(60),
  })
  .meta({ id: 'AlertSettings' });

export type AlertSettings = z.infer<typeof alertSettingsSchema>;

export const alertSettingsUpdateSchema = alertSettingsSchema
  .partial()
  .meta({ id: 'AlertSettingsUpdate' });

export const settingsRoutes = [
  describeRoute({
    method: 'get',
    path: '/settings',
    summary: 'Get the alert settings',
    response: alertSettingsSchema,
  }),
  describeRoute({
    method: 'patch',
    path: '/settings',
    summary: 'Update the alert settings',
    body: alertSettingsUpdateSchema,
    response: alertSettingsSchema,
  }),
];
