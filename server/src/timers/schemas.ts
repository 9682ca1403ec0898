import { z } from 'zod';
import { ageMsSchema, dateTimeSchema, idSchema, messageSchema } from '../http/field-schemas.js';
import { optionalLocationInputSchema } from '../http/location-schemas.js';
import { describeRoute } from '../http/openapi.js';

export const timerSchema = z
  .object({
    id: idSchema,
    state: z.enum(['running', 'cancelled', 'fired']),
    durationSec: z.int(),
    note: z.string(),
    endsAt: dateTimeSchema,
    createdAt: dateTimeSchema,
    serverTime: dateTimeSchema.describe('When this response was made.'),
  })
  .meta({ id: 'Timer' });

export type Timer = z.infer<typeof timerSchema>;

export const timerInputSchema = z
  .object({
    state: z.enum(['running', 'cancelled']),
    durationSec: z.int('Choose a time between 1 minute and 24 hours.').min(60).max(86_400),
    location: optionalLocationInputSchema,
    ageMs: ageMsSchema,
    note: messageSchema.optional(),
  })
  .meta({ id: 'TimerInput' });

export const timerRoutes = [
  describeRoute({
    method: 'get',
    path: '/timers',
    summary: 'List recent timers, newest first',
    response: z.array(timerSchema),
  }),
  describeRoute({
    method: 'put',
    path: '/timers/{id}',
    summary: 'Start, extend or cancel a timer, or update its location',
    body: timerInputSchema,
    response: timerSchema,
  }),
];
